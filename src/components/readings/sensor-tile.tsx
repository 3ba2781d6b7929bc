import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText, Surface, spacing, toneColorNames } from "@/design-system";
import { useFormatters } from "@/i18n/locale-provider";
import {
  getSensorNote,
  getSensorTone,
  getValueColor,
} from "./sensor-tile-view";
import { describeSensorValue, type SensorView } from "./sensor-view";
import { StabilityBadge } from "./stability-badge";

/** Below this window width, at 100% text size, the unit moves to the label to leave room for the note. */
const NARROW_WIDTH = 360;
const ASIDE_MIN_WIDTH = 94;

type SensorTileProps = {
  view: SensorView;
  /** The sparkline, which updates on its own schedule. */
  level: ReactNode;
  onPress: () => void;
};

export function SensorTile({
  view,
  level,
  onPress,
}: SensorTileProps): ReactElement {
  const { t } = useTranslation();
  const note = getSensorNote(view, t, useFormatters(), Date.now());
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < NARROW_WIDTH * fontScale;
  const { unitLabel } = view.format;
  const tone = getSensorTone(view);
  const isError = view.kind === "probeError";
  const hasBadge = view.kind === "live";
  const stability = t(view.isStable ? "readings.stable" : "readings.settling");
  const label = (
    <AppText
      variant="label"
      color={
        tone === "neutral" ? "textSubdued" : toneColorNames[tone].foreground
      }
    >
      {t(`readings.sensorLabel.${view.sensor}`)}
      {isNarrow && unitLabel !== "" && ` · ${unitLabel}`}
    </AppText>
  );

  return (
    <Surface
      tone={tone === "warning" || tone === "error" ? tone : undefined}
      isPadded={false}
      style={styles.tile}
      onPress={onPress}
      aria-label={[describeSensorValue(view, t), hasBadge && stability, note]
        .filter(Boolean)
        .join(", ")}
    >
      {isError ? (
        <View style={styles.errorContent}>
          {label}
          <AppText variant="heading" color="error">
            {t("readings.probeError")}
          </AppText>
          <AppText>{note}</AppText>
        </View>
      ) : (
        <>
          <View style={styles.content}>
            <View>
              {label}
              <AppText variant="metric" color={getValueColor(view)}>
                {view.valueText}
                {!isNarrow && unitLabel !== "" && (
                  <AppText
                    variant="rowTitle"
                    color="textSubdued"
                    style={styles.unit}
                  >
                    {` ${unitLabel}`}
                  </AppText>
                )}
              </AppText>
            </View>
            <View
              style={[styles.aside, { flexBasis: ASIDE_MIN_WIDTH * fontScale }]}
            >
              {hasBadge && <StabilityBadge isStable={view.isStable} />}
              <AppText
                variant="detail"
                align="right"
                color={view.deviation ? "warning" : "textSubdued"}
              >
                {note}
              </AppText>
            </View>
          </View>
          <View style={styles.level}>{level}</View>
        </>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minHeight: 140, overflow: "hidden" },
  content: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: 15,
  },
  errorContent: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 15,
  },
  unit: { letterSpacing: 0 },
  aside: {
    flexGrow: 1,
    alignItems: "flex-end",
    gap: spacing.sm,
  },
  level: { flexGrow: 1, minHeight: 40, marginTop: spacing.xs },
});
