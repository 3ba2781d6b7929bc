import type { TFunction } from "i18next";
import { describeCommandFailure } from "@/components/modules/command-failure-text";
import { MS_PER_SECOND } from "@/domain/common/time";
import { SECONDS_PER_MINUTE } from "@/domain/dosing/advice/pump-flow";
import type { DoseOutcome } from "@/domain/dosing/dosing-service";
import { BUSY_ERROR } from "@/domain/protocol/command";
import type { Formatters } from "@/i18n/formatters";

/** "3:48". Rounds up, so that "0:00" never shows while time remains. */
export function formatCountdown(remainingMs: number): string {
  const totalSec = Math.ceil(remainingMs / MS_PER_SECOND);
  const seconds = String(totalSec % SECONDS_PER_MINUTE).padStart(2, "0");
  return `${Math.floor(totalSec / SECONDS_PER_MINUTE)}:${seconds}`;
}

/** "0.25", "4.8" or "24": about two significant digits, with no unit. */
export function formatVolume(
  volumeMl: number,
  { formatNumber }: Formatters,
): string {
  if (volumeMl < 1) return formatNumber(volumeMl, 2, 1);
  return formatNumber(volumeMl, volumeMl < 10 ? 1 : 0);
}

/** Null for an outcome that needs no message. */
export function describeDoseFailure(
  outcome: DoseOutcome,
  t: TFunction,
): string | null {
  switch (outcome.status) {
    case "acknowledged":
    case "cancelled":
      return null;
    case "blocked":
      return t(`connection.blocked.${outcome.reason}`);
    case "notStored":
      return t("dosing.notStored");
    default:
      return outcome.status === "rejected" && outcome.err === BUSY_ERROR
        ? t("connection.blocked.pumpBusy")
        : describeCommandFailure(outcome, t);
  }
}

/** "72 mL/min" */
export function describeFlowRate(
  flowRateMlPerSec: number | null,
  formatters: Formatters,
  t: TFunction,
): string {
  if (flowRateMlPerSec === null) return t("dosing.settings.notMeasured");
  const rate = formatVolume(flowRateMlPerSec * SECONDS_PER_MINUTE, formatters);
  return t("dosing.settings.flowRate", { rate });
}
