import type { CalibrationPoint, CalibrationRecord } from "./calibration-record";
import { getIdealMv } from "./ph-electrode";

export type PointProblem =
  | { kind: "sameSolution"; mv: number; earlierPoint: CalibrationPoint }
  | { kind: "wrongBuffer"; mv: number; idealMv: number };

const SAME_PH_TOLERANCE_MV = 20;
const SAME_EC_TOLERANCE_RATIO = 0.05;
/** A larger voltage comes from an amplified board, whose ideal values are unknown. */
const MAX_RAW_PH_MV = 300;
const MAX_BUFFER_DEVIATION_MV = 90;

/** Checks `point` against the points captured so far, before it is sent. */
export function findPointProblem(
  { reference, mv }: CalibrationPoint,
  {
    probe,
    points,
    tempC,
  }: Pick<CalibrationRecord, "probe" | "points" | "tempC">,
): PointProblem | null {
  const earlierPoint = points.find((point) => {
    const toleranceMv =
      probe === "ph"
        ? SAME_PH_TOLERANCE_MV
        : Math.abs(point.mv) * SAME_EC_TOLERANCE_RATIO;
    return Math.abs(mv - point.mv) <= toleranceMv;
  });
  if (earlierPoint) return { kind: "sameSolution", mv, earlierPoint };

  if (probe !== "ph" || Math.abs(mv) > MAX_RAW_PH_MV) return null;
  const idealMv = getIdealMv(reference, tempC);
  return Math.abs(mv - idealMv) > MAX_BUFFER_DEVIATION_MV
    ? { kind: "wrongBuffer", mv, idealMv }
    : null;
}
