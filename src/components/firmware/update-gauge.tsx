import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import {
  AppText,
  durationsMs,
  LevelChart,
  type LevelPoint,
  Surface,
  spacing,
} from "@/design-system";
import type { VersionChange } from "@/domain/firmware/firmware-update";
import type { UpdateProgress } from "@/domain/firmware/update-progress";
import { describeRemainingTime } from "./remaining-time-text";

const LEVEL_HEIGHT = 150;
/** Keeps the edge line visible at 0%. */
const MIN_LEVEL_HEIGHT = 22;
const WAVE_POINTS: LevelPoint[] = Array.from({ length: 25 }, (_, index) => ({
  x: index / 24,
  y: 0.96 + 0.04 * Math.sin((index / 24) * 3 * Math.PI),
}));

type UpdateGaugeProps = VersionChange & { progress: UpdateProgress };

/** A rising level: grey while the phone fetches the image, blue as the module receives it. */
export function UpdateGauge({
  fromVersion,
  toVersion,
  progress,
}: UpdateGaugeProps): ReactElement {
  const { t } = useTranslation();
  const { stage, fraction } = progress;
  const percent = Math.floor(fraction * 100);
  const isFetching = stage === "download" || stage === "verify";
  const offsetY = (1 - fraction) * (LEVEL_HEIGHT - MIN_LEVEL_HEIGHT);
  const levelPosition = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(offsetY, { duration: durationsMs.normal }) },
    ],
  }));

  return (
    <Surface isPadded={false}>
      <View style={styles.heading}>
        <AppText variant="label" color="temperatureLine">
          {t("firmware.progress.versions", { fromVersion, toVersion })}
        </AppText>
        <AppText variant="detail" color="textSubdued">
          {describeRemainingTime(progress, t)}
        </AppText>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t(`firmware.stage.${stage}`)}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.percent}
      >
        <AppText variant="metricLarge">{percent}</AppText>
        <AppText variant="value" color="textSubdued">
          %
        </AppText>
      </View>
      <Animated.View style={[styles.level, levelPosition]}>
        <LevelChart
          points={WAVE_POINTS}
          tone={isFetching ? "neutral" : "temperature"}
        />
      </Animated.View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingTop: 16,
  },
  percent: {
    flexDirection: "row",
    alignItems: "baseline",
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  level: { height: LEVEL_HEIGHT },
});
