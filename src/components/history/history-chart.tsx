import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { SensorFormat } from "@/components/readings/sensor-format";
import { SENSOR_TONES } from "@/components/readings/sensor-tone";
import { AppText, spacing } from "@/design-system";
import type { ChartData } from "@/domain/history/chart-loader";
import type { Sensor } from "@/domain/readings/sensor";
import type { TargetBand } from "@/domain/readings/target-band";
import { useFormatters } from "@/i18n/locale-provider";
import { CHART_HEIGHT, createChartLayout } from "./chart-layout";
import { ChartPlot } from "./chart-plot";
import { ChartReadout } from "./chart-readout";
import { hasGaps } from "./chart-series";
import { describeChart } from "./chart-text";
import { DoseMarkers } from "./dose-markers";

/** The movement that decides between the readout (sideways) and scrolling (up or down). */
const DRAG_THRESHOLD = 8;

type HistoryChartProps = {
  data: ChartData;
  sensor: Sensor;
  band: TargetBand;
  format: SensorFormat;
  /** Shown when part of the period has no readings. */
  gapNote: string;
};

/** A drag shows the readout until it ends. A tap leaves it on, and a tap on the same spot hides it. */
export function HistoryChart({
  data,
  sensor,
  band,
  format,
  gapNote,
}: HistoryChartProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [width, setWidth] = useState(0);
  const [touchX, setTouchX] = useState<number | null>(null);
  const nowLabel = t("history.chart.now");
  const layout = useMemo(
    () =>
      width > 0
        ? createChartLayout({ data, band, format, formatters, nowLabel, width })
        : null,
    [data, band, format, formatters, nowLabel, width],
  );
  const summary = useMemo(
    () => describeChart(data, sensor, format, t),
    [data, sensor, format, t],
  );
  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(({ x }) => setTouchX(x))
      .onEnd(() => setTouchX(null));
    const tap = Gesture.Tap()
      .withTestId("chart-tap")
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onStart(({ x }) =>
        setTouchX((shownX) =>
          shownX !== null && Math.abs(x - shownX) < spacing.gap ? null : x,
        ),
      );
    return Gesture.Race(drag, tap);
  }, []);

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={summary}
          collapsable={false}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={styles.chart}
        >
          {layout && (
            <View style={styles.layers}>
              <ChartPlot layout={layout} tone={SENSOR_TONES[sensor]} />
              <DoseMarkers markers={layout.doseMarkers} />
              {touchX !== null && (
                <ChartReadout layout={layout} format={format} touchX={touchX} />
              )}
            </View>
          )}
        </View>
      </GestureDetector>
      {hasGaps(data) && (
        <AppText
          variant="detailSmall"
          color="textSubdued"
          align="center"
          style={styles.note}
        >
          {gapNote}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  layers: { position: "absolute", inset: 0, pointerEvents: "none" },
  note: {
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.gap,
    paddingBottom: spacing.gap,
  },
});
