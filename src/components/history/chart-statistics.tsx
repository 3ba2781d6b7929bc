import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SensorFormat } from "@/components/readings/sensor-format";
import { MetricTile, spacing } from "@/design-system";
import {
  getInTargetPercent,
  mergeBuckets,
  type ReadingBucket,
} from "@/domain/history/reading-bucket";

/** `buckets` must not be empty. The tiles wrap in pairs on a narrow screen. */
export function ChartStatistics({
  buckets,
  format,
}: {
  buckets: ReadingBucket[];
  format: SensorFormat;
}): ReactElement {
  const { t } = useTranslation();
  const total = mergeBuckets(buckets);
  const renderTile = (name: "low" | "average" | "high"): ReactElement => (
    <MetricTile
      label={t(`history.statistics.${name}`)}
      value={format.formatValue(total[name])}
      style={styles.tile}
    />
  );
  return (
    <View style={styles.row}>
      <View style={styles.pair}>
        {renderTile("low")}
        {renderTile("average")}
      </View>
      <View style={styles.pair}>
        {renderTile("high")}
        <MetricTile
          label={t("history.statistics.inTarget")}
          value={t("history.statistics.percent", {
            percent: getInTargetPercent(total),
          })}
          style={styles.tile}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  pair: { flexGrow: 1, flexDirection: "row", gap: spacing.sm },
  tile: { minWidth: 78 },
});
