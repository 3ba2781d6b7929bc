import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { InstructionCard } from "@/components/calibration/instruction-card";
import { useCalibrationFormat } from "@/components/calibration/use-calibration-format";
import { Button } from "@/design-system";
import type { PointStepProps } from "./step-props";
import { useIsShortWindow } from "./use-is-short-window";
import { WizardLayout } from "./wizard-layout";

export function PrepareStep({
  session,
  state: { solutions, record },
  solution,
}: PointStepProps): ReactElement {
  const { t } = useTranslation();
  const { probe, points } = record;
  const { formatSolution } = useCalibrationFormat(probe);
  const isCompact = useIsShortWindow();
  return (
    <WizardLayout
      probe={probe}
      pointCount={solutions.length}
      stepIndex={points.length + 1}
      title={t("calibration.prepare.title", {
        solution: formatSolution(solution.reference),
      })}
      footer={
        <Button
          label={t("calibration.prepare.next")}
          onPress={() => session.startMeasuring()}
        />
      }
    >
      <InstructionCard action="rinse" probe={probe} isCompact={isCompact} />
      <InstructionCard action="place" probe={probe} isCompact={isCompact} />
    </WizardLayout>
  );
}
