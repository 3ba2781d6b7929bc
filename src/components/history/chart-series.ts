import { area, line } from "d3-shape";
import type { ChartData } from "@/domain/history/chart-loader";
import {
  mergeBuckets,
  type ReadingBucket,
} from "@/domain/history/reading-bucket";
import {
  type ChartDose,
  LOG_INTERVAL_MS,
} from "@/domain/history/reading-repository";

type ChartScales = {
  getX(timeMs: number): number;
  getY(storedValue: number): number;
};

export type ChartPoint = {
  bucket: ReadingBucket;
  x: number;
  y: number;
  lowY: number;
  highY: number;
};

export type ChartSeries = {
  /** Every point that the readout can select, in time order. */
  points: ChartPoint[];
  /** The visits that are too short to draw as a line. */
  dots: ChartPoint[];
  /** The averages, broken at every gap. */
  linePath: string;
  /** From low to high around the line, which keeps every spike. */
  envelopePath: string;
  /** The connections across the gaps. */
  gapPath: string;
};

export type DoseMarker = { x: number; doses: [ChartDose, ...ChartDose[]] };

export const DOSE_MARKER_SIZE = 20;
const MIN_LINE_WIDTH = 6;

/** A shorter time without readings is the log's own interval, or under half a bucket. */
function getMaxJoinedIntervalMs({ window }: ChartData): number {
  return Math.max(1.5 * LOG_INTERVAL_MS, window.bucketMs / 2);
}

/** True when part of the window has no readings, at either end or in between. */
export function hasGaps(data: ChartData): boolean {
  const { buckets, window } = data;
  const gapEnds = [...buckets.map(({ firstAt }) => firstAt), window.endMs];
  return gapEnds.some(
    (endMs, index) =>
      endMs - (buckets[index - 1]?.lastAt ?? window.startMs) >
      getMaxJoinedIntervalMs(data),
  );
}

/** Splits `items` before each item for which `startsGroup` is true. */
function splitIntoGroups<Item>(
  items: Item[],
  startsGroup: (item: Item, group: [Item, ...Item[]]) => boolean,
): [Item, ...Item[]][] {
  const groups: [Item, ...Item[]][] = [];
  for (const item of items) {
    const group = groups.at(-1);
    if (!group || startsGroup(item, group)) groups.push([item]);
    else group.push(item);
  }
  return groups;
}

const createLinePath = line<ChartPoint>(
  ({ x }) => x,
  ({ y }) => y,
).digits(1);
const createEnvelopePath = area<ChartPoint>(
  ({ x }) => x,
  ({ lowY }) => lowY,
  ({ highY }) => highY,
).digits(1);

export function createSeries(
  data: ChartData,
  { getX, getY }: ChartScales,
): ChartSeries {
  const createPoint = (bucket: ReadingBucket): ChartPoint => ({
    bucket,
    x: getX((bucket.firstAt + bucket.lastAt) / 2),
    y: getY(bucket.average),
    lowY: getY(bucket.low),
    highY: getY(bucket.high),
  });
  const maxIntervalMs = getMaxJoinedIntervalMs(data);
  const runs = splitIntoGroups(
    data.buckets,
    (bucket, run) => bucket.firstAt - (run.at(-1)?.lastAt ?? 0) > maxIntervalMs,
  ).map((buckets) => {
    const merged = mergeBuckets(buckets);
    const isShort = getX(merged.lastAt) - getX(merged.firstAt) < MIN_LINE_WIDTH;
    return (isShort ? [merged] : buckets).map(createPoint);
  });
  const lines = runs.filter((run) => run.length > 1);
  const gaps = runs
    .slice(1)
    .map((run, index) => [
      ...(runs[index]?.slice(-1) ?? []),
      ...run.slice(0, 1),
    ]);

  return {
    points: runs.flat(),
    dots: runs.filter((run) => run.length === 1).flat(),
    linePath: lines.map((points) => createLinePath(points)).join(""),
    envelopePath: lines.map((points) => createEnvelopePath(points)).join(""),
    gapPath: gaps.map((points) => createLinePath(points)).join(""),
  };
}

/** Doses that start within one marker's width share a marker. */
export function createDoseMarkers(
  doses: ChartDose[],
  { getX }: ChartScales,
): DoseMarker[] {
  return splitIntoGroups(
    doses,
    (dose, [first]) =>
      getX(dose.startedAt) - getX(first.startedAt) >= DOSE_MARKER_SIZE,
  ).map((group) => ({ x: getX(group[0].startedAt), doses: group }));
}
