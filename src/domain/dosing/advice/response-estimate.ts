import clamp from "lodash/clamp";
import sumBy from "lodash/sumBy";
import { PUMP_SENSORS, type Pump } from "@/domain/dosing/dose-event";
import { PHYSICAL_RANGES } from "@/domain/readings/sensor";
import { PUMP_DIRECTIONS } from "./advice-context";
import type { DoseHistory, MeasuredResponse } from "./dose-history";

const MAX_BASIS_COUNT = 5;
/** A smaller change of one dose is mostly probe noise. */
const MIN_RELIABLE_CHANGE = 0.1;

export type ResponseEstimate = {
  /** In the pump's direction, and never negative. */
  changePerSec: number;
  responseCount: number;
  longestRunSec: number;
};

/** Latest first. */
export function getPumpResponses(
  { responses }: DoseHistory,
  pump: Pump,
): MeasuredResponse[] {
  return responses.filter((response) => response.pump === pump);
}

/** Positive when the reading moved in the pump's direction. */
export function getResponseChange(response: MeasuredResponse): number {
  const change = response.valueAfter - response.valueBefore;
  return change * PUMP_DIRECTIONS[response.pump];
}

/**
 * The mean response of the latest doses, or the latest dose's own if that is stronger:
 * the response grows as the buffer is used up, and underestimating it causes an overshoot.
 */
export function estimateResponse(
  history: DoseHistory,
  pump: Pump,
): ResponseEstimate | null {
  const basis = getPumpResponses(history, pump).slice(0, MAX_BASIS_COUNT);
  const [latest] = basis;
  if (!latest) return null;
  const meanPerSec = sumBy(basis, getResponseChange) / sumBy(basis, "runSec");
  const latestChange = getResponseChange(latest);
  const latestPerSec =
    latestChange >= MIN_RELIABLE_CHANGE ? latestChange / latest.runSec : 0;
  return {
    changePerSec: Math.max(meanPerSec, latestPerSec),
    responseCount: basis.length,
    longestRunSec: Math.max(...basis.map(({ runSec }) => runSec)),
  };
}

export function predictValue(
  pump: Pump,
  { changePerSec }: ResponseEstimate,
  value: number,
  runSec: number,
): number {
  const { min, max } = PHYSICAL_RANGES[PUMP_SENSORS[pump]];
  return clamp(value + PUMP_DIRECTIONS[pump] * changePerSec * runSec, min, max);
}
