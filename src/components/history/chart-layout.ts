import { scaleLinear } from "d3-scale";
import type { SensorFormat } from "@/components/readings/sensor-format";
import type { ChartData } from "@/domain/history/chart-loader";
import type { TargetBand } from "@/domain/readings/target-band";
import type { Formatters } from "@/i18n/formatters";
import {
  type AxisLabel,
  createTimeLabels,
  createValueAxis,
  getMaxLabelWidth,
} from "./chart-axes";
import {
  type ChartSeries,
  createDoseMarkers,
  createSeries,
  DOSE_MARKER_SIZE,
  type DoseMarker,
} from "./chart-series";

export const CHART_HEIGHT = 276;
export const TIME_LABEL_Y = CHART_HEIGHT - 14;
export const DOSE_MARKER_Y = CHART_HEIGHT - 42;
export const VALUE_LABEL_GAP = 10;

const PLOT_TOP = 16;
const SIDE_MARGIN = 10;
const RIGHT_MARGIN = 16;

type ChartInput = {
  data: ChartData;
  band: TargetBand;
  format: SensorFormat;
  formatters: Formatters;
  nowLabel: string;
  width: number;
};

/** Positions are in points from the chart's top left corner. */
export type ChartLayout = ChartSeries & {
  width: number;
  plot: { left: number; right: number; top: number; bottom: number };
  bandTop: number;
  bandBottom: number;
  valueLabels: AxisLabel[];
  timeLabels: AxisLabel[];
  doseMarkers: DoseMarker[];
};

export function createChartLayout(input: ChartInput): ChartLayout {
  const { data, band, format, formatters, nowLabel, width } = input;
  const { unit } = format;
  // Not rounded to the displayed digits, which would draw a slow drift as steps.
  const scaleToUnit = (value: number): number =>
    value * unit.factor + unit.offset;
  const top = PLOT_TOP;
  const bottom =
    data.doses.length > 0
      ? DOSE_MARKER_Y - DOSE_MARKER_SIZE
      : DOSE_MARKER_Y + DOSE_MARKER_SIZE / 4;
  const valueAxis = createValueAxis(
    {
      min: scaleToUnit(
        Math.min(band.min, ...data.buckets.map(({ low }) => low)),
      ),
      max: scaleToUnit(
        Math.max(band.max, ...data.buckets.map(({ high }) => high)),
      ),
    },
    unit,
    { top, bottom },
    formatters,
  );
  const left =
    SIDE_MARGIN + getMaxLabelWidth(valueAxis.labels) + VALUE_LABEL_GAP;
  const right = width - RIGHT_MARGIN;
  const getX = scaleLinear(
    [data.window.startMs, data.window.endMs],
    [left, right],
  );
  const getY = (value: number): number => valueAxis.scale(scaleToUnit(value));

  return {
    ...createSeries(data, { getX, getY }),
    width,
    plot: { left, right, top, bottom },
    bandTop: getY(band.max),
    bandBottom: getY(band.min),
    valueLabels: valueAxis.labels,
    timeLabels: createTimeLabels(data, getX, nowLabel, formatters),
    doseMarkers: createDoseMarkers(data.doses, { getX, getY }),
  };
}
