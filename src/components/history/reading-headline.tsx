import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
  getSensorNote,
  getValueColor,
} from "@/components/readings/sensor-tile-view";
import {
  describeSensorValue,
  type SensorView,
} from "@/components/readings/sensor-view";
import { StabilityBadge } from "@/components/readings/stability-badge";
import { AppText, Notice, spacing } from "@/design-system";
import type { ChangeBaseline } from "@/domain/history/chart-loader";
import { useFormatters } from "@/i18n/locale-provider";
import { describeChange } from "./change-text";

/** At 100% text size. With less room than this, the details move under the value. */
const MIN_ASIDE_WIDTH = { live: 150, stale: 120 };

/** The current value in large type, with its stability and its change since `baseline`. */
export function ReadingHeadline({
  view,
  baseline,
}: {
  view: SensorView;
  baseline: ChangeBaseline | null;
}): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { fontScale } = useWindowDimensions();
  const nowMs = Date.now();
  const note = getSensorNote(view, t, formatters, nowMs);
  if (view.kind === "probeError") {
    return (
      <Notice
        tone="error"
        icon="error-outline"
        title={t("readings.probeError")}
        body={note}
      />
    );
  }
  const { value, format, deviation } = view;
  const isLive = view.kind === "live";
  const flexBasis = MIN_ASIDE_WIDTH[isLive ? "live" : "stale"] * fontScale;

  return (
    <View style={styles.headline}>
      <AppText
        variant="metricLarge"
        color={getValueColor(view)}
        aria-label={describeSensorValue(view, t)}
      >
        {view.valueText}
        {format.unitLabel !== "" && (
          <AppText variant="rowTitle" color="textSubdued" style={styles.unit}>
            {` ${format.unitLabel}`}
          </AppText>
        )}
      </AppText>
      <View style={[styles.aside, { flexBasis }]}>
        {isLive && <StabilityBadge isStable={view.isStable} />}
        {(!isLive || deviation) && (
          <AppText
            variant="detail"
            align="right"
            color={deviation ? "warning" : "textSubdued"}
          >
            {note}
          </AppText>
        )}
        {isLive && baseline && value !== null && (
          <AppText variant="detail" align="right" color="textSubdued">
            {describeChange(value, baseline, format.unit, t, formatters, nowMs)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  unit: { letterSpacing: 0 },
  aside: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
