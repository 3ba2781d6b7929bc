import type { ReactNode } from "react";
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { useColorTokens } from "../theme/color-scheme";
import { selectStyles } from "../theme/select-styles";
import { type ColorName, radii, sizes, spacing } from "../tokens";
import { AppText } from "./app-text";
import { Icon, type IconGlyph } from "./icon";
import { TouchTarget } from "./touch-target";

type ButtonColors = { background: ColorName; content: ColorName };

const variantColors = {
  primary: { background: "primaryButton", content: "primaryButtonText" },
  secondary: { background: "control", content: "textPrimary" },
  danger: { background: "error", content: "primaryButtonText" },
  dangerSubtle: { background: "errorBackground", content: "error" },
  surface: { background: "card", content: "textPrimary" },
} satisfies Record<string, ButtonColors>;

const disabledColors: ButtonColors = {
  background: "control",
  content: "textSubdued",
};

/** A button described as data, for the components that lay out their own buttons. */
export type ButtonAction = {
  label: string;
  onPress: () => void;
  icon?: IconGlyph;
  variant?: keyof typeof variantColors;
  disabled?: boolean;
  /** Shows a spinner instead of the icon, and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
};

type AppButtonProps = ButtonAction & {
  /** A compact "surface" button is the rounded one in a screen header. */
  size?: "regular" | "compact";
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  icon,
  variant = "primary",
  size = "regular",
  disabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: AppButtonProps): ReactNode {
  const colors = useColorTokens();
  const { background, content } = disabled
    ? disabledColors
    : variantColors[variant];
  const isRounded = variant === "surface" && size === "compact";

  return (
    <TouchTarget
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        selectStyles(styles, "button", size, { rounded: isRounded }),
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon name={icon} color={content} />
      )}
      <AppText
        variant={isRounded ? "bodyStrong" : "button"}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  regular: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.button,
  },
  compact: { paddingHorizontal: 16, borderRadius: radii.control },
  rounded: { gap: 6, paddingHorizontal: 14, borderRadius: radii.round },
  label: { flexShrink: 1 },
});
