import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useColorTokens } from "../theme/color-scheme";
import { type ColorName, opacities, radii } from "../tokens";
import { Icon, type IconGlyph } from "./icon";
import { TouchTarget } from "./touch-target";

const variantBackgrounds = {
  surface: "card",
  secondary: "control",
  primary: "primaryButton",
} satisfies Record<string, ColorName>;

type IconButtonProps = {
  icon: IconGlyph;
  accessibilityLabel: string;
  onPress: () => void;
  /** "surface" is for the screen's background, "secondary" for a card or a sheet. */
  variant?: keyof typeof variantBackgrounds;
  disabled?: boolean;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = "surface",
  disabled = false,
}: IconButtonProps): ReactNode {
  const colors = useColorTokens();
  return (
    <TouchTarget
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[variantBackgrounds[variant]] },
        disabled && styles.disabled,
      ]}
    >
      <Icon
        name={icon}
        color={variant === "primary" ? "primaryButtonText" : "textPrimary"}
      />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
  disabled: { opacity: opacities.disabled },
});
