import clamp from "lodash/clamp";
import { memo, type ReactElement } from "react";
import Svg, { Circle, G, Line, Path } from "react-native-svg";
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
  const getDotColor = ({ bucket }: ChartPoint): string =>
    bucket.inTargetMs < bucket.sampledMs / 2 ? colors.warning : foreground;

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
      {dots.map((dot) => (
        <G key={dot.bucket.firstAt}>
          <Line
            x1={dot.x}
            x2={dot.x}
            y1={dot.lowY}
            y2={dot.highY}
            stroke={getDotColor(dot)}
            strokeWidth={sizes.stroke}
            strokeLinecap="round"
          />
          <Circle cx={dot.x} cy={dot.y} r={dotRadius} fill={getDotColor(dot)} />
        </G>
      ))}
      {lastPoint && (
        <Circle
          cx={lastPoint.x}
          cy={lastPoint.y}
          r={END_DOT_RADIUS}
          fill={getDotColor(lastPoint)}
        />
      )}
    </Svg>
  );
});
