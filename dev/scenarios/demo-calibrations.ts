import { type DemoContext, getPastTime } from "./demo-context";
import type { TableRow } from "./insert-sql";

const TEMPERATURE_C = 21.4;

/** `percent` is of the Nernst slope for pH, and of the first calibration for EC. */
// biome-ignore format: one row per calibration
const CALIBRATIONS = [
  { module: "tent", probe: "ph", ageDays: 29.9, slope: 58.1, offset: 1.2, percent: 99 },
  { module: "tent", probe: "ec", ageDays: 29.89, slope: 224.1, offset: 0, percent: null },
  { module: "tent", probe: "ph", ageDays: 12.1, slope: 57.6, offset: 3, percent: 99 },
  { module: "tent", probe: "ec", ageDays: 12.09, slope: 218.5, offset: 0, percent: 98 },
  { module: "tomatoes", probe: "ph", ageDays: 41, slope: 56.2, offset: 8.4, percent: 96 },
] as const;

export function createCalibrationRows(context: DemoContext): TableRow[] {
  return CALIBRATIONS.map(
    ({ module, probe, ageDays, slope, offset, percent }, index) => {
      const isPh = probe === "ph";
      const points = (isPh ? [7, 4] : [1.413, 12.88]).map((reference) => {
        const mv = offset + slope * (isPh ? 7 - reference : reference);
        return { reference, mv: Math.round(mv * 10) / 10 };
      });
      return {
        id: `demo-calibration-${index}`,
        module_id: context[module].hardwareId,
        probe,
        mode: "multi",
        points_json: JSON.stringify(points),
        slope,
        offset_value: offset,
        temp_c: TEMPERATURE_C,
        slope_percent: percent,
        completed_at: getPastTime(context, ageDays * 24),
        status: "ok",
      };
    },
  );
}
