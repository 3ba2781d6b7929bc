import { clsx } from "clsx";

type StyleSelector<Name extends string> =
  Name | Partial<Record<Name, boolean>> | false | undefined;

/**
 * Returns the entries of `styles` that the clsx-style `selectors` name, in order:
 * `selectStyles(styles, "base", variant, { compact: isCompact })`.
 */
export function selectStyles<Styles extends object>(
  styles: Styles,
  ...selectors: StyleSelector<keyof Styles & string>[]
): Styles[keyof Styles][] {
  const names = clsx(selectors).split(" ") as (keyof Styles)[];
  return names.map((name) => styles[name]);
}
