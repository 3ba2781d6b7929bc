import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInHours } from "date-fns/differenceInHours";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { isSameYear } from "date-fns/isSameYear";
import type { TFunction } from "i18next";
import memoize from "lodash/memoize";
import round from "lodash/round";

export type Region = { languageTag: string; uses24HourClock: boolean | null };

const DATE_STYLES = {
  /** 09:12 */
  time: { hour: "numeric", minute: "2-digit" },
  /** Fri */
  weekday: { weekday: "short" },
  /** 8 Jan */
  dayMonth: { day: "numeric", month: "short" },
  /** 8 Jan 2027 */
  dayMonthYear: { day: "numeric", month: "short", year: "numeric" },
  /** Friday 8 January */
  longDay: { weekday: "long", day: "numeric", month: "long" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** Numbers and dates as the phone's region writes them. Times are epoch milliseconds. */
export type Formatters = {
  /** Has no digit grouping. Trailing zeros beyond `minDecimalCount` are dropped. */
  formatNumber(
    value: number,
    decimalCount?: number,
    minDecimalCount?: number,
  ): string;
  formatDate(timeMs: number, style: DateStyle): string;
  /** "8 Jan", with the year when it is not the current one. */
  formatDay(timeMs: number, nowMs: number): string;
  /** "today 09:12", "yesterday 09:12" or "8 Jan 09:12". */
  formatMoment(timeMs: number, nowMs: number): string;
  /** "just now", "5 min ago", "2 h ago", "yesterday" or "3 days ago". */
  formatAge(timeMs: number, nowMs: number): string;
};

export function createFormatters(region: Region, t: TFunction): Formatters {
  // Constructing an Intl formatter costs far more than using one.
  const getNumberFormat = memoize(
    (maximumFractionDigits: number, minimumFractionDigits: number) =>
      new Intl.NumberFormat(region.languageTag, {
        maximumFractionDigits,
        minimumFractionDigits,
        useGrouping: false,
      }),
    (maxCount, minCount) => `${maxCount}:${minCount}`,
  );
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(region.languageTag, {
        ...DATE_STYLES[style],
        hourCycle: getHourCycle(region),
      }),
  );
  const formatDate = (timeMs: number, style: DateStyle): string =>
    getDateFormat(style).format(timeMs);
  const formatDay = (timeMs: number, nowMs: number): string =>
    formatDate(timeMs, isSameYear(timeMs, nowMs) ? "dayMonth" : "dayMonthYear");

  return {
    formatDate,
    formatDay,
    formatNumber: (value, decimalCount = 0, minDecimalCount = decimalCount) =>
      // Adding 0 turns −0 into 0, so that −0.04 is not written as "-0.0".
      getNumberFormat(decimalCount, minDecimalCount).format(
        round(value, decimalCount) + 0,
      ),
    formatMoment: (timeMs, nowMs) => {
      const time = formatDate(timeMs, "time");
      const dayCount = differenceInCalendarDays(nowMs, timeMs);
      if (dayCount === 0) return t("common.time.todayAt", { time });
      if (dayCount === 1) return t("common.time.yesterdayAt", { time });
      return `${formatDay(timeMs, nowMs)} ${time}`;
    },
    formatAge: (timeMs, nowMs) => formatAge(timeMs, nowMs, t),
  };
}

function getHourCycle({ uses24HourClock }: Region): "h23" | "h12" | undefined {
  if (uses24HourClock === null) return undefined;
  return uses24HourClock ? "h23" : "h12";
}

function formatAge(timeMs: number, nowMs: number, t: TFunction): string {
  const minuteCount = differenceInMinutes(nowMs, timeMs);
  const hourCount = differenceInHours(nowMs, timeMs);
  const dayCount = differenceInCalendarDays(nowMs, timeMs);
  if (minuteCount < 1) return t("common.time.justNow");
  if (hourCount < 1) return t("common.time.minutesAgo", { count: minuteCount });
  if (hourCount < 24 || dayCount === 0) {
    return t("common.time.hoursAgo", { count: hourCount });
  }
  if (dayCount === 1) return t("common.time.yesterday");
  return t("common.time.daysAgo", { count: dayCount });
}
