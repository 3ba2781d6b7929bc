import findLastIndex from "lodash/findLastIndex";
import {
  MS_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
} from "@/domain/common/time";
import { PUMP_SENSORS } from "@/domain/dosing/dose-event";
import type { DisplayUnit } from "@/domain/readings/display-unit";
import { getSensorValue } from "@/domain/readings/reading";
import type { ReadingBuffer } from "@/domain/readings/reading-buffer";
import type { Sensor } from "@/domain/readings/sensor";
import type { TargetBand } from "@/domain/readings/target-band";
import {
  type ChartPeriod,
  type ChartWindow,
  getChartWindow,
} from "./chart-period";
import {
  groupIntoBuckets,
  type ReadingBucket,
  type TimedValue,
} from "./reading-bucket";
import type { ChartDose, ChartRepository } from "./reading-repository";
import { getTargetLimits } from "./target-limits";

/** A longer time without readings ends a visit. */
const MAX_VISIT_GAP_MS = 5 * MS_PER_MINUTE;

export type SensorSource = {
  moduleId: string;
  sensor: Sensor;
  buffer: ReadingBuffer;
};

export type ChartData = {
  period: ChartPeriod;
  window: ChartWindow;
  buckets: ReadingBucket[];
  doses: ChartDose[];
};

/** What the live value is compared with. */
export type ChangeBaseline = TimedValue & { kind: "lastVisit" | "hourAgo" };

/** Reads one sensor's history from the log and the in-memory buffer. */
export class ChartLoader {
  constructor(private readonly repository: ChartRepository) {}

  async loadChart(
    source: SensorSource,
    period: ChartPeriod,
    band: TargetBand,
    unit: DisplayUnit,
  ): Promise<ChartData> {
    const { moduleId, sensor } = source;
    const window = getChartWindow(period, Date.now());
    const targetLimits = getTargetLimits(band, unit);
    const bufferedBuckets = groupIntoBuckets(
      period === "1h" ? listBufferedValues(source, window.endMs) : [],
      { bucketMs: window.bucketMs, intervalMs: MS_PER_SECOND, targetLimits },
    );
    // The log repeats readings of the buffer, so it is read only up to the buffer's start.
    const [firstBuffered] = bufferedBuckets;
    const logWindow = firstBuffered
      ? { ...window, endMs: firstBuffered.firstAt - 1 }
      : window;
    const [loggedBuckets, doses] = await Promise.all([
      this.repository.listBuckets(moduleId, sensor, logWindow, targetLimits),
      this.repository.listDoses(moduleId, window),
    ]);
    return {
      period,
      window,
      buckets: [...loggedBuckets, ...bufferedBuckets],
      doses: doses.filter(({ pump }) => PUMP_SENSORS[pump] === sensor),
    };
  }

  /** The last logged value before this visit or, once the visit fills the buffer, its oldest value. */
  async loadBaseline(source: SensorSource): Promise<ChangeBaseline | null> {
    const nowMs = Date.now();
    const visitStart = findVisitStart(listBufferedValues(source, nowMs));
    if (!visitStart) return null;
    if (nowMs - visitStart.takenAt > MS_PER_HOUR - MS_PER_MINUTE) {
      return { ...visitStart, kind: "hourAgo" };
    }
    const lastValue = await this.repository.findValueBefore(
      source.moduleId,
      source.sensor,
      visitStart.takenAt,
    );
    return lastValue && { ...lastValue, kind: "lastVisit" };
  }
}

function listBufferedValues(
  { buffer, sensor }: SensorSource,
  nowMs: number,
): TimedValue[] {
  return buffer.listReadings(nowMs).flatMap((reading) => {
    const value = getSensorValue(reading, sensor);
    return value === null ? [] : [{ takenAt: reading.takenAt, value }];
  });
}

function findVisitStart(values: TimedValue[]): TimedValue | undefined {
  const startIndex = findLastIndex(values, ({ takenAt }, index) => {
    const previous = values[index - 1];
    return !previous || takenAt - previous.takenAt > MAX_VISIT_GAP_MS;
  });
  return values[startIndex];
}
