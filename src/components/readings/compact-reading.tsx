import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, spacing, toneColorNames } from "@/design-system";
import { getSensorTone, getValueColor } from "./sensor-tile-view";
import type { SensorView } from "./sensor-view";

const POSITION_MARKS = { above: " ▲", below: " ▼" };

/** One sensor's label and value, as a column of a row of readings. */
export function CompactReading({ view }: { view: SensorView }): ReactElement {
  const { t } = useTranslation();
  const { sensor, format, deviation } = view;
  const tone = getSensorTone(view);
  // A ppm or CF figure means nothing without its scale, so the unit replaces "EC".
  const isScaled = sensor === "ec" && format.unit.id !== "mScm";
  const degreeSign = sensor === "temp" && view.value !== null ? "°" : "";
  return (
    <View style={styles.column}>
      <AppText
        variant="labelSmall"
        color={
          tone === "neutral" ? "textSubdued" : toneColorNames[tone].foreground
        }
      >
        {isScaled ? format.unitLabel : t(`readings.sensorLabel.${sensor}`)}
        {deviation && POSITION_MARKS[deviation.position]}
      </AppText>
      <AppText variant="value" color={getValueColor(view)}>
        {view.kind === "probeError"
          ? t("readings.errorShort")
          : view.valueText + degreeSign}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, minWidth: 72, gap: spacing.xxs },
});
