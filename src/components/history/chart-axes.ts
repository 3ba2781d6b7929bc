import { type ScaleLinear, scaleLinear, scaleTime } from "d3-scale";
import type { ChartData } from "@/domain/history/chart-loader";
import type { ChartPeriod } from "@/domain/history/chart-period";
import type { DisplayUnit } from "@/domain/readings/display-unit";
import type { ValueRange } from "@/domain/readings/sensor";
import type { DateStyle, Formatters } from "@/i18n/formatters";

type Scale = ScaleLinear<number, number>;
export type AxisLabel = { position: number; text: string };

/** The advance of one character of the axis font, which is monospaced. */
const CHARACTER_WIDTH = 6.8;

const VALUE_TICK_COUNT = 4;
/** Free space above and below the plotted values, as a share of their span. */
const VALUE_MARGIN = 0.15;
/** In steps of the last displayed digit. It keeps ticks distinct for a narrow band. */
const MIN_SPAN_STEP_COUNT = 10;
const MIN_LABEL_GAP = 14;

/** `tickCount` makes d3 choose quarter hours, 3 hours, days or weeks. */
const TIME_TICKS: Record<ChartPeriod, { tickCount: number; style: DateStyle }> =
  {
    "1h": { tickCount: 4, style: "time" },
    "24h": { tickCount: 8, style: "time" },
    "7d": { tickCount: 7, style: "weekday" },
    "30d": { tickCount: 4, style: "dayMonth" },
    "90d": { tickCount: 12, style: "dayMonth" },
  };

/** `extent` and the returned scale are in display units. */
export function createValueAxis(
  extent: ValueRange,
  unit: DisplayUnit,
  plot: { top: number; bottom: number },
  { formatNumber }: Formatters,
): { scale: Scale; labels: AxisLabel[] } {
  const span = extent.max - extent.min;
  const minSpan = MIN_SPAN_STEP_COUNT / 10 ** unit.decimalCount;
  const margin = Math.max(span * VALUE_MARGIN, (minSpan - span) / 2);
  const floor = extent.min >= 0 ? 0 : Number.NEGATIVE_INFINITY;
  const scale = scaleLinear(
    [Math.max(floor, extent.min - margin), extent.max + margin],
    [plot.bottom, plot.top],
  );
  const ticks = scale.ticks(VALUE_TICK_COUNT);
  const [firstTick = 0, secondTick = 1] = ticks;
  const step = Number((secondTick - firstTick).toPrecision(1));
  const decimalCount = Math.max(0, -Math.floor(Math.log10(step)));
  const labels = ticks.map((tick) => ({
    position: scale(tick),
    text: formatNumber(tick, decimalCount),
  }));
  return { scale, labels };
}

/** Evenly spaced labels, centred on their time, that stay clear of each other and of `endLabel`. */
export function createTimeLabels(
  { period, window }: ChartData,
  scale: Scale,
  endLabel: string,
  { formatDate }: Formatters,
): AxisLabel[] {
  const { tickCount, style } = TIME_TICKS[period];
  const labels = scaleTime()
    .domain([window.startMs, window.endMs])
    .ticks(tickCount)
    .map((date) => ({
      position: scale(date.getTime()),
      text: formatDate(date.getTime(), style),
    }));
  const [first, second] = labels;
  if (!first || !second) return labels;
  const labelWidth = getMaxLabelWidth(labels);
  const stride = Math.ceil(
    (labelWidth + MIN_LABEL_GAP) / (second.position - first.position),
  );
  const maxPosition =
    scale(window.endMs) -
    endLabel.length * CHARACTER_WIDTH -
    (labelWidth + MIN_LABEL_GAP) / 2;
  return labels
    .filter(({ position }) => position <= maxPosition)
    .filter((_, index, { length }) => (length - 1 - index) % stride === 0);
}

export function getMaxLabelWidth(labels: AxisLabel[]): number {
  return CHARACTER_WIDTH * Math.max(...labels.map(({ text }) => text.length));
}
