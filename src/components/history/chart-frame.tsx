import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { G, Line, Rect, Text } from "react-native-svg";
import {
  sizes,
  type Tone,
  typography,
  useColorTokens,
  useToneColors,
} from "@/design-system";
import {
  type ChartLayout,
  TIME_LABEL_Y,
  VALUE_LABEL_GAP,
} from "./chart-layout";

const { fontFamily, fontSize } = typography.detailSmall;
/** From the middle of a line of text to its baseline. */
const BASELINE_OFFSET = 4;
const BAND_RADIUS = 5;
const BAND_LABEL_INSET = 8;
const MIN_LABELLED_BAND_HEIGHT = 24;

/** The target band and both axes. */
export function ChartFrame({
  layout,
  tone,
}: {
  layout: ChartLayout;
  tone: Tone;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const { background } = useToneColors(tone);
  const { plot, bandTop, bandBottom } = layout;
  const labelProps = { fontFamily, fontSize, fill: colors.textSubdued };

  return (
    <>
      {layout.valueLabels.map(({ position, text }) => (
        <G key={text}>
          <Line
            x1={plot.left}
            x2={plot.right}
            y1={position}
            y2={position}
            stroke={colors.control}
            strokeWidth={sizes.divider}
          />
          <Text
            {...labelProps}
            x={plot.left - VALUE_LABEL_GAP}
            y={position + BASELINE_OFFSET}
            textAnchor="end"
          >
            {text}
          </Text>
        </G>
      ))}
      <Rect
        x={plot.left}
        y={bandTop}
        width={plot.right - plot.left}
        height={bandBottom - bandTop}
        rx={BAND_RADIUS}
        fill={background}
      />
      {bandBottom - bandTop >= MIN_LABELLED_BAND_HEIGHT && (
        <Text
          {...labelProps}
          fill={colors.textPrimary}
          x={plot.left + BAND_LABEL_INSET}
          y={bandBottom - BAND_LABEL_INSET}
        >
          {t("history.chart.target")}
        </Text>
      )}
      {layout.timeLabels.map(({ position, text }) => (
        <Text
          {...labelProps}
          key={position}
          x={position}
          y={TIME_LABEL_Y}
          textAnchor="middle"
        >
          {text}
        </Text>
      ))}
      <Text {...labelProps} x={plot.right} y={TIME_LABEL_Y} textAnchor="end">
        {t("history.chart.now")}
      </Text>
    </>
  );
}
