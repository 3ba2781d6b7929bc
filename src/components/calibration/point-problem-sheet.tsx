import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type ButtonAction, ConfirmationSheet } from "@/design-system";
import type { Probe } from "@/domain/calibration/calibration-record";
import type { PointProblem } from "@/domain/calibration/point-check";
import { useCalibrationFormat } from "./use-calibration-format";

type PointProblemSheetProps = {
  probe: Probe;
  reference: number;
  problem: PointProblem;
  canOverride: boolean;
  onRepeat: () => void;
  onOverride: () => void;
  onClose: () => void;
};

export function PointProblemSheet({
  probe,
  reference,
  problem,
  canOverride,
  onRepeat,
  onOverride,
  onClose,
}: PointProblemSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatSolution, formatVoltage } = useCalibrationFormat(probe);
  const voltage = formatVoltage(problem.mv);
  const body =
    problem.kind === "sameSolution"
      ? t("calibration.problem.sameSolution.body", {
          voltage,
          solution: formatSolution(problem.earlierPoint.reference),
        })
      : t("calibration.problem.wrongBuffer.body", {
          voltage,
          solution: formatSolution(reference),
          idealVoltage: formatVoltage(problem.idealMv),
        });
  const overrideAction: ButtonAction = {
    label: t("calibration.problem.override"),
    disabled: !canOverride,
    onPress: onOverride,
  };

  return (
    <ConfirmationSheet
      visible
      title={t(`calibration.problem.${problem.kind}.title`)}
      body={body}
      closeLabel={t("common.close")}
      onClose={onClose}
      primaryAction={{
        label: t("calibration.problem.repeat"),
        onPress: onRepeat,
      }}
      secondaryAction={
        problem.kind === "wrongBuffer" ? overrideAction : undefined
      }
    />
  );
}
