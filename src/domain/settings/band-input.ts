import round from "lodash/round";
import {
  type NumberProblem,
  parseNumberInput,
} from "@/domain/common/number-input";
import {
  convertToDisplay,
  convertToStored,
  type DisplayUnit,
} from "@/domain/readings/display-unit";
import {
  isInRange,
  PHYSICAL_RANGES,
  type Sensor,
} from "@/domain/readings/sensor";
import type { TargetBand } from "@/domain/readings/target-band";

export type BandLimit = keyof TargetBand;
type BandTexts = Record<BandLimit, string>;
export type LimitProblem = NumberProblem | "outOfRange" | "notAboveMin";
export type BandProblems = Partial<Record<BandLimit, LimitProblem>>;

type BandInputContext = {
  sensor: Sensor;
  /** The unit of the typed text. */
  unit: DisplayUnit;
  storedBand: TargetBand;
};

type ParsedBand =
  | { isValid: true; band: TargetBand }
  | { isValid: false; problems: BandProblems };

type ParsedLimit =
  | { value: number; problem?: undefined }
  | { value?: undefined; problem: LimitProblem };

/** Converts two typed limits to a band in stored units. */
export function parseBandInput(
  texts: BandTexts,
  context: BandInputContext,
): ParsedBand {
  const min = parseLimit(texts.min, context.storedBand.min, context);
  const max = parseLimit(texts.max, context.storedBand.max, context);
  if (min.problem || max.problem) {
    return { isValid: false, problems: { min: min.problem, max: max.problem } };
  }
  const { unit } = context;
  if (convertToDisplay(min.value, unit) >= convertToDisplay(max.value, unit)) {
    return { isValid: false, problems: { max: "notAboveMin" } };
  }
  return { isValid: true, band: { min: min.value, max: max.value } };
}

function parseLimit(
  text: string,
  storedLimit: number,
  { sensor, unit }: BandInputContext,
): ParsedLimit {
  const kind = unit.decimalCount === 0 ? "whole" : "decimal";
  const parsed = parseNumberInput(text, kind);
  if (!parsed.isValid) return { problem: parsed.problem };

  const displayValue = round(parsed.value, unit.decimalCount);
  // The displayed limit is rounded, so converting it back would change the stored one.
  if (displayValue === convertToDisplay(storedLimit, unit)) {
    return { value: storedLimit };
  }
  const value = convertToStored(displayValue, unit);
  return isInRange(value, PHYSICAL_RANGES[sensor])
    ? { value }
    : { problem: "outOfRange" };
}
