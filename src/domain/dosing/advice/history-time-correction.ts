import type { DoseHistory } from "./dose-history";

/** Moves every time by `jumpMs`, so that each entry keeps its age across a jump of the clock. */
export function shiftTimes(history: DoseHistory, jumpMs: number): DoseHistory {
  return {
    ...history,
    doses: history.doses.map((dose) => ({
      ...dose,
      startedAt: dose.startedAt + jumpMs,
    })),
    disturbances: history.disturbances.map((disturbance) => ({
      ...disturbance,
      occurredAt: disturbance.occurredAt + jumpMs,
    })),
  };
}

/** Treats a future time as `nowMs`. Such a dose's true age is unknown, so it is not measured. */
export function clampTimes(history: DoseHistory, nowMs: number): DoseHistory {
  return {
    ...history,
    doses: history.doses.map((dose) =>
      dose.startedAt > nowMs
        ? { ...dose, startedAt: nowMs, valueBefore: null }
        : dose,
    ),
    disturbances: history.disturbances.map((disturbance) => ({
      ...disturbance,
      occurredAt: Math.min(disturbance.occurredAt, nowMs),
    })),
  };
}

/** 0 for an empty history. */
export function getLatestTime({ doses, disturbances }: DoseHistory): number {
  return Math.max(
    0,
    ...doses.map(({ startedAt }) => startedAt),
    ...disturbances.map(({ occurredAt }) => occurredAt),
  );
}
