import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "@/design-system";
import type { ProbeGrade } from "@/domain/calibration/probe-health";
import { GRADE_APPEARANCES } from "./calibration-appearance";

export function GradePill({ grade }: { grade: ProbeGrade }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill
      {...GRADE_APPEARANCES[grade]}
      label={t(`calibration.health.grade.${grade}`)}
    />
  );
}
