import {
  MAX_DOSE_SEC,
  MIN_DOSE_SEC,
  PUMP_SENSORS,
  type Pump,
} from "@/domain/dosing/dose-event";
import { isInRange } from "@/domain/readings/sensor";
import {
  type AdviceContext,
  type DosedSensor,
  getBandPosition,
  getLiveValue,
  getSettledValue,
  isEcTooLow,
  PUMP_DIRECTIONS,
} from "./advice-context";
import { findMixing } from "./mixing";
import {
  estimateResponse,
  predictValue,
  type ResponseEstimate,
} from "./response-estimate";
import { findSafeguards, getDailyUsedSec } from "./safeguards";

/** Outside this range pH is corrected before EC. */
const NON_URGENT_PH_RANGE = { min: 5, max: 7 };
/** From the near limit. The rest of the band absorbs the non-linear pH response. */
const TARGET_BAND_FRACTION = 0.25;
const MAX_RUN_GROWTH_FACTOR = 2;
/**
 * A suggested run must not cross the band even at this multiple of the measured response.
 * Acid acts more strongly as pH falls below 6.5, where the phosphate buffer runs out.
 */
const RESPONSE_SAFETY_FACTORS: Record<Pump, number> = {
  phUp: 1,
  phDown: 2,
  nutrient: 1,
};

type Suggestion =
  | {
      kind: "dose";
      pump: Pump;
      runSec: number;
      /** In stored units. */
      expectedValue: number;
      responseCount: number;
    }
  | { kind: "testDose"; pump: Pump; runSec: number }
  /** The shortest run would cross the whole band. */
  | { kind: "dilute"; pump: Pump }
  | { kind: "addWater" }
  /** The reading that comes next is out of band, and not stable yet. */
  | { kind: "awaitStableReading" };

/** The one next step, or null when both readings are in band or a safeguard applies. */
export function suggestNextStep(context: AdviceContext): Suggestion | null {
  if (findMixing(context, "ph") || isEcTooLow(context)) return null;
  for (const sensor of getCorrectionOrder(context)) {
    const value = getLiveValue(context, sensor);
    if (value === null) continue;
    const position = getBandPosition(context, sensor, value);
    if (position === "inside") continue;
    if (getSettledValue(context, sensor) === null)
      return { kind: "awaitStableReading" };
    if (sensor === "ec" && position === "above") return { kind: "addWater" };
    const phPump = position === "above" ? "phDown" : "phUp";
    const pump = sensor === "ph" ? phPump : "nutrient";
    const suggestion = suggestDose(context, pump, value);
    if (suggestion) return suggestion;
  }
  return null;
}

function getCorrectionOrder(context: AdviceContext): DosedSensor[] {
  const ph = getLiveValue(context, "ph");
  const isUrgent = ph !== null && !isInRange(ph, NON_URGENT_PH_RANGE);
  return isUrgent ? ["ph", "ec"] : ["ec", "ph"];
}

function suggestDose(
  context: AdviceContext,
  pump: Pump,
  value: number,
): Suggestion | null {
  const safeguards = findSafeguards(context, { pump, runSec: MIN_DOSE_SEC });
  if (safeguards.some(({ kind }) => kind !== "overshoot")) return null;
  if (safeguards.length > 0) return { kind: "dilute", pump };
  const estimate = estimateResponse(context.history, pump);
  if (!estimate) return { kind: "testDose", pump, runSec: MIN_DOSE_SEC };

  const runSec = chooseRunSec(context, pump, estimate, value);
  return {
    kind: "dose",
    pump,
    runSec,
    expectedValue: predictValue(pump, estimate, value, runSec),
    responseCount: estimate.responseCount,
  };
}

function chooseRunSec(
  context: AdviceContext,
  pump: Pump,
  { changePerSec, longestRunSec }: ResponseEstimate,
  value: number,
): number {
  const { min, max } = context.bands[PUMP_SENSORS[pump]];
  const distanceToBand = PUMP_DIRECTIONS[pump] > 0 ? min - value : value - max;
  const bandWidth = max - min;
  const targetChange = distanceToBand + TARGET_BAND_FRACTION * bandWidth;
  const maxChangePerSec = RESPONSE_SAFETY_FACTORS[pump] * changePerSec;
  const maxRunSec = Math.min(
    Math.floor((distanceToBand + bandWidth) / maxChangePerSec),
    MAX_RUN_GROWTH_FACTOR * longestRunSec,
    MAX_DOSE_SEC,
    context.settings.dailyLimitSec[pump] - getDailyUsedSec(context, pump),
  );
  // A `changePerSec` of 0 gives Infinity, and so `maxRunSec`.
  const runSec = Math.min(Math.round(targetChange / changePerSec), maxRunSec);
  return Math.max(runSec, MIN_DOSE_SEC);
}
