import type { CalibrationRecord } from "../calibration-record";

/** A successful calibration at 25 °C. `points` holds pairs of reference and mV. */
export function createRecord(
  points: [number, number][],
  overrides: Partial<CalibrationRecord> = {},
): CalibrationRecord {
  return {
    id: "record",
    moduleId: "module",
    probe: "ph",
    mode: points.length > 1 ? "multi" : "single",
    points: points.map(([reference, mv]) => ({ reference, mv })),
    slope: null,
    offset: null,
    tempC: 25,
    isNewProbe: false,
    completedAt: 1000,
    status: "ok",
    ...overrides,
  };
}
