import { MS_PER_MINUTE } from "@/domain/common/time";
import type { DoseEvent } from "@/domain/dosing/dose-event";
import type { Reading } from "@/domain/readings/reading";
import type { Sensor, ValueRange } from "@/domain/readings/sensor";
import type { ChartWindow } from "./chart-period";
import type { ReadingBucket, TimedValue } from "./reading-bucket";

export const LOG_INTERVAL_MS = MS_PER_MINUTE;

export type ChartDose = Pick<
  DoseEvent,
  "pump" | "startedAt" | "actualSec" | "result"
>;

/** Every list is in time order. Times are epoch milliseconds. */
export interface ChartRepository {
  /** Leaves out the buckets that hold no value of `sensor`. */
  listBuckets(
    moduleId: string,
    sensor: Sensor,
    window: ChartWindow,
    targetLimits: ValueRange,
  ): Promise<ReadingBucket[]>;
  /** The doses that went into the reservoir. */
  listDoses(moduleId: string, window: ChartWindow): Promise<ChartDose[]>;
  findValueBefore(
    moduleId: string,
    sensor: Sensor,
    timeMs: number,
  ): Promise<TimedValue | null>;
}

/** A reading is expired when it was taken before `cutoffMs`. */
export interface ReadingLogRepository {
  insertReading(moduleId: string, reading: Reading): Promise<void>;
  countExpired(moduleId: string, cutoffMs: number): Promise<number>;
  /** Stops counting at `limit`. */
  countUnexpired(
    moduleId: string,
    cutoffMs: number,
    limit: number,
  ): Promise<number>;
  /** Deletes the oldest expired readings, at most `limit`, and returns their count. */
  deleteExpired(
    moduleId: string,
    cutoffMs: number,
    limit: number,
  ): Promise<number>;
}
