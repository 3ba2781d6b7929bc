import { useState } from "react";
import { useTranslation } from "react-i18next";
import { describeCommandFailure } from "@/components/modules/command-failure-text";
import { useModuleServices } from "@/composition/services-context";
import { useSnackbar } from "@/design-system";
import type { CalibrationPlan } from "@/domain/calibration/calibration-plan";

/** Starts a calibration, and shows the cause when it does not start. */
export function useCalibrationStart(): {
  isStarting: boolean;
  startCalibration: (plan: CalibrationPlan) => Promise<void>;
} {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { calibration } = useModuleServices();
  const [isStarting, setIsStarting] = useState(false);

  const startCalibration = async (plan: CalibrationPlan): Promise<void> => {
    setIsStarting(true);
    const outcome = await calibration.startCalibration(plan);
    setIsStarting(false);
    if (outcome.status === "started" || outcome.status === "abandoned") return;
    const message =
      outcome.status === "blocked"
        ? t(`connection.blocked.${outcome.reason}`)
        : describeCommandFailure(outcome, t);
    showSnackbar({ tone: "error", message });
  };
  return { isStarting, startCalibration };
}
