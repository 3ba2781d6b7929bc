import ceil from "lodash/ceil";
import floor from "lodash/floor";
import round from "lodash/round";
import { isInRange, type ValueRange } from "@/domain/readings/sensor";
import type { Probe } from "./calibration-record";

/** A solution to measure, in pH or mS/cm. `reference` is the value on the grower's bottle. */
export type Solution = { nominal: number; reference: number };

export type CalibrationPlan = {
  probe: Probe;
  /** In the order of capture. */
  solutions: Solution[];
  isNewProbe: boolean;
};

const NOMINAL_VALUES: Record<Probe, number[]> = {
  ph: [7, 4, 10],
  ec: [1.413, 12.88],
};
export const REFERENCE_DECIMAL_COUNTS: Record<Probe, number> = { ph: 2, ec: 3 };
const MAX_PH_DEVIATION = 1;
const MAX_EC_DEVIATION_RATIO = 0.2;
const MICROSIEMENS_PER_MILLISIEMENS = 1000;

/** Every solution of `probe`. A plan with fewer points uses the first ones. */
export function listSolutions(probe: Probe): Solution[] {
  return NOMINAL_VALUES[probe].map((nominal) => ({
    nominal,
    reference: nominal,
  }));
}

export function replaceReference(
  solutions: Solution[],
  { nominal, reference }: Solution,
): Solution[] {
  return solutions.map((solution) =>
    solution.nominal === nominal ? { nominal, reference } : solution,
  );
}

export function getReferenceRange(probe: Probe, nominal: number): ValueRange {
  const deviation =
    probe === "ph" ? MAX_PH_DEVIATION : nominal * MAX_EC_DEVIATION_RATIO;
  const decimalCount = REFERENCE_DECIMAL_COUNTS[probe];
  // `round` removes floating-point error before the limits are rounded inwards.
  return {
    min: ceil(round(nominal - deviation, 6), decimalCount),
    max: floor(round(nominal + deviation, 6), decimalCount),
  };
}

/** Returns null when `typedValue` is out of range. EC may be typed in µS/cm, as many bottles print it. */
export function normalizeReference(
  probe: Probe,
  nominal: number,
  typedValue: number,
): number | null {
  const isMicrosiemens =
    probe === "ec" && typedValue >= MICROSIEMENS_PER_MILLISIEMENS;
  const reference = round(
    isMicrosiemens ? typedValue / MICROSIEMENS_PER_MILLISIEMENS : typedValue,
    REFERENCE_DECIMAL_COUNTS[probe],
  );
  return isInRange(reference, getReferenceRange(probe, nominal))
    ? reference
    : null;
}
