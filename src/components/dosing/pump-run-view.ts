import { MS_PER_SECOND } from "@/domain/common/time";
import { type ActiveDose, getRemainingMs } from "@/domain/dosing/active-dose";
import type { Pump } from "@/domain/dosing/dose-event";

export type PumpRunView = {
  pump: Pump;
  phase: ActiveDose["phase"] | "stopping";
  requestedSec: number;
  /** Shown in the `running` phase only. */
  remainingSec: number;
  /** From 0 to 1. */
  progress: number;
};

/** `nowMs` is `performance.now()`. */
export function createPumpRunView(
  active: ActiveDose,
  isStopping: boolean,
  nowMs: number,
): PumpRunView {
  const { pump, requestedSec } = active.dose;
  const remainingSec = getRemainingMs(active, nowMs) / MS_PER_SECOND;
  return {
    pump,
    phase: isStopping ? "stopping" : active.phase,
    requestedSec,
    remainingSec: Math.ceil(remainingSec),
    progress: 1 - remainingSec / requestedSec,
  };
}
