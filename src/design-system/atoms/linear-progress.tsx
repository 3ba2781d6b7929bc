import clamp from "lodash/clamp";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { useColorTokens } from "../theme/color-scheme";
import { type Tone, useToneColors } from "../theme/tone";
import { type ColorName, durationsMs, radii, sizes } from "../tokens";

type LinearProgressProps = {
  /** From 0 to 1; other values are clamped. */
  progress: number;
  accessibilityLabel: string;
  tone?: Tone;
  trackColor?: ColorName;
};

export function LinearProgress({
  progress,
  accessibilityLabel,
  tone = "neutral",
  trackColor = "control",
}: LinearProgressProps): ReactNode {
  const colors = useColorTokens();
  const { foreground } = useToneColors(tone);
  const percent = clamp(progress, 0, 1) * 100;
  const barWidth = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: durationsMs.normal }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      <Animated.View
        style={[styles.bar, { backgroundColor: foreground }, barWidth]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.round, overflow: "hidden" },
  bar: { height: sizes.progressTrack, borderRadius: radii.round },
});
