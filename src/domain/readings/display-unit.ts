import round from "lodash/round";
import type { Sensor } from "./sensor";
import type { TargetBand } from "./target-band";

export const TEMP_UNITS = ["C", "F"] as const;
export const NUTRIENT_UNITS = [
  "mScm",
  "cf",
  "ppm500",
  "ppm640",
  "ppm700",
] as const;

export type TempUnit = (typeof TEMP_UNITS)[number];
export type NutrientUnit = (typeof NUTRIENT_UNITS)[number];
export type UnitPreferences = {
  tempUnit: TempUnit;
  nutrientUnit: NutrientUnit;
};

/** A displayed value is `stored × factor + offset`, rounded to `decimalCount` decimals. */
export type DisplayUnit = {
  id: "ph" | TempUnit | NutrientUnit;
  factor: number;
  offset: number;
  decimalCount: number;
};

const DISPLAY_UNITS: Record<DisplayUnit["id"], DisplayUnit> = {
  ph: { id: "ph", factor: 1, offset: 0, decimalCount: 2 },
  mScm: { id: "mScm", factor: 1, offset: 0, decimalCount: 2 },
  cf: { id: "cf", factor: 10, offset: 0, decimalCount: 1 },
  ppm500: { id: "ppm500", factor: 500, offset: 0, decimalCount: 0 },
  ppm640: { id: "ppm640", factor: 640, offset: 0, decimalCount: 0 },
  ppm700: { id: "ppm700", factor: 700, offset: 0, decimalCount: 0 },
  C: { id: "C", factor: 1, offset: 0, decimalCount: 1 },
  F: { id: "F", factor: 1.8, offset: 32, decimalCount: 1 },
};

export function getDisplayUnit(
  sensor: Sensor,
  { tempUnit, nutrientUnit }: UnitPreferences,
): DisplayUnit {
  const unitIds = { ph: "ph", ec: nutrientUnit, temp: tempUnit } as const;
  return DISPLAY_UNITS[unitIds[sensor]];
}

export function convertToDisplay(
  storedValue: number,
  unit: DisplayUnit,
): number {
  // Adding 0 turns −0 into 0.
  return round(storedValue * unit.factor + unit.offset, unit.decimalCount) + 0;
}

export function convertToStored(
  displayValue: number,
  unit: DisplayUnit,
): number {
  return (displayValue - unit.offset) / unit.factor;
}

export type BandDeviation = {
  position: "below" | "inside" | "above";
  /** From the nearer limit, in display units; 0 when inside. */
  distance: number;
};

/** Judges the value as displayed, so that "6.50" is never above a target of 6.5. */
export function getBandDeviation(
  storedValue: number,
  band: TargetBand,
  unit: DisplayUnit,
): BandDeviation {
  const value = convertToDisplay(storedValue, unit);
  const excess = value - convertToDisplay(band.max, unit);
  const deficit = convertToDisplay(band.min, unit) - value;
  if (excess > 0) return { position: "above", distance: excess };
  if (deficit > 0) return { position: "below", distance: deficit };
  return { position: "inside", distance: 0 };
}
