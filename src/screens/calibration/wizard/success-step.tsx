import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { STATUS_APPEARANCES } from "@/components/calibration/calibration-appearance";
import { CommitResultTiles } from "@/components/calibration/commit-result-tiles";
import { ProbeHealthCard } from "@/components/calibration/probe-health-card";
import { EmptyState, playHaptic } from "@/design-system";
import { useCalibrationHistory } from "../use-calibration-history";
import { ProbeReturnButton } from "./probe-return-button";
import type { StepProps } from "./step-props";
import { useIsShortWindow } from "./use-is-short-window";
import { WizardLayout } from "./wizard-layout";

export function SuccessStep({ state: { record } }: StepProps): ReactElement {
  const { t } = useTranslation();
  const history = useCalibrationHistory();
  const isShortWindow = useIsShortWindow();
  const { probe, points } = record;
  useEffect(() => playHaptic("success"), []);

  return (
    <WizardLayout
      probe={probe}
      pointCount={points.length}
      stepIndex={points.length + 1}
      footer={<ProbeReturnButton probe={probe} />}
    >
      <EmptyState
        {...(isShortWindow ? null : STATUS_APPEARANCES.ok)}
        title={t("calibration.result.ok.title", {
          probe: t(`readings.sensor.${probe}`),
        })}
        body={t("calibration.result.ok.body")}
      />
      <CommitResultTiles record={record} />
      <ProbeHealthCard record={record} history={history} hasDueDate />
    </WizardLayout>
  );
}
