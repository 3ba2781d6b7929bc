import { BoundedHistory } from "../bounded-history";
import type { FakeReservoir, PumpName } from "./fake-reservoir";
import {
  type CommandReply,
  createRefusal,
  type ReceivedCommand,
} from "./firmware-messages";

/** `ignoresStop` also ignores the timer, and still acknowledges `stop`. */
export type PumpFault = "none" | "ignoresTimer" | "ignoresStop";

export type PumpRun = {
  /** The `id` of the `dose` command. */
  id: string;
  pump: PumpName;
  requestedSec: number;
  /** Null while the pump runs. */
  actualSec: number | null;
};

type ActiveRun = {
  run: PumpRun;
  startedAtMs: number;
  timer: ReturnType<typeof setTimeout>;
};

function isPumpName(value: unknown): value is PumpName {
  return value === "phUp" || value === "phDown" || value === "nutrient";
}

/** Three pumps, of which one runs at a time. */
export class FakePumps {
  private fault: PumpFault = "none";
  private active: ActiveRun | null = null;
  private foreignDoseCount = 0;
  private readonly runs: BoundedHistory<PumpRun>;
  private readonly reservoir: FakeReservoir;

  constructor(reservoir: FakeReservoir, historyLimit: number) {
    this.reservoir = reservoir;
    this.runs = new BoundedHistory(historyLimit);
  }

  get isRunning(): boolean {
    return this.active !== null;
  }

  getFault(): PumpFault {
    return this.fault;
  }

  /** Clearing the fault ends a run that is past its time. */
  setFault(fault: PumpFault): void {
    this.fault = fault;
    if (fault === "none" && this.getStatus()?.remainingSec === 0) this.endRun();
  }

  /** Starts a dose that this phone did not command. */
  startForeignDose(pump: PumpName, durationSec: number): void {
    this.endRun();
    this.foreignDoseCount += 1;
    this.startRun(`foreign${this.foreignDoseCount}`, pump, durationSec);
  }

  getRuns(): PumpRun[] {
    return this.runs.getEntries().map((run) => ({ ...run }));
  }

  /** The `pump` field of the `info` ack. */
  getStatus(): { id: string; name: PumpName; remainingSec: number } | null {
    if (!this.active) return null;
    const { run, startedAtMs } = this.active;
    const elapsedSec = (performance.now() - startedAtMs) / 1000;
    const remainingSec = Math.max(0, Math.ceil(run.requestedSec - elapsedSec));
    return { id: run.id, name: run.pump, remainingSec };
  }

  executeDose({ id, pump, sec }: ReceivedCommand): CommandReply {
    if (!isPumpName(pump)) return createRefusal("bad_pump");
    if (
      typeof sec !== "number" ||
      !Number.isInteger(sec) ||
      sec < 1 ||
      sec > 60
    ) {
      return createRefusal("bad_sec");
    }
    if (this.active) return createRefusal("busy");
    this.startRun(id, pump, sec);
    return { ok: true };
  }

  executeStop(): CommandReply {
    if (this.fault !== "ignoresStop") this.endRun();
    return { ok: true };
  }

  /** Stops the pump whatever its fault, as a loss of power does. */
  endRun(): void {
    if (!this.active) return;
    const { run, startedAtMs, timer } = this.active;
    this.active = null;
    clearTimeout(timer);
    run.actualSec = Math.round(performance.now() - startedAtMs) / 1000;
    this.reservoir.addDose(run.pump, run.actualSec);
  }

  private startRun(id: string, pump: PumpName, requestedSec: number): void {
    const run: PumpRun = { id, pump, requestedSec, actualSec: null };
    const timer = setTimeout(() => {
      if (this.fault === "none") this.endRun();
    }, requestedSec * 1000);
    this.runs.addEntry(run);
    this.active = { run, startedAtMs: performance.now(), timer };
  }
}
