import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MetricTile, spacing } from "@/design-system";
import type { CalibrationRecord } from "@/domain/calibration/calibration-record";
import { useCalibrationFormat } from "./use-calibration-format";

/** The slope and offset that the module returned, if it did. */
export function CommitResultTiles({
  record: { probe, slope, offset },
}: {
  record: CalibrationRecord;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatTenths, formatVoltage } = useCalibrationFormat(probe);
  if (slope === null || offset === null) return null;
  return (
    <View style={styles.tiles}>
      <MetricTile
        label={t("calibration.result.slope")}
        value={t(`calibration.result.slopeValue.${probe}`, {
          value: formatTenths(slope),
        })}
      />
      <MetricTile
        label={t("calibration.result.offset")}
        value={formatVoltage(offset)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.gap },
});
