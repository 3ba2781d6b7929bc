import clamp from "lodash/clamp";
import { MS_PER_SECOND } from "@/domain/common/time";
import type { PumpReport } from "@/domain/protocol/module-info";
import type { DoseEvent, DoseProgress } from "./dose-event";

/** `remainingSec` is whole seconds and arrives with some latency. */
const COUNTDOWN_TOLERANCE_MS = 1500;
/** A dose that vanishes earlier than this before its end was cut short, by a reboot for example. */
const EARLY_END_TOLERANCE_MS = 500;
const OVERRUN_AFTER_MS = 3000;

export type ActiveDose = {
  dose: DoseEvent;
  phase: /** The command has no outcome yet. */
    | "starting"
    /** The module confirmed the run. Only this phase has a countdown. */
    | "running"
    /** The pump may be running: the command timed out, or the link dropped. */
    | "unconfirmed";
  /** The earliest `performance.now()` at which the pump can have started. */
  startedAtMs: number;
  /** The `performance.now()` by which the pump should be off. */
  endsAtMs: number;
};

export type DoseTiming = Pick<ActiveDose, "startedAtMs" | "endsAtMs">;

export function getRemainingMs(active: ActiveDose, nowMs: number): number {
  const requestedMs = active.dose.requestedSec * MS_PER_SECOND;
  return clamp(active.endsAtMs - nowMs, 0, requestedMs);
}

function getElapsedSec(active: ActiveDose, nowMs: number): number {
  const remainingSec = getRemainingMs(active, nowMs) / MS_PER_SECOND;
  return active.dose.requestedSec - remainingSec;
}

/** The stored state of a running dose, which stays correct if the app is killed. */
export function getUnfinishedProgress(
  active: ActiveDose,
  nowMs: number,
): DoseProgress {
  return {
    result: "failed",
    failure: "endNotConfirmed",
    actualSec: Math.floor(getElapsedSec(active, nowMs)),
  };
}

/** Takes the longer time of both clocks, so that neither a slow ack nor sleep understates the dose. */
export function getStoppedProgress(
  active: ActiveDose,
  nowMs: number,
  wallClockMs: number,
): DoseProgress {
  const elapsedMs = Math.max(
    nowMs - active.startedAtMs,
    wallClockMs - active.dose.startedAt,
  );
  const elapsedSec = Math.round(elapsedMs / MS_PER_SECOND);
  const actualSec = clamp(elapsedSec, 1, active.dose.requestedSec);
  return { result: "stopped", failure: null, actualSec };
}

/**
 * The result of a running dose that `info` no longer shows. The wall clock also counts,
 * because `performance.now()` stops while the phone sleeps.
 */
export function getEndedProgress(
  active: ActiveDose,
  nowMs: number,
  wallClockMs: number,
): DoseProgress {
  const { requestedSec, startedAt } = active.dose;
  const remainingMs = Math.min(
    getRemainingMs(active, nowMs),
    startedAt + requestedSec * MS_PER_SECOND - wallClockMs,
  );
  return remainingMs <= EARLY_END_TOLERANCE_MS
    ? { result: "done", failure: null, actualSec: requestedSec }
    : getUnfinishedProgress(active, nowMs);
}

/** The module wrote `report` between `requestedAtMs` and `nowMs`, and may have rounded it up. */
export function getReportedTiming(
  dose: DoseEvent,
  report: PumpReport,
  requestedAtMs: number,
  nowMs: number,
): DoseTiming {
  const remainingSec = clamp(report.remainingSec, 0, dose.requestedSec);
  const maxElapsedSec = dose.requestedSec - remainingSec + 1;
  return {
    startedAtMs: requestedAtMs - maxElapsedSec * MS_PER_SECOND,
    endsAtMs: nowMs + remainingSec * MS_PER_SECOND,
  };
}

/** Shortens a countdown that fell behind while the phone slept. It never grows, so an overrun is detected. */
export function correctCountdown(
  active: ActiveDose,
  reported: DoseTiming,
): ActiveDose {
  return active.endsAtMs - reported.endsAtMs > COUNTDOWN_TOLERANCE_MS
    ? { ...active, ...reported }
    : active;
}

export function isOverrun(active: ActiveDose, requestedAtMs: number): boolean {
  return requestedAtMs - active.endsAtMs >= OVERRUN_AFTER_MS;
}

/** For a dose that `info` shows and that has no countdown, so only the wall clock can time it. */
export function shouldPumpBeOff(
  dose: DoseEvent,
  report: PumpReport,
  wallClockMs: number,
): boolean {
  if (dose.result !== "failed" || dose.failure === "stopNotConfirmed")
    return true;
  const endedAt = dose.startedAt + dose.requestedSec * MS_PER_SECOND;
  return report.remainingSec <= 0 && wallClockMs - endedAt >= OVERRUN_AFTER_MS;
}
