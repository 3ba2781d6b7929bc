export type NumberProblem =
  | "empty"
  | "notNumber"
  /** "1,200" in a field where both 1.2 and 1200 are plausible. */
  | "ambiguous"
  | "notWhole";

export type ParsedNumber =
  { isValid: true; value: number } | { isValid: false; problem: NumberProblem };

/**
 * Decides what one separator before exactly three digits means:
 * - `decimal`: a field whose values stay below 1000, where "1,413" is 1.413.
 * - `whole`: a field without fractions, where "1,200" is 1200.
 * - `either`: a field that takes both, where the input is ambiguous.
 */
export type NumberKind = "decimal" | "whole" | "either";

const PLAIN_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const ONE_SEPARATOR_BEFORE_THREE_DIGITS = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
/** Groups of three digits with one separator, then an optional fraction with another. */
const GROUPED_NUMBER =
  /^(-?[1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** `Intl.NumberFormat` writes these around the sign in right-to-left regions. */
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;
const ARABIC_DECIMAL_SEPARATOR = "\u066b";
/** The code of 0 in Arabic-Indic, Persian, Devanagari, Bengali, Tibetan, Myanmar and full-width digits. */
const REGIONAL_ZERO_CODES = [0x660, 0x6f0, 0x966, 0x9e6, 0xf20, 0x1040, 0xff10];

/** Reads a number as people type it: a point or a comma, digit grouping and stray spaces. */
export function parseNumberInput(
  input: string,
  kind: NumberKind,
): ParsedNumber {
  const text = normalizeNumberText(input);
  if (text === "") return { isValid: false, problem: "empty" };
  const hasTwoMeanings = ONE_SEPARATOR_BEFORE_THREE_DIGITS.test(text);
  if (hasTwoMeanings && kind === "either") {
    return { isValid: false, problem: "ambiguous" };
  }
  const isPlain =
    PLAIN_NUMBER.test(text) && !(hasTwoMeanings && kind === "whole");
  const value = isPlain ? Number(text.replace(",", ".")) : parseGrouped(text);
  if (!Number.isFinite(value)) return { isValid: false, problem: "notNumber" };
  if (kind === "whole" && !Number.isInteger(value)) {
    return { isValid: false, problem: "notWhole" };
  }
  return { isValid: true, value };
}

function normalizeNumberText(input: string): string {
  return input
    .replace(DIRECTION_MARKS, "")
    .replace(/\D/g, convertRegionalDigit)
    .replaceAll(ARABIC_DECIMAL_SEPARATOR, ".")
    .trim()
    .replace(/^[−–-]\s*/, "-")
    .replace(/\s*([.,])\s*/g, "$1");
}

/** Returns any other character unchanged. */
function convertRegionalDigit(character: string): string {
  const digit = REGIONAL_ZERO_CODES.map(
    (zeroCode) => character.charCodeAt(0) - zeroCode,
  ).find((offset) => offset >= 0 && offset <= 9);
  return String(digit ?? character);
}

function parseGrouped(text: string): number {
  const [, digitGroups, , fraction = "0"] = GROUPED_NUMBER.exec(text) ?? [];
  if (!digitGroups) return Number.NaN;
  return Number(`${digitGroups.replace(/[^-\d]/g, "")}.${fraction}`);
}
