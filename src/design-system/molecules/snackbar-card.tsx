import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../atoms/app-text";
import { Icon } from "../atoms/icon";
import { TouchTarget } from "../atoms/touch-target";
import { useToneColors } from "../theme/tone";
import { useEntryProgress } from "../theme/use-entry-progress";
import { durationsMs, radii, sizes, spacing } from "../tokens";
import type { SnackbarMessage } from "./snackbar-store";

const toneIcons = {
  neutral: "info",
  positive: "check-circle",
  warning: "warning",
  error: "error",
} as const;

type SnackbarCardProps = { snackbar: SnackbarMessage; onDismiss: () => void };

/** Calls `onDismiss` on a press, or after the display duration. */
export function SnackbarCard({
  snackbar,
  onDismiss,
}: SnackbarCardProps): ReactNode {
  const { message, tone = "neutral" } = snackbar;
  const { foreground } = useToneColors(tone);
  const insets = useSafeAreaInsets();
  const progress = useEntryProgress();
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: (progress.get() - 1) * spacing.lg }],
  }));

  useEffect(() => {
    const timer = setTimeout(
      onDismiss,
      snackbar.tone === "error"
        ? durationsMs.errorSnackbar
        : durationsMs.snackbar,
    );
    return () => clearTimeout(timer);
  }, [snackbar, onDismiss]);

  return (
    <Animated.View
      style={[styles.container, { top: insets.top + spacing.xs }, position]}
    >
      <TouchTarget
        role="alert"
        onPress={onDismiss}
        style={[styles.card, { backgroundColor: foreground }]}
      >
        <Icon name={toneIcons[tone]} color="primaryButtonText" />
        <AppText
          variant="bodyStrong"
          color="primaryButtonText"
          style={styles.message}
        >
          {message}
        </AppText>
      </TouchTarget>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", left: spacing.gap, right: spacing.gap },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    minHeight: sizes.button + spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    borderRadius: radii.button,
  },
  message: { flex: 1 },
});
