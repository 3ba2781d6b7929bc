import minBy from "lodash/minBy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SensorFormat } from "@/components/readings/sensor-format";
import {
  AppText,
  type ColorTokens,
  radii,
  sizes,
  spacing,
  useThemedStyles,
} from "@/design-system";
import { useFormatters } from "@/i18n/locale-provider";
import type { ChartLayout } from "./chart-layout";
import { DOSE_MARKER_SIZE } from "./chart-series";
import { listReadoutDetails } from "./chart-text";

const HANDLE_SIZE = 14;
/** The bubble moves to the bottom of the plot for a point above this, which it would cover. */
const BUBBLE_CLEARANCE = 112;
/** The chart has a fixed height, so a larger bubble would hide all of it. */
const MAX_FONT_SCALE = 1.4;

type ChartReadoutProps = {
  layout: ChartLayout;
  format: SensorFormat;
  touchX: number;
};

/** Marks the point that is nearest to `touchX`, and names any doses there. */
export function ChartReadout({
  layout,
  format,
  touchX,
}: ChartReadoutProps): ReactElement | null {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const styles = useThemedStyles(createStyles);
  const getDistance = ({ x }: { x: number }): number => Math.abs(x - touchX);
  const point = minBy(layout.points, getDistance);
  if (!point) return null;
  const marker = minBy(layout.doseMarkers, getDistance);
  const details = listReadoutDetails(
    point.bucket,
    marker && getDistance(marker) <= DOSE_MARKER_SIZE ? marker.doses : [],
    format,
    t,
    formatters,
    Date.now(),
  );
  const { top, bottom } = layout.plot;

  return (
    <>
      <View
        style={[
          styles.cursor,
          { left: point.x - sizes.divider / 2, top, height: bottom - top },
        ]}
      />
      <View
        style={[
          styles.handle,
          { left: point.x - HANDLE_SIZE / 2, top: point.y - HANDLE_SIZE / 2 },
        ]}
      />
      <View
        style={[
          styles.bubbleArea,
          {
            minHeight: bottom - spacing.sm,
            alignItems: point.y < BUBBLE_CLEARANCE ? "flex-end" : "flex-start",
          },
        ]}
      >
        {/* The spacers keep the bubble over the cursor and inside the chart. */}
        <View style={{ flexGrow: point.x }} />
        <View style={styles.bubble}>
          <AppText
            variant="valueSmall"
            color="primaryButtonText"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {format.appendUnit(format.formatValue(point.bucket.average))}
          </AppText>
          <AppText
            variant="detailSmall"
            color="primaryButtonText"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {details.join("\n")}
          </AppText>
        </View>
        <View style={{ flexGrow: layout.width - point.x }} />
      </View>
    </>
  );
}

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    cursor: {
      position: "absolute",
      width: sizes.divider,
      backgroundColor: colors.textPrimary,
    },
    handle: {
      position: "absolute",
      width: HANDLE_SIZE,
      height: HANDLE_SIZE,
      borderRadius: radii.round,
      borderWidth: sizes.stroke,
      borderColor: colors.card,
      backgroundColor: colors.textPrimary,
    },
    bubbleArea: {
      position: "absolute",
      top: spacing.sm,
      left: spacing.sm,
      right: spacing.sm,
      flexDirection: "row",
    },
    bubble: {
      flexShrink: 1,
      paddingHorizontal: spacing.gap,
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
      backgroundColor: colors.primaryButton,
    },
  });
