import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useColorTokens } from "../theme/color-scheme";
import { type Tone, toneColorNames } from "../theme/tone";
import { radii, spacing } from "../tokens";
import { TouchTarget } from "./touch-target";

type SurfaceProps = ViewProps & {
  tone?: Tone;
  /** Uses the tone's strong fill instead of its faint background. */
  isFilled?: boolean;
  /** False for content that reaches the edges, such as a `LevelChart`. */
  isPadded?: boolean;
  /** Makes the whole card one button, so it must contain no other control. */
  onPress?: () => void;
  disabled?: boolean;
};

/** The card. It clips its content to its corners. */
export function Surface({
  tone = "neutral",
  isFilled = false,
  isPadded = true,
  onPress,
  disabled,
  style,
  ...viewProps
}: SurfaceProps): ReactNode {
  const colors = useColorTokens();
  const colorName =
    tone === "neutral"
      ? "card"
      : toneColorNames[tone][isFilled ? "fill" : "background"];
  const surfaceStyle = [
    styles.surface,
    isPadded && styles.padded,
    { backgroundColor: colors[colorName] },
    style,
  ];

  if (onPress) {
    return (
      <TouchTarget
        disabled={disabled}
        onPress={() => onPress()}
        style={surfaceStyle}
        {...viewProps}
      />
    );
  }
  return <View style={surfaceStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  surface: { borderRadius: radii.card, overflow: "hidden" },
  padded: { paddingHorizontal: spacing.gutter, paddingVertical: 16 },
});
