import type { TFunction } from "i18next";
import {
  convertToDisplay,
  type DisplayUnit,
} from "@/domain/readings/display-unit";
import type { TargetBand } from "@/domain/readings/target-band";
import type { Formatters } from "@/i18n/formatters";

/** Writes one sensor's stored values in the grower's unit and region. */
export type SensorFormat = {
  unit: DisplayUnit;
  /** Empty for pH. */
  unitLabel: string;
  /** "1.84" */
  formatValue(storedValue: number): string;
  /** "1.2–2.0" or "18–24" */
  formatBand(band: TargetBand): string;
  /** "1.84" becomes "1.84 mS/cm". */
  appendUnit(text: string): string;
};

export function createSensorFormat(
  unit: DisplayUnit,
  { formatNumber }: Formatters,
  t: TFunction,
): SensorFormat {
  const unitLabel = t(`readings.unit.${unit.id}`);
  const formatLimit = (storedValue: number): string =>
    formatNumber(
      convertToDisplay(storedValue, unit),
      unit.decimalCount,
      Math.max(0, unit.decimalCount - 1),
    );
  return {
    unit,
    unitLabel,
    formatValue: (storedValue) =>
      formatNumber(convertToDisplay(storedValue, unit), unit.decimalCount),
    formatBand: ({ min, max }) => `${formatLimit(min)}–${formatLimit(max)}`,
    appendUnit: (text) => (unitLabel ? `${text} ${unitLabel}` : text),
  };
}
