import type { TFunction } from "i18next";
import { parseLimitedText } from "@/components/common/limited-text";
import type { PromptResult } from "@/components/common/use-text-form";
import { MAX_NICKNAME_LENGTH } from "@/domain/modules/module";

export function parseNickname(
  input: string,
  t: TFunction,
): PromptResult<string> {
  return input.trim() === ""
    ? { error: t("modules.nickname.empty") }
    : parseLimitedText(input, MAX_NICKNAME_LENGTH, t);
}
