import type { TFunction } from "i18next";
import minBy from "lodash/minBy";
import type { ProbeSummary } from "@/domain/calibration/probe-summary";
import type { Formatters } from "@/i18n/formatters";

export function needsCalibration(summary: ProbeSummary): boolean {
  return summary.isDue || summary.isUnconfirmed;
}

export function describeLastCalibration(
  { calibratedAt, isDue, isUnconfirmed }: ProbeSummary,
  t: TFunction,
  { formatAge }: Formatters,
): string {
  if (isUnconfirmed) return t("calibration.summary.unconfirmed");
  if (calibratedAt === null) return t("calibration.summary.never");
  return t(`calibration.summary.${isDue ? "due" : "calibrated"}`, {
    age: formatAge(calibratedAt, Date.now()),
  });
}

/** One short line about the probe that needs calibrating first. */
export function describeMostUrgentProbe(
  summaries: ProbeSummary[],
  t: TFunction,
  { formatAge }: Formatters,
): string {
  const unconfirmed = summaries.find(({ isUnconfirmed }) => isUnconfirmed);
  if (unconfirmed) {
    const probe = t(`readings.sensor.${unconfirmed.probe}`);
    return t("calibration.shortcut.unconfirmed", { probe });
  }
  if (summaries.every(({ isDue }) => isDue)) {
    return t("calibration.shortcut.bothDue");
  }
  const oldest = minBy(summaries, ({ calibratedAt }) => calibratedAt);
  if (!oldest?.calibratedAt) return t("calibration.shortcut.never");
  const probe = t(`readings.sensor.${oldest.probe}`);
  const age = formatAge(oldest.calibratedAt, Date.now());
  return oldest.isDue
    ? t("calibration.shortcut.due", { probe })
    : t("calibration.shortcut.calibrated", { probe, age });
}
