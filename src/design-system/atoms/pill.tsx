import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type Tone, toneColorNames, useToneColors } from "../theme/tone";
import { radii, sizes, spacing } from "../tokens";
import { AppText } from "./app-text";
import { Icon, type IconGlyph } from "./icon";

type PillProps = {
  label: string;
  tone?: Tone;
  icon?: IconGlyph;
  /** "compact" fits under a screen title. */
  size?: "regular" | "compact";
};

export function Pill({
  label,
  tone = "neutral",
  icon,
  size = "regular",
}: PillProps): ReactNode {
  const { background } = useToneColors(tone);
  const color = toneColorNames[tone].foreground;
  return (
    <View style={[styles.pill, styles[size], { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={sizes.iconSmall} color={color} />}
      <AppText
        variant={size === "compact" ? "tabLabel" : "captionStrong"}
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    borderRadius: radii.round,
  },
  regular: { paddingHorizontal: 11, paddingVertical: 5 },
  compact: { paddingHorizontal: spacing.sm, paddingVertical: 3 },
  label: { flexShrink: 1 },
});
