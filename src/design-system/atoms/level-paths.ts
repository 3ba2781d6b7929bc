import { area, curveMonotoneX, line } from "d3-shape";

export type LevelPoint = {
  /** From 0 (left) to 1 (right), ascending. */
  x: number;
  /** From 0 (bottom) to 1 (top). */
  y: number;
  /** True if no edge line joins this point to the previous one. */
  isAfterGap?: boolean;
};

/** The width and height of the paths' coordinate system. */
export const levelPathSize = 1000;

const getX = (point: LevelPoint): number => point.x * levelPathSize;
const getY = (point: LevelPoint): number => (1 - point.y) * levelPathSize;

const createFillPath = area(getX, levelPathSize, getY).curve(curveMonotoneX);
const createEdgePath = line(getX, getY).curve(curveMonotoneX);

/** Returns SVG paths: the fill spans the gaps, and the edge is broken at them. */
export function createLevelPaths(points: readonly LevelPoint[]): {
  fillPath: string;
  edgePath: string;
} {
  return {
    fillPath: createFillPath(points) ?? "",
    edgePath: splitAtGaps(points)
      .map((segment) => createEdgePath(segment))
      .join(""),
  };
}

function splitAtGaps(points: readonly LevelPoint[]): LevelPoint[][] {
  const segments: LevelPoint[][] = [];
  for (const point of points) {
    const lastSegment = segments.at(-1);
    if (lastSegment && !point.isAfterGap) {
      lastSegment.push(point);
    } else {
      segments.push([point]);
    }
  }
  return segments;
}
