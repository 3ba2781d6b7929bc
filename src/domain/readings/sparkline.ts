import { MS_PER_MINUTE } from "@/domain/common/time";

export type SparklinePoint = { takenAt: number; value: number };

export const SPARKLINE_DURATION_MS = 10 * MS_PER_MINUTE;
/** One point per interval is about one per 3 points of a tile's width. */
export const SPARKLINE_INTERVAL_MS = 5000;

/** Returns `points` itself unless a new point is due, so that a sparkline redraws only then. */
export function extendSparkline(
  points: SparklinePoint[],
  takenAt: number,
  value: number | null,
): SparklinePoint[] {
  const newestAt = points.at(-1)?.takenAt ?? Number.NEGATIVE_INFINITY;
  const isPointDue = Math.abs(takenAt - newestAt) >= SPARKLINE_INTERVAL_MS;
  if (value === null || !isPointDue) return points;
  const keptPoints = points.filter(
    (point) =>
      point.takenAt >= takenAt - SPARKLINE_DURATION_MS &&
      point.takenAt < takenAt,
  );
  return [...keptPoints, { takenAt, value }];
}
