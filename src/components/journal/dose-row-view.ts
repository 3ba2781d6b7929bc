import { formatVolume } from "@/components/dosing/dose-text";
import { PUMP_ICONS, PUMP_TONES } from "@/components/dosing/pump-appearance";
import { PUMP_SENSORS } from "@/domain/dosing/dose-event";
import {
  type DoseItem,
  type DoseProgress,
  getDoseVolumeMl,
} from "@/domain/journal/timeline";
import type { RowFormat, RowView } from "./row-view";

export function createDoseRowView(
  dose: DoseItem,
  progress: DoseProgress | null,
  format: RowFormat,
): RowView {
  const { t } = format;
  const failure = progress ? null : dose.failure;
  const amount = formatAmount(dose, failure !== null, format);
  return {
    icon: PUMP_ICONS[dose.pump],
    tone: PUMP_TONES[dose.pump],
    title: `${t(`dosing.pump.${dose.pump}`)} · ${amount}`,
    details: [
      failure && t(`journal.dose.failure.${failure}`),
      formatResponse(dose, format),
    ],
    remark:
      dose.kind === "reservoir"
        ? undefined
        : t(`journal.dose.kind.${dose.kind}`),
    status: progress ?? dose.result,
  };
}

/** "4 s", "12 of 20 s (14 mL)" or "5 s (up to 6.0 mL)". */
function formatAmount(
  dose: DoseItem,
  isUpperBound: boolean,
  { t, formatters }: RowFormat,
): string {
  const { requestedSec, actualSec } = dose;
  const runTime =
    dose.result === "stopped"
      ? t("journal.dose.partialRunTime", { actualSec, requestedSec })
      : t("journal.dose.runTime", { requestedSec });
  const volumeMl = getDoseVolumeMl(dose);
  // A pump that did not stop may have delivered any amount.
  if (volumeMl === null || dose.failure === "stopNotConfirmed") return runTime;
  const volume = t("journal.volume.mL", {
    volume: formatVolume(volumeMl, formatters),
  });
  return `${runTime} (${isUpperBound ? t("journal.dose.maxVolume", { volume }) : volume})`;
}

/** "pH 6.63 → 6.21", joined by no-break spaces so that it stays on one line. */
function formatResponse(
  { pump, valueBefore, valueAfter }: DoseItem,
  { t, sensorFormats }: RowFormat,
): string | null {
  if (valueBefore === null || valueAfter === null) return null;
  const sensor = PUMP_SENSORS[pump];
  const { formatValue, appendUnit, unit } = sensorFormats[sensor];
  const change = [
    t(`readings.sensor.${sensor}`),
    formatValue(valueBefore),
    "→",
    formatValue(valueAfter),
  ].join("\u00a0");
  // A ppm or CF figure means nothing without its scale.
  return unit.id === "mScm" ? change : appendUnit(change);
}
