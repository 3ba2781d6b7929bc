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
  return (
    input
      .trim()
      .replace(/^[−–-]\s*/, "-")
      .replace(/\s*[.,٫]\s*/g, (separator) =>
        separator.trim().replace("٫", "."),
      )
      // Arabic-Indic and Persian digits have their value in the low four bits.
      .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) & 0xf))
  );
}

function parseGrouped(text: string): number {
  const [, digitGroups, , fraction = "0"] = GROUPED_NUMBER.exec(text) ?? [];
  if (!digitGroups) return Number.NaN;
  return Number(`${digitGroups.replace(/[^-\d]/g, "")}.${fraction}`);
}
