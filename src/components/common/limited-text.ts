import type { TFunction } from "i18next";
import type { PromptResult } from "./use-text-form";

/** Trims `input`, and refuses it if longer than `maxLength`. An emoji outside the BMP counts once. */
export function parseLimitedText(
  input: string,
  maxLength: number,
  t: TFunction,
): PromptResult<string> {
  const value = input.trim();
  const length = [...value].length;
  return length > maxLength
    ? { error: t("common.tooLong", { max: maxLength, length }) }
    : { value };
}
