import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { STATUS_APPEARANCES } from "@/components/calibration/calibration-appearance";
import { Button, EmptyState, playHaptic } from "@/design-system";
import {
  StartBlockedNotice,
  useStartBlockReason,
} from "../start-blocked-notice";
import { ProbeReturnButton } from "./probe-return-button";
import type { StepProps } from "./step-props";
import { useCalibrationStart } from "./use-calibration-start";
import { useIsShortWindow } from "./use-is-short-window";
import { WizardLayout } from "./wizard-layout";

export function FailureStep({
  session,
  state: { phase, solutions, record },
}: StepProps): ReactElement {
  const { t } = useTranslation();
  const { isStarting, startCalibration } = useCalibrationStart();
  const isBlocked = useStartBlockReason() !== null;
  const isShortWindow = useIsShortWindow();
  const { probe, points, isNewProbe } = record;
  const isCommitting = phase === "committing";
  // Only a rejected commit leaves the session open, with its points still on the module.
  const canRecommit = phase !== "ended";
  const status =
    !canRecommit && record.status === "unconfirmed" ? "unconfirmed" : "failed";
  const cause = canRecommit ? "rejected" : status;

  useEffect(() => {
    if (!isCommitting) playHaptic("error");
  }, [isCommitting]);

  const restartCalibration = (): Promise<void> => {
    session.cancelCalibration();
    return startCalibration({ probe, solutions, isNewProbe });
  };

  return (
    <WizardLayout
      probe={probe}
      pointCount={solutions.length}
      stepIndex={points.length + 1}
      footer={
        <>
          <Button
            label={t("common.retry")}
            disabled={isBlocked}
            isLoading={isStarting || isCommitting}
            onPress={
              canRecommit
                ? () => session.commitCalibration()
                : restartCalibration
            }
          />
          <ProbeReturnButton
            probe={probe}
            variant="secondary"
            disabled={isCommitting}
          />
        </>
      }
    >
      <EmptyState
        {...(isShortWindow ? null : STATUS_APPEARANCES[status])}
        title={t(`calibration.result.${cause}.title`)}
        body={t(`calibration.result.${cause}.body`)}
      >
        {canRecommit && (
          <Button
            label={t("calibration.result.startAgain")}
            variant="surface"
            size="compact"
            disabled={isCommitting}
            onPress={restartCalibration}
          />
        )}
      </EmptyState>
      <StartBlockedNotice />
    </WizardLayout>
  );
}
