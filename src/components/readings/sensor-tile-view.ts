import type { TFunction } from "i18next";
import type { ColorName, Tone } from "@/design-system";
import type { Formatters } from "@/i18n/formatters";
import { SENSOR_TONES } from "./sensor-tone";
import type { SensorView } from "./sensor-view";

/** The tone of the label and the level. Neutral is the grey of a value that is not live. */
export function getSensorTone(view: SensorView): Tone {
  if (view.kind === "probeError") return "error";
  if (view.kind !== "live") return "neutral";
  return view.deviation ? "warning" : SENSOR_TONES[view.sensor];
}

export function getValueColor(view: SensorView): ColorName {
  if (view.kind === "probeError") return "error";
  if (view.kind !== "live") return "textSubdued";
  return view.deviation ? "warning" : "textPrimary";
}

/** The text beside the value: its target, its distance from it, or why it is not live. */
export function getSensorNote(
  view: SensorView,
  t: TFunction,
  { formatMoment, formatNumber }: Formatters,
  nowMs: number,
): string {
  const { deviation, format, lastReadingAt } = view;
  if (lastReadingAt !== null) {
    return t("readings.lastSeen", { time: formatMoment(lastReadingAt, nowMs) });
  }
  if (deviation) {
    return t(`readings.deviation.${deviation.position}`, {
      distance: formatNumber(deviation.distance, format.unit.decimalCount),
    });
  }
  switch (view.kind) {
    case "none":
      return t("readings.noReading");
    case "waiting":
      return t("readings.waiting");
    case "outOfReservoir":
      return t("readings.outOfReservoir");
    case "probeError":
      return t(`readings.probeErrorHelp.${view.sensor}`);
    default:
      return t("readings.target", { band: format.formatBand(view.band) });
  }
}
