import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameYear } from "date-fns/isSameYear";
import { startOfDay } from "date-fns/startOfDay";
import type { TFunction } from "i18next";
import type { TimelineItem } from "@/domain/journal/timeline";
import type { Formatters } from "@/i18n/formatters";

type DaySection = {
  key: string;
  dayStartMs: number;
  data: TimelineItem[];
};

/** Groups sorted `items` by local calendar day. */
export function groupItemsByDay(items: TimelineItem[]): DaySection[] {
  const sections: DaySection[] = [];
  for (const item of items) {
    const dayStartMs = startOfDay(item.occurredAt).getTime();
    const lastSection = sections.at(-1);
    if (lastSection?.dayStartMs === dayStartMs) lastSection.data.push(item);
    else sections.push({ key: String(dayStartMs), dayStartMs, data: [item] });
  }
  return sections;
}

/** "Today", "Yesterday", "Friday 8 January", or "8 Dec 2026" in another year. */
export function formatDayTitle(
  timeMs: number,
  nowMs: number,
  t: TFunction,
  { formatDate }: Formatters,
): string {
  const dayCount = differenceInCalendarDays(nowMs, timeMs);
  if (dayCount === 0) return t("journal.today");
  if (dayCount === 1) return t("journal.yesterday");
  const style = isSameYear(timeMs, nowMs) ? "longDay" : "dayMonthYear";
  return formatDate(timeMs, style);
}
