import createIconSet from "@expo/vector-icons/createIconSet";
import type { ReactNode } from "react";
import glyphMap from "../../../assets/fonts/icon-glyphs.json";
import { useColorTokens } from "../theme/color-scheme";
import { type ColorName, sizes } from "../tokens";

/** Add a Material Icons name with `node assets/fonts/subset-icons.mjs <name>`. */
export type IconGlyph = keyof typeof glyphMap;

const IconSet = createIconSet(
  glyphMap,
  "tankside-icons",
  require("../../../assets/fonts/icons.ttf"),
);

export const iconFont = IconSet.font;

type IconProps = { name: IconGlyph; size?: number; color?: ColorName };

/** Decorative: the text or control beside it carries the meaning for screen readers. */
export function Icon({
  name,
  size = sizes.icon,
  color = "textPrimary",
}: IconProps): ReactNode {
  const colors = useColorTokens();
  return <IconSet aria-hidden name={name} size={size} color={colors[color]} />;
}
