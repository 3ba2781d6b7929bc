import groupBy from "lodash/groupBy";
import sumBy from "lodash/sumBy";
import { isInRange, type ValueRange } from "@/domain/readings/sensor";

export type TimedValue = { takenAt: number; value: number };

/** A summary of consecutive readings of one sensor, in stored units. */
export type ReadingBucket = {
  firstAt: number;
  lastAt: number;
  low: number;
  average: number;
  high: number;
  /** The reading count times the sampling interval, so that 1 Hz readings do not outweigh logged ones. */
  sampledMs: number;
  /** The part of `sampledMs` that was in target. */
  inTargetMs: number;
};

/** `buckets` must not be empty. */
export function mergeBuckets(buckets: ReadingBucket[]): ReadingBucket {
  const sampledMs = sumBy(buckets, (bucket) => bucket.sampledMs);
  return {
    firstAt: Math.min(...buckets.map(({ firstAt }) => firstAt)),
    lastAt: Math.max(...buckets.map(({ lastAt }) => lastAt)),
    low: Math.min(...buckets.map(({ low }) => low)),
    high: Math.max(...buckets.map(({ high }) => high)),
    average:
      sumBy(buckets, (bucket) => bucket.average * bucket.sampledMs) / sampledMs,
    sampledMs,
    inTargetMs: sumBy(buckets, (bucket) => bucket.inTargetMs),
  };
}

/** `values` are in time order, and sampled every `intervalMs`. */
export function groupIntoBuckets(
  values: TimedValue[],
  options: { bucketMs: number; intervalMs: number; targetLimits: ValueRange },
): ReadingBucket[] {
  const { bucketMs, intervalMs, targetLimits } = options;
  const groups = groupBy(values, ({ takenAt }) =>
    Math.floor(takenAt / bucketMs),
  );
  return Object.values(groups).map((group) =>
    mergeBuckets(
      group.map(({ takenAt, value }) => ({
        firstAt: takenAt,
        lastAt: takenAt,
        low: value,
        average: value,
        high: value,
        sampledMs: intervalMs,
        inTargetMs: isInRange(value, targetLimits) ? intervalMs : 0,
      })),
    ),
  );
}

/** A whole percentage, which is 0 or 100 only when that is exact. */
export function getInTargetPercent(bucket: ReadingBucket): number {
  const percent = (100 * bucket.inTargetMs) / bucket.sampledMs;
  if (percent < 1) return Math.ceil(percent);
  return percent > 99 ? Math.floor(percent) : Math.round(percent);
}
