import { SENSOR_TONES } from "@/components/readings/sensor-tone";
import type { IconGlyph } from "@/design-system";
import type { ActiveDose } from "@/domain/dosing/active-dose";
import { PUMP_SENSORS, type Pump } from "@/domain/dosing/dose-event";
import { type DoseItem, getDoseVolumeMl } from "@/domain/journal/timeline";
import type { RowFormat, RowView } from "./row-view";

const PUMP_ICONS: Record<Pump, IconGlyph> = {
  phUp: "arrow-upward",
  phDown: "arrow-downward",
  nutrient: "eco",
};

/** `activePhase` is set for the module's active dose, which is stored as `failed` until it ends. */
export function createDoseRowView(
  dose: DoseItem,
  activePhase: ActiveDose["phase"] | null,
  format: RowFormat,
): RowView {
  const { t } = format;
  const isInProgress = activePhase === "starting" || activePhase === "running";
  const failure = isInProgress ? null : dose.failure;
  const amount = formatAmount(dose, failure !== null, format);
  return {
    icon: PUMP_ICONS[dose.pump],
    tone: SENSOR_TONES[PUMP_SENSORS[dose.pump]],
    title: `${t(`journal.pump.${dose.pump}`)} · ${amount}`,
    details: [
      dose.kind === "reservoir" ? null : t(`journal.dose.kind.${dose.kind}`),
      failure && t(`journal.dose.failure.${failure}`),
      formatResponse(dose, format),
    ],
    status: isInProgress ? activePhase : dose.result,
  };
}

/** "4 s", "12 of 20 s (14.4 mL)" or "5 s (up to 6 mL)". */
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
  if (volumeMl === null) return runTime;
  const volume = t("journal.volume.mL", {
    volume: formatters.formatNumber(volumeMl, 1, 0),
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
  const { formatValue } = sensorFormats[sensor];
  return [
    t(`readings.sensor.${sensor}`),
    formatValue(valueBefore),
    "→",
    formatValue(valueAfter),
  ].join("\u00a0");
}
