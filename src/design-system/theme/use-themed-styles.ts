import type { ColorTokens } from "../tokens";
import { useColorTokens } from "./color-scheme";

type StyleFactory<Styles> = (colors: ColorTokens) => Styles;

const styleCache = new WeakMap<
  StyleFactory<unknown>,
  Map<ColorTokens, unknown>
>();

/**
 * Returns the style sheet for the active colour scheme. Declare `createStyles`
 * at module level: it runs once per scheme, and all instances share the result.
 */
export function useThemedStyles<Styles>(
  createStyles: StyleFactory<Styles>,
): Styles {
  const colors = useColorTokens();
  const stylesByColors = styleCache.get(createStyles) ?? new Map();
  if (!stylesByColors.has(colors)) {
    stylesByColors.set(colors, createStyles(colors));
    styleCache.set(createStyles, stylesByColors);
  }
  return stylesByColors.get(colors);
}
