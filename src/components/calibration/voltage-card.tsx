import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StabilityBadge } from "@/components/readings/stability-badge";
import {
  AppText,
  CardTitleRow,
  LevelChart,
  type LevelPoint,
  Pill,
  Surface,
  spacing,
  toneColorNames,
} from "@/design-system";
import type { Probe } from "@/domain/calibration/calibration-record";
import type { SettlingState } from "@/domain/calibration/settling-monitor";
import { useCalibrationFormat } from "./use-calibration-format";

/** The smallest vertical span, so that noise does not look like settling. */
const MIN_SPAN_MV = 30;
/** The share of the height that is always filled. */
const BASE_LEVEL = 0.15;

type VoltageCardProps = Pick<SettlingState, "sample" | "traceMv"> & {
  probe: Probe;
  isCompact: boolean;
};

export function VoltageCard({
  probe,
  sample,
  traceMv,
  isCompact,
}: VoltageCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTenths } = useCalibrationFormat(probe);
  return (
    <Surface isPadded={false}>
      <View style={styles.readout}>
        <CardTitleRow>
          <AppText
            variant="label"
            color={toneColorNames[probe].foreground}
            isUppercase
          >
            {t("calibration.measure.voltage")}
          </AppText>
          {sample ? (
            <StabilityBadge isStable={sample.isStable} />
          ) : (
            <Pill
              icon="hourglass-empty"
              label={t("calibration.measure.waiting")}
            />
          )}
        </CardTitleRow>
        <View accessible style={styles.value}>
          <AppText
            variant={isCompact ? "metric" : "metricLarge"}
            color={sample ? "textPrimary" : "textSubdued"}
          >
            {sample ? formatTenths(sample.mv) : "–"}
          </AppText>
          <AppText variant="bodyStrong" color="textSubdued">
            {t("calibration.measure.unit")}
          </AppText>
        </View>
      </View>
      <View style={isCompact ? styles.compactTrace : styles.trace}>
        <LevelChart
          points={scaleTrace(traceMv)}
          tone={sample ? probe : "neutral"}
        />
      </View>
    </Surface>
  );
}

function scaleTrace(traceMv: number[]): LevelPoint[] {
  const values = traceMv.length > 1 ? traceMv : [0, 0];
  const low = Math.min(...values);
  const high = Math.max(...values);
  const span = Math.max(high - low, MIN_SPAN_MV);
  const bottom = (low + high - span) / 2;
  return values.map((mv, index) => ({
    x: index / (values.length - 1),
    y: BASE_LEVEL + ((1 - BASE_LEVEL) * (mv - bottom)) / span,
  }));
}

const styles = StyleSheet.create({
  readout: { paddingHorizontal: spacing.gutter, paddingTop: 16 },
  value: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 6,
  },
  trace: { height: 112, marginTop: spacing.gap },
  compactTrace: { height: 56, marginTop: spacing.xs },
});
