import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { GRADE_APPEARANCES } from "@/components/calibration/calibration-appearance";
import {
  describeLastCalibration,
  needsCalibration,
} from "@/components/calibration/probe-summary-text";
import { useModuleServices } from "@/composition/services-context";
import { ListRow, type Tone } from "@/design-system";
import type { Probe } from "@/domain/calibration/calibration-record";
import type { ProbeSummary } from "@/domain/calibration/probe-summary";
import { useFormatters } from "@/i18n/locale-provider";
import { useProbeSummary } from "./use-calibration-history";
import { useHasProbeError } from "./use-has-probe-error";

export function ProbeHealthRow({ probe }: { probe: Probe }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const { hardwareId } = useModuleServices();
  const summary = useProbeSummary(probe);
  const hasProbeError = useHasProbeError(probe);
  const titleKey = hasProbeError ? "probeError" : getSummaryTitleKey(summary);
  return (
    <ListRow
      icon="science"
      iconTone={hasProbeError ? "error" : getSummaryTone(summary)}
      title={t(`calibration.summary.${titleKey}`)}
      detail={describeLastCalibration(summary, t, formatters)}
      onPress={() => navigation.navigate("Calibrate", { hardwareId })}
    />
  );
}

function getSummaryTitleKey(
  summary: ProbeSummary,
): NonNullable<ProbeSummary["grade"]> | "recalibrate" | "ungraded" {
  const { grade } = summary;
  if (grade && grade !== "good") return grade;
  return needsCalibration(summary) ? "recalibrate" : (grade ?? "ungraded");
}

function getSummaryTone(summary: ProbeSummary): Tone {
  const { grade } = summary;
  if (grade && grade !== "good") return GRADE_APPEARANCES[grade].tone;
  return needsCalibration(summary) ? "warning" : "neutral";
}
