import {
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
} from "@/domain/common/time";

export const CHART_PERIODS = ["1h", "24h", "7d", "30d", "90d"] as const;
export type ChartPeriod = (typeof CHART_PERIODS)[number];

/** Each period has at most 361 buckets, about one per point of a phone's width. */
export const PERIOD_DURATIONS: Record<
  ChartPeriod,
  { totalMs: number; bucketMs: number }
> = {
  "1h": { totalMs: MS_PER_HOUR, bucketMs: 10 * MS_PER_SECOND },
  "24h": { totalMs: MS_PER_DAY, bucketMs: 4 * MS_PER_MINUTE },
  "7d": { totalMs: 7 * MS_PER_DAY, bucketMs: 30 * MS_PER_MINUTE },
  "30d": { totalMs: 30 * MS_PER_DAY, bucketMs: 2 * MS_PER_HOUR },
  "90d": { totalMs: 90 * MS_PER_DAY, bucketMs: 6 * MS_PER_HOUR },
};

/**
 * Inclusive limits in epoch milliseconds. Buckets start at multiples of `bucketMs`, so that a
 * reading stays in its bucket as the window moves.
 */
export type ChartWindow = { startMs: number; endMs: number; bucketMs: number };

export function getChartWindow(
  period: ChartPeriod,
  nowMs: number,
): ChartWindow {
  const { totalMs, bucketMs } = PERIOD_DURATIONS[period];
  return { startMs: nowMs - totalMs, endMs: nowMs, bucketMs };
}
