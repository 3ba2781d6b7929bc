import type { Pump } from "@/domain/dosing/dose-event";
import {
  type BandDeviation,
  getBandDeviation,
  getDisplayUnit,
  type UnitPreferences,
} from "@/domain/readings/display-unit";
import {
  getSensorValue,
  isSensorStable,
  type Reading,
} from "@/domain/readings/reading";
import type { Sensor } from "@/domain/readings/sensor";
import type { TargetBands } from "@/domain/readings/target-band";
import type { DoseHistory } from "./dose-history";
import type { DosingSettings } from "./dosing-settings";

/** Below this the probes may be out of the water. */
export const MIN_SUBMERGED_EC_MS_CM = 0.2;

/** The sign of the change that each pump causes in its sensor's reading. */
export const PUMP_DIRECTIONS: Record<Pump, 1 | -1> = {
  phUp: 1,
  phDown: -1,
  nutrient: 1,
};

export type DosedSensor = "ph" | "ec";

/** A confirmed nutrient run, whose answer also holds for the runs directly after it. */
export type NutrientConfirmation = { doseId: string; coversLowEc: boolean };

/** What the time-dependent rules need, with no live reading. */
export type HistoryContext = {
  /** Epoch milliseconds. */
  nowMs: number;
  history: DoseHistory;
  settings: Pick<DosingSettings, "mixingMinutes" | "dailyLimitSec">;
};

/** Every input of the safeguards and the suggestion. */
export type AdviceContext = HistoryContext & {
  /** The live reservoir reading; null when stale or backlog. */
  reading: Reading | null;
  excludedSensors: Record<Sensor, boolean>;
  bands: TargetBands;
  units: UnitPreferences;
  nutrientConfirmation: NutrientConfirmation | null;
};

export function getLiveValue(
  { reading }: AdviceContext,
  sensor: Sensor,
): number | null {
  return reading && getSensorValue(reading, sensor);
}

export function isEcTooLow(context: AdviceContext): boolean {
  const ecMsCm = getLiveValue(context, "ec");
  return ecMsCm !== null && ecMsCm < MIN_SUBMERGED_EC_MS_CM;
}

/** Null unless the reading is live, stable and from probes that are under water. */
export function getSettledValue(
  context: AdviceContext,
  sensor: DosedSensor,
): number | null {
  const { reading } = context;
  const isSettled =
    reading !== null && isSensorStable(reading, sensor) && !isEcTooLow(context);
  return isSettled ? getLiveValue(context, sensor) : null;
}

export function getBandPosition(
  { bands, units }: AdviceContext,
  sensor: DosedSensor,
  value: number,
): BandDeviation["position"] {
  const unit = getDisplayUnit(sensor, units);
  return getBandDeviation(value, bands[sensor], unit).position;
}
