import type { TFunction } from "i18next";
import { MS_PER_MINUTE, MS_PER_SECOND } from "@/domain/common/time";
import type { UpdateProgress } from "@/domain/firmware/update-progress";

export function describeRemainingTime(
  { stage, remainingMs }: UpdateProgress,
  t: TFunction,
): string {
  if (stage === "verify") return t("firmware.progress.verifying");
  if (stage !== "download" && stage !== "transfer") {
    return t("firmware.progress.restarting");
  }
  if (remainingMs === null) return t("firmware.progress.starting");
  return remainingMs < MS_PER_MINUTE
    ? t("firmware.progress.secondsLeft", {
        count: Math.max(1, Math.round(remainingMs / MS_PER_SECOND)),
      })
    : t("firmware.progress.minutesLeft", {
        count: Math.round(remainingMs / MS_PER_MINUTE),
      });
}
