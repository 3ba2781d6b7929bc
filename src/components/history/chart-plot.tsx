import clamp from "lodash/clamp";
import partition from "lodash/partition";
import { memo, type ReactElement } from "react";
import Svg, { Circle, Line, Path } from "react-native-svg";
import {
  sizes,
  type Tone,
  useColorTokens,
  useToneColors,
} from "@/design-system";
import { ChartFrame } from "./chart-frame";
import { CHART_HEIGHT, type ChartLayout, DOSE_MARKER_Y } from "./chart-layout";
import type { ChartPoint } from "./chart-series";

const MAX_DOT_RADIUS = 5;
const MIN_DOT_RADIUS = 1.5;
const END_DOT_RADIUS = 4;
const ENVELOPE_OPACITY = 0.45;
const DOTTED_STROKE = {
  fill: "none",
  strokeWidth: 1.5,
  strokeDasharray: "1 5",
  strokeLinecap: "round",
} as const;

function isMostlyOutside({ bucket }: ChartPoint): boolean {
  return bucket.inTargetMs < bucket.sampledMs / 2;
}

/** A dot at each average, with a whisker from low to high. Two paths hold any number of them. */
function VisitDots({
  dots,
  radius,
  color,
}: {
  dots: ChartPoint[];
  radius: number;
  color: string;
}): ReactElement {
  const whiskers = dots.map(({ x, lowY, highY }) => `M${x},${lowY}V${highY}`);
  // With round caps, a very short stroke is a disc.
  const discs = dots.map(({ x, y }) => `M${x},${y}h0.1`);
  const strokeProps = { stroke: color, strokeLinecap: "round" } as const;
  return (
    <>
      <Path {...strokeProps} d={whiskers.join("")} strokeWidth={sizes.stroke} />
      <Path {...strokeProps} d={discs.join("")} strokeWidth={2 * radius} />
    </>
  );
}

/** Memoized, so that dragging the readout does not redraw it. */
export const ChartPlot = memo(function ChartPlot({
  layout,
  tone,
}: {
  layout: ChartLayout;
  tone: Tone;
}): ReactElement {
  const colors = useColorTokens();
  const { foreground } = useToneColors(tone);
  const { plot, dots } = layout;
  const lastPoint = layout.points.at(-1);
  // Dots shrink as they get denser, so that they stay apart.
  const dotRadius = clamp(
    (plot.right - plot.left) / dots.length / 3,
    MIN_DOT_RADIUS,
    MAX_DOT_RADIUS,
  );
  const [outsideDots, insideDots] = partition(dots, isMostlyOutside);

  return (
    <Svg width={layout.width} height={CHART_HEIGHT}>
      <ChartFrame layout={layout} tone={tone} />
      {layout.doseMarkers.map(({ x }) => (
        <Line
          {...DOTTED_STROKE}
          key={x}
          x1={x}
          x2={x}
          y1={plot.top}
          y2={DOSE_MARKER_Y}
          stroke={colors.textSubdued}
          strokeWidth={sizes.divider}
        />
      ))}
      <Path {...DOTTED_STROKE} d={layout.gapPath} stroke={foreground} />
      <Path
        d={layout.envelopePath}
        fill={foreground}
        stroke={foreground}
        strokeWidth={sizes.stroke}
        strokeLinejoin="round"
        opacity={ENVELOPE_OPACITY}
      />
      <Path
        d={layout.linePath}
        fill="none"
        stroke={foreground}
        strokeWidth={sizes.stroke}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <VisitDots dots={insideDots} radius={dotRadius} color={foreground} />
      <VisitDots dots={outsideDots} radius={dotRadius} color={colors.warning} />
      {lastPoint && (
        <Circle
          cx={lastPoint.x}
          cy={lastPoint.y}
          r={END_DOT_RADIUS}
          fill={isMostlyOutside(lastPoint) ? colors.warning : foreground}
        />
      )}
    </Svg>
  );
});
