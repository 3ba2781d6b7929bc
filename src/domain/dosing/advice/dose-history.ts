import findLast from "lodash/findLast";
import { MS_PER_DAY } from "@/domain/common/time";
import {
  type DoseEvent,
  getCountedSec,
  type Pump,
} from "@/domain/dosing/dose-event";

/** The longest period of the totals. */
export const HISTORY_DURATION_MS = 7 * MS_PER_DAY;

/** Something other than a pump that changed the reservoir or its readings. */
export type Disturbance = {
  kind:
    | "topUp"
    | "reservoirChange"
    | "nutrientAdjusted"
    | "phAdjusted"
    | "calibration";
  /** Epoch milliseconds. */
  occurredAt: number;
  /** The stored `occurredAt`, which differs after a jump of the phone's clock. */
  storedOccurredAt: number;
};

export type HistoryDose = DoseEvent & {
  /** How long after its planned end the pump may still have run. Not stored. */
  overrunMs?: number;
};

/** The effect of one dose, or of back-to-back runs of one pump. Values are in stored units. */
export type MeasuredResponse = {
  pump: Pump;
  runSec: number;
  valueBefore: number;
  valueAfter: number;
};

export type DoseHistory = {
  /** In order of insertion, without flow measurements: the last 7 days and each pump's last dose. */
  doses: HistoryDose[];
  /** Latest first. */
  responses: MeasuredResponse[];
  disturbances: Disturbance[];
};

export type DoseTotal = {
  runSec: number;
  /** Null when no dose has a flow rate. */
  volumeMl: number | null;
  /** Some doses have no flow rate, so `volumeMl` is a lower bound. */
  isVolumePartial: boolean;
};

export function findLastDose(
  { doses }: DoseHistory,
  pump: Pump,
): DoseEvent | undefined {
  return findLast(doses, (dose) => dose.pump === pump);
}

export function sumDoses(
  { doses }: DoseHistory,
  pump: Pump,
  sinceMs: number,
): DoseTotal {
  const total: DoseTotal = {
    runSec: 0,
    volumeMl: null,
    isVolumePartial: false,
  };
  for (const dose of doses) {
    if (dose.pump !== pump || dose.startedAt <= sinceMs) continue;
    const runSec = getCountedSec(dose);
    total.runSec += runSec;
    if (dose.flowRateMlPerSec === null) total.isVolumePartial = true;
    else
      total.volumeMl = (total.volumeMl ?? 0) + runSec * dose.flowRateMlPerSec;
  }
  return total;
}
