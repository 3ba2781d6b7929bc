import { isSameDay } from "date-fns/isSameDay";
import { subDays } from "date-fns/subDays";
import type { TFunction } from "i18next";
import type { ChangeBaseline } from "@/domain/history/chart-loader";
import {
  convertToDisplay,
  type DisplayUnit,
} from "@/domain/readings/display-unit";
import type { Formatters } from "@/i18n/formatters";

/** "+0.02 since yesterday" or "Rising 0.08/h", from the two values as displayed. */
export function describeChange(
  storedValue: number,
  baseline: ChangeBaseline,
  unit: DisplayUnit,
  t: TFunction,
  formatters: Formatters,
  nowMs: number,
): string {
  const change =
    convertToDisplay(storedValue, unit) -
    convertToDisplay(baseline.value, unit);
  const distance = formatters.formatNumber(Math.abs(change), unit.decimalCount);
  if (baseline.kind === "hourAgo") {
    if (change === 0) return t("history.change.steady");
    const direction = change > 0 ? "rising" : "falling";
    return t(`history.change.${direction}`, { distance });
  }
  const time = formatVisitTime(baseline.takenAt, nowMs, t, formatters);
  if (change === 0) return t("history.change.noneSinceVisit", { time });
  const sign = change > 0 ? "+" : "−";
  return t("history.change.sinceVisit", { change: sign + distance, time });
}

function formatVisitTime(
  timeMs: number,
  nowMs: number,
  t: TFunction,
  { formatDate, formatDay }: Formatters,
): string {
  if (isSameDay(timeMs, nowMs)) return formatDate(timeMs, "time");
  if (isSameDay(timeMs, subDays(nowMs, 1))) return t("common.time.yesterday");
  return formatDay(timeMs, nowMs);
}
