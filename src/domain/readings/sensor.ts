export const SENSORS = ["ph", "ec", "temp"] as const;
export type Sensor = (typeof SENSORS)[number];

/** Inclusive limits in stored units: pH, mS/cm or °C. */
export type ValueRange = { min: number; max: number };

/** A value outside these limits is a probe error. */
export const PHYSICAL_RANGES: Record<Sensor, ValueRange> = {
  ph: { min: 0, max: 14 },
  ec: { min: 0, max: 20 },
  temp: { min: -10, max: 60 },
};

export function isInRange(value: number, range: ValueRange): boolean {
  return value >= range.min && value <= range.max;
}

export function mapSensors<Value>(
  getValue: (sensor: Sensor) => Value,
): Record<Sensor, Value> {
  return { ph: getValue("ph"), ec: getValue("ec"), temp: getValue("temp") };
}
