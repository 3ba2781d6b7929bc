import type { Sensor } from "./sensor";

/** A value is null when its probe is in error, so it cannot enter a chart or a statistic. */
export type Reading = {
  /** Epoch milliseconds. */
  takenAt: number;
  ph: number | null;
  ecMsCm: number | null;
  tempC: number | null;
  phStable: boolean;
  ecStable: boolean;
  tempStable: boolean;
  phMv: number | null;
  ecMv: number | null;
};

export type SensorValues = Pick<Reading, "ph" | "ecMsCm" | "tempC">;

export const VALUE_FIELDS = { ph: "ph", ec: "ecMsCm", temp: "tempC" } as const;

const STABLE_FIELDS = {
  ph: "phStable",
  ec: "ecStable",
  temp: "tempStable",
} as const;

export function getSensorValue(
  reading: SensorValues,
  sensor: Sensor,
): number | null {
  return reading[VALUE_FIELDS[sensor]];
}

export function isSensorStable(reading: Reading, sensor: Sensor): boolean {
  return reading[STABLE_FIELDS[sensor]];
}
