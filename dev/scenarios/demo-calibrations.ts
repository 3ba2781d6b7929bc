import { type DemoContext, getPastTime } from "./demo-context";
import type { TableRow } from "./insert-sql";

const TEMPERATURE_C = 21.4;
/** The Nernst slope at `TEMPERATURE_C`, in mV per pH. */
const IDEAL_PH_SLOPE = 58.44;

const CALIBRATIONS = [
  { module: "tent", probe: "ph", ageDays: 29.9, slope: 58.1, offset: 1.2 },
  { module: "tent", probe: "ec", ageDays: 29.89, slope: 219.4, offset: 0 },
  { module: "tent", probe: "ph", ageDays: 12.1, slope: 57.6, offset: 3 },
  { module: "tent", probe: "ec", ageDays: 12.09, slope: 218.5, offset: 0 },
  { module: "tomatoes", probe: "ph", ageDays: 41, slope: 56.2, offset: 8.4 },
] as const;

export function createCalibrationRows(context: DemoContext): TableRow[] {
  return CALIBRATIONS.map(
    ({ module, probe, ageDays, slope, offset }, index) => {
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
        slope_percent: isPh ? (100 * slope) / IDEAL_PH_SLOPE : null,
        completed_at: getPastTime(context, ageDays * 24),
        status: "ok",
      };
    },
  );
}
