import type { DoseEvent } from "@/domain/dosing/dose-event";
import type { ValueRange } from "@/domain/readings/sensor";

export const SECONDS_PER_MINUTE = 60;
export const PRIMING_RUN_SEC = 10;
export const DEFAULT_FLOW_RUN_SEC = 30;
/** `actualSec` is whole seconds, which is too coarse for a shorter run. */
export const MIN_FLOW_RUN_SEC = 5;

/** Well beyond the 0.5–120 mL/min of peristaltic pumps, so that only a typing error is refused. */
const FLOW_ML_PER_MINUTE_RANGE: ValueRange = { min: 0.12, max: 600 };

export function isUsableFlowRun({ result, actualSec }: DoseEvent): boolean {
  return result !== "failed" && actualSec >= MIN_FLOW_RUN_SEC;
}

/** The plausible millilitres of a run of `runSec`. */
export function getVolumeRange(runSec: number): ValueRange {
  const { min, max } = FLOW_ML_PER_MINUTE_RANGE;
  return {
    min: (min * runSec) / SECONDS_PER_MINUTE,
    max: (max * runSec) / SECONDS_PER_MINUTE,
  };
}
