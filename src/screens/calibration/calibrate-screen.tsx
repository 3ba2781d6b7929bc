import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CalibrationHistory } from "@/components/calibration/calibration-history";
import { ProbeCard } from "@/components/calibration/probe-card";
import { Footnote, ScreenLayout } from "@/design-system";
import { PROBES } from "@/domain/calibration/calibration-record";
import type { StackScreenProps } from "@/navigation/routes";
import { StackHeader } from "@/screens/common/stack-header";
import { useSavedModule } from "@/screens/hooks/use-saved-module";
import { ProbeReturnNotices } from "./probe-return-notices";
import {
  StartBlockedNotice,
  useStartBlockReason,
} from "./start-blocked-notice";
import {
  useCalibrationHistory,
  useProbeSummary,
} from "./use-calibration-history";
import { useHasProbeError } from "./use-has-probe-error";

export function CalibrateScreen({
  navigation,
}: StackScreenProps<"Calibrate">): ReactElement {
  const { t } = useTranslation();
  const { hardwareId, nickname } = useSavedModule();
  const history = useCalibrationHistory();
  const summaries = [useProbeSummary("ph"), useProbeSummary("ec")];
  const probeErrors = {
    ph: useHasProbeError("ph"),
    ec: useHasProbeError("ec"),
  };
  const isBlocked = useStartBlockReason() !== null;

  return (
    <ScreenLayout
      header={
        <StackHeader title={t("calibration.title")} subtitle={nickname} />
      }
    >
      <ProbeReturnNotices />
      <StartBlockedNotice />
      {summaries.map((summary) => (
        <ProbeCard
          key={summary.probe}
          summary={summary}
          hasProbeError={probeErrors[summary.probe]}
          disabled={isBlocked}
          onCalibrate={() =>
            navigation.navigate("CalibrationWizard", {
              hardwareId,
              probe: summary.probe,
            })
          }
        />
      ))}
      <Footnote>{t("calibration.overview.footnote")}</Footnote>
      {PROBES.map((probe) => (
        <CalibrationHistory
          key={probe}
          probe={probe}
          history={history}
          onOpen={(calibrationId) =>
            navigation.navigate("CalibrationDetail", {
              hardwareId,
              calibrationId,
            })
          }
        />
      ))}
    </ScreenLayout>
  );
}
