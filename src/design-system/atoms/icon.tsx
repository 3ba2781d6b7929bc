import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactNode } from "react";
import { useColorTokens } from "../theme/color-scheme";
import { type ColorName, sizes } from "../tokens";

export type IconGlyph = keyof typeof MaterialIcons.glyphMap;

type IconProps = { name: IconGlyph; size?: number; color?: ColorName };

/** Decorative: the text or control beside it carries the meaning for screen readers. */
export function Icon({
  name,
  size = sizes.icon,
  color = "textPrimary",
}: IconProps): ReactNode {
  const colors = useColorTokens();
  return (
    <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />
  );
}
