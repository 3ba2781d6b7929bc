import deburr from "lodash/deburr";
import type { Crop } from "@/domain/settings/crops";
import type { Formatters } from "@/i18n/formatters";

const PLURAL_SUFFIX = /(\w{3,}?)(?:ies|es|s)$/;

/** True if `name` contains each word of `query`, ignoring case, accents and a plural suffix. */
export function matchesCropQuery(name: string, query: string): boolean {
  const normalizedName = name.toLowerCase();
  return deburr(query)
    .toLowerCase()
    .split(/\s+/)
    .every((word) =>
      normalizedName.includes(word.replace(PLURAL_SUFFIX, "$1")),
    );
}

/** "5.5–6.0", or "6.0" for a single figure. */
export function formatPublishedPh(
  { publishedPh: { min, max } }: Crop,
  { formatNumber }: Formatters,
): string {
  return [...new Set([min, max])].map((ph) => formatNumber(ph, 1)).join("–");
}
