import type { LevelPoint } from "@/design-system";
import type { Sensor } from "@/domain/readings/sensor";
import {
  SPARKLINE_INTERVAL_MS,
  type SparklinePoint,
} from "@/domain/readings/sparkline";

/** The smallest vertical span, in stored units, so that noise does not look like a swing. */
const MIN_SPANS: Record<Sensor, number> = { ph: 0.3, ec: 0.2, temp: 1.5 };
const MAX_JOINED_INTERVAL_MS = 3 * SPARKLINE_INTERVAL_MS;
/** The share of the height that is always filled. */
const BASE_LEVEL = 0.2;

const FLAT_LEVEL: LevelPoint[] = [0, 1].map((x) => ({
  x,
  y: BASE_LEVEL + (1 - BASE_LEVEL) / 2,
}));

/** Spreads `points` over the full width, so that a short visit still shows a level. */
export function scaleSparkline(
  points: SparklinePoint[],
  sensor: Sensor,
): LevelPoint[] {
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last || first === last) return FLAT_LEVEL;
  const values = points.map(({ value }) => value);
  const low = Math.min(...values);
  const high = Math.max(...values);
  const span = Math.max(high - low, MIN_SPANS[sensor]);
  const bottom = (low + high - span) / 2;
  return points.map(({ takenAt, value }, index) => ({
    x: (takenAt - first.takenAt) / (last.takenAt - first.takenAt),
    y: BASE_LEVEL + ((1 - BASE_LEVEL) * (value - bottom)) / span,
    isAfterGap:
      takenAt - (points[index - 1]?.takenAt ?? takenAt) >
      MAX_JOINED_INTERVAL_MS,
  }));
}
