import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { PointProblemSheet } from "@/components/calibration/point-problem-sheet";
import {
  CapturedPointRow,
  SolutionRow,
} from "@/components/calibration/point-rows";
import { ReferenceSheet } from "@/components/calibration/reference-sheet";
import { useCalibrationFormat } from "@/components/calibration/use-calibration-format";
import { VoltageCard } from "@/components/calibration/voltage-card";
import { describeCommandFailure } from "@/components/modules/command-failure-text";
import {
  Button,
  Notice,
  playHaptic,
  RowGroup,
  useSnackbar,
} from "@/design-system";
import type { PointProblem } from "@/domain/calibration/point-check";
import type { PointStepProps } from "./step-props";
import { useIsShortWindow } from "./use-is-short-window";
import { WizardLayout } from "./wizard-layout";

export function MeasureStep({
  session,
  state: { phase, solutions, record },
  solution,
}: PointStepProps): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { probe, points } = record;
  const { formatSolution } = useCalibrationFormat(probe);
  const isCompact = useIsShortWindow();
  const { sample, traceMv, hasTimedOut } = useStore(session.monitor.store);
  const [problem, setProblem] = useState<PointProblem | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const isStable = sample?.isStable ?? false;
  const isCapturing = phase === "capturing";

  const capturePoint = async (isBufferConfirmed: boolean): Promise<void> => {
    setProblem(null);
    const outcome = await session.capturePoint(isBufferConfirmed);
    if (outcome.status === "captured") {
      playHaptic("success");
    } else if (outcome.status === "refused") {
      playHaptic("error");
      setProblem(outcome.problem);
    } else if (outcome.status !== "ignored") {
      const message = describeCommandFailure(outcome, t);
      showSnackbar({ tone: "error", message });
    }
  };

  return (
    <WizardLayout
      probe={probe}
      pointCount={solutions.length}
      stepIndex={points.length + 1}
      title={t("calibration.measure.title", {
        solution: formatSolution(solution.reference),
      })}
      body={t("calibration.measure.body")}
      footer={
        <Button
          label={t("calibration.measure.capture")}
          disabled={!isStable}
          isLoading={isCapturing}
          onPress={() => capturePoint(false)}
        />
      }
    >
      <VoltageCard
        probe={probe}
        sample={sample}
        traceMv={traceMv}
        isCompact={isCompact}
      />
      {hasTimedOut && !isStable && (
        <Notice
          tone="warning"
          icon="tips-and-updates"
          title={t("calibration.measure.slowTitle")}
          body={t("calibration.measure.slowBody")}
        />
      )}
      <RowGroup>
        {points.map((point) => (
          <CapturedPointRow key={point.reference} probe={probe} point={point} />
        ))}
        <SolutionRow
          probe={probe}
          reference={solution.reference}
          disabled={isCapturing}
          onEdit={() => setIsEditing(true)}
        />
      </RowGroup>
      {isEditing && (
        <ReferenceSheet
          probe={probe}
          solution={solution}
          onSave={(editedSolution) => session.setReference(editedSolution)}
          onClose={() => setIsEditing(false)}
        />
      )}
      {problem && (
        <PointProblemSheet
          probe={probe}
          reference={solution.reference}
          problem={problem}
          canOverride={isStable}
          onRepeat={() => session.repeatPoint()}
          onOverride={() => capturePoint(true)}
          onClose={() => setProblem(null)}
        />
      )}
    </WizardLayout>
  );
}
