import type { LiveReadingsState } from "@/domain/readings/live-readings";
import { getSensorValue, isSensorStable } from "@/domain/readings/reading";
import type { Sensor } from "@/domain/readings/sensor";

/** What to show for one sensor. It is flat, so that an unchanged reading compares equal. */
export type SensorStatus = {
  kind: /** There has never been a reading. */
    | "none"
    | "waiting"
    /** The last known value, which can be null after a probe error. */
    | "stale"
    | "probeError"
    /** Live, but not to be judged against the band. */
    | "outOfReservoir"
    | "live";
  /** In stored units. */
  value: number | null;
  isStable: boolean;
  /** Epoch milliseconds; set for `stale` only. */
  lastReadingAt: number | null;
};

export function getSensorStatus(
  live: LiveReadingsState,
  sensor: Sensor,
): SensorStatus {
  const { reading } = live;
  const empty = { value: null, isStable: false, lastReadingAt: null };
  if (!reading) {
    return { ...empty, kind: live.isAwaitingFirstFrame ? "waiting" : "none" };
  }
  const value = getSensorValue(reading, sensor);
  if (live.isStale) {
    return { ...empty, kind: "stale", value, lastReadingAt: reading.takenAt };
  }
  const current = {
    ...empty,
    value,
    isStable: isSensorStable(reading, sensor),
  };
  if (live.excludedSensors[sensor])
    return { ...current, kind: "outOfReservoir" };
  return { ...current, kind: value === null ? "probeError" : "live" };
}
