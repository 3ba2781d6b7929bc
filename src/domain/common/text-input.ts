export type TextProblem = "empty" | "tooLong";

export type ParsedText =
  { isValid: true; text: string } | { isValid: false; problem: TextProblem };

/** Counts code points, so that an emoji outside the BMP counts once. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Trims `input`, and accepts 1..`maxLength` characters. */
export function parseRequiredText(
  input: string,
  maxLength: number,
): ParsedText {
  const text = input.trim();
  if (text === "") return { isValid: false, problem: "empty" };
  return countCharacters(text) > maxLength
    ? { isValid: false, problem: "tooLong" }
    : { isValid: true, text };
}
