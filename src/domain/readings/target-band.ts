import type { Sensor, ValueRange } from "./sensor";

export type TargetBand = ValueRange;
export type TargetBands = Record<Sensor, TargetBand>;

export const DEFAULT_TARGET_BANDS: TargetBands = {
  ph: { min: 5.5, max: 6.5 },
  ec: { min: 1.2, max: 2.0 },
  temp: { min: 18, max: 24 },
};
