import round from "lodash/round";
import sumBy from "lodash/sumBy";
import { MS_PER_DAY } from "@/domain/common/time";
import {
  getCountedSec,
  PUMP_SENSORS,
  type Pump,
} from "@/domain/dosing/dose-event";
import {
  type AdviceContext,
  getBandPosition,
  getLiveValue,
  isEcTooLow,
  PUMP_DIRECTIONS,
} from "./advice-context";
import { sumDoses } from "./dose-history";
import { findMixing, getMixingSeries, type Mixing } from "./mixing";
import {
  estimateResponse,
  getPumpResponses,
  getResponseChange,
  predictValue,
} from "./response-estimate";

const NO_EFFECT_MIN_RUN_SEC = 30;
const NO_EFFECT_MAX_CHANGE = 0.05;
/** Removes floating-point error, so that 6.55 − 6.50 counts as 0.05. */
const CHANGE_DECIMAL_COUNT = 6;

export type PlannedDose = { pump: Pump; runSec: number };

/** A reason to ask before a dose. Values are in stored units. */
export type Safeguard =
  | ({ kind: "mixing" } & Mixing)
  | { kind: "wrongDirection"; value: number }
  | { kind: "noReading"; cause: "stale" | "probeError" | "outOfReservoir" }
  | { kind: "lowEc" }
  | { kind: "dailyLimit"; usedSec: number; limitSec: number }
  | { kind: "noEffect"; runSec: number }
  | { kind: "overshoot"; expectedValue: number };

type Check = (context: AdviceContext, dose: PlannedDose) => Safeguard | null;

/** Every reason to confirm `dose`; empty for an ordinary one. */
export function findSafeguards(
  context: AdviceContext,
  dose: PlannedDose,
): Safeguard[] {
  const checks: Check[] = [
    checkMixing,
    checkDirection,
    checkReading,
    checkLowEc,
    checkDailyLimit,
    checkEffect,
    checkOvershoot,
  ];
  return checks.flatMap((check) => check(context, dose) ?? []);
}

/** The run time of `pump` in the last 24 hours. */
export function getDailyUsedSec(context: AdviceContext, pump: Pump): number {
  return sumDoses(context.history, pump, context.nowMs - MS_PER_DAY).runSec;
}

/** Whether `value` is outside the band on the side that `pump` pushes towards. */
function isBeyondBand(
  context: AdviceContext,
  pump: Pump,
  value: number,
): boolean {
  const farSide = PUMP_DIRECTIONS[pump] > 0 ? "above" : "below";
  return getBandPosition(context, PUMP_SENSORS[pump], value) === farSide;
}

/** Whether this run continues confirmed nutrient runs, with EC still below the band. */
function isConfirmedRepeat(context: AdviceContext, pump: Pump): boolean {
  const ecMsCm = getLiveValue(context, "ec");
  return (
    pump === "nutrient" &&
    ecMsCm !== null &&
    getBandPosition(context, "ec", ecMsCm) === "below" &&
    getMixingSeries(context, pump).some(
      ({ id }) => id === context.nutrientConfirmation?.doseId,
    )
  );
}

const checkMixing: Check = (context, { pump }) => {
  const mixing = findMixing(context, PUMP_SENSORS[pump]);
  if (!mixing || (mixing.dose && isConfirmedRepeat(context, pump))) return null;
  return { kind: "mixing", ...mixing };
};

const checkDirection: Check = (context, { pump }) => {
  const value = getLiveValue(context, PUMP_SENSORS[pump]);
  return value !== null && isBeyondBand(context, pump, value)
    ? { kind: "wrongDirection", value }
    : null;
};

const checkReading: Check = (context, { pump }) => {
  const sensor = PUMP_SENSORS[pump];
  if (getLiveValue(context, sensor) !== null) return null;
  if (context.excludedSensors[sensor]) {
    return { kind: "noReading", cause: "outOfReservoir" };
  }
  return { kind: "noReading", cause: context.reading ? "probeError" : "stale" };
};

const checkLowEc: Check = (context, { pump }) => {
  // Unplugged probes also give a low EC, but together with a temperature error.
  const isConfirmedFreshFill =
    context.nutrientConfirmation?.coversLowEc &&
    getLiveValue(context, "temp") !== null &&
    isConfirmedRepeat(context, pump);
  return isEcTooLow(context) && !isConfirmedFreshFill
    ? { kind: "lowEc" }
    : null;
};

const checkDailyLimit: Check = (context, { pump, runSec }) => {
  const usedSec = getDailyUsedSec(context, pump);
  const limitSec = context.settings.dailyLimitSec[pump];
  return usedSec + runSec > limitSec
    ? { kind: "dailyLimit", usedSec, limitSec }
    : null;
};

const checkEffect: Check = ({ history }, { pump }) => {
  let runSec = 0;
  let change = 0;
  for (const response of getPumpResponses(history, pump)) {
    runSec += response.runSec;
    change += getResponseChange(response);
    if (runSec >= NO_EFFECT_MIN_RUN_SEC) {
      return round(change, CHANGE_DECIMAL_COUNT) < NO_EFFECT_MAX_CHANGE
        ? { kind: "noEffect", runSec }
        : null;
    }
  }
  return null;
};

const checkOvershoot: Check = (context, { pump, runSec }) => {
  const value = getLiveValue(context, PUMP_SENSORS[pump]);
  const estimate = estimateResponse(context.history, pump);
  if (value === null || !estimate || isBeyondBand(context, pump, value)) {
    return null;
  }
  // The live value does not show runs that are still mixing, so they are predicted too.
  const series = getMixingSeries(context, pump);
  const valueAfterMixing = predictValue(
    pump,
    estimate,
    series[0]?.valueBefore ?? value,
    sumBy(series, getCountedSec),
  );
  const pickFurther = PUMP_DIRECTIONS[pump] > 0 ? Math.max : Math.min;
  const startValue = pickFurther(value, valueAfterMixing);
  const expectedValue = predictValue(pump, estimate, startValue, runSec);
  return isBeyondBand(context, pump, expectedValue)
    ? { kind: "overshoot", expectedValue }
    : null;
};
