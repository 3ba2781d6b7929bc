import sumBy from "lodash/sumBy";
import { MS_PER_HOUR } from "@/domain/common/time";
import { PUMP_SENSORS, type Pump } from "@/domain/dosing/dose-event";
import {
  type AdviceContext,
  getSettledValue,
  type HistoryContext,
} from "./advice-context";
import type { MeasuredResponse } from "./dose-history";
import {
  findMixing,
  getDoseEndMs,
  getLatestSeries,
  getMixingDurationMs,
} from "./mixing";

/** From the end of the dose. After this, drift is mistaken for the dose's effect. */
const MEASUREMENT_WINDOW_MS = MS_PER_HOUR;

/** Times are epoch milliseconds. */
type PendingMeasurement = Omit<MeasuredResponse, "valueAfter"> & {
  /** The last run of the series, whose entry stores the result. */
  doseId: string;
  startedAt: number;
  mixedAt: number;
  expiresAt: number;
};

export type Measurement = PendingMeasurement & {
  valueAfter: number;
  measuredAt: number;
};

/** The `valueBefore` of a dose that starts now. */
export function getValueBefore(
  context: AdviceContext,
  pump: Pump,
): number | null {
  const sensor = PUMP_SENSORS[pump];
  return findMixing(context, sensor) ? null : getSettledValue(context, sensor);
}

/** Only the latest series can be measured, since any later dose disturbs an earlier one. */
export function findPendingMeasurement(
  context: HistoryContext,
): PendingMeasurement | null {
  const { history, nowMs } = context;
  const last = history.doses.at(-1);
  if (!last || last.valueAfter !== null) return null;
  const expiresAt = getDoseEndMs(last) + MEASUREMENT_WINDOW_MS;
  if (nowMs > expiresAt) return null;

  const mixingDurationMs = getMixingDurationMs(context);
  const series = getLatestSeries(history.doses, mixingDurationMs);
  const { valueBefore, startedAt } = series[0] ?? last;
  const isRunTimeKnown = series.every(
    ({ kind, result }) => kind === "reservoir" && result !== "failed",
  );
  const isDisturbed = history.disturbances.some(
    ({ occurredAt }) => occurredAt >= startedAt,
  );
  if (valueBefore === null || !isRunTimeKnown || isDisturbed) return null;
  return {
    doseId: last.id,
    pump: last.pump,
    runSec: sumBy(series, "actualSec"),
    valueBefore,
    startedAt,
    mixedAt: getDoseEndMs(last) + mixingDurationMs,
    expiresAt,
  };
}

/** Completes the pending measurement with the live reading, once that is mixed and settled. */
export function measureResponse(context: AdviceContext): Measurement | null {
  const pending = findPendingMeasurement(context);
  if (!pending || context.nowMs < pending.mixedAt) return null;
  const valueAfter = getSettledValue(context, PUMP_SENSORS[pending.pump]);
  return valueAfter === null
    ? null
    : { ...pending, valueAfter, measuredAt: context.nowMs };
}
