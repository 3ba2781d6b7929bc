import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SensorFormat } from "@/components/readings/sensor-format";
import { SENSOR_TONES } from "@/components/readings/sensor-tone";
import {
  AppText,
  Icon,
  Pill,
  Surface,
  sizes,
  spacing,
  useToneColors,
} from "@/design-system";
import type { Sensor } from "@/domain/readings/sensor";
import type { TargetBand } from "@/domain/readings/target-band";
import type { BandSource } from "@/domain/settings/module-targets";

type TargetCardProps = {
  sensor: Sensor;
  format: SensorFormat;
  band: TargetBand;
  source: BandSource;
  /** One line each, in the level at the bottom of the card. */
  notes: string[];
  onPress: () => void;
};

export function TargetCard({
  sensor,
  format,
  band,
  source,
  notes,
  onPress,
}: TargetCardProps): ReactElement {
  const { t } = useTranslation();
  const { fill, foreground } = useToneColors(SENSOR_TONES[sensor]);
  return (
    <Surface isPadded={false} onPress={onPress}>
      <View style={styles.body}>
        <View style={styles.row}>
          <AppText variant="label" style={styles.label}>
            {t(`readings.sensorLabel.${sensor}`)}
          </AppText>
          <Pill
            label={t(`settings.targets.source.${source}`)}
            tone={source === "default" ? "neutral" : "positive"}
            size="compact"
          />
          <Icon name="chevron-right" color="textSubdued" />
        </View>
        <View style={styles.band}>
          <AppText variant="heading">{format.formatBand(band)}</AppText>
          <AppText variant="bodyStrong" color="textSubdued">
            {format.unitLabel}
          </AppText>
        </View>
      </View>
      <View
        style={[
          styles.level,
          { backgroundColor: fill, borderTopColor: foreground },
        ]}
      >
        {notes.map((note) => (
          <AppText key={note} variant="detail">
            {note}
          </AppText>
        ))}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.xs, padding: spacing.gutter },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { flex: 1 },
  band: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm,
  },
  level: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    borderTopWidth: sizes.stroke,
  },
});
