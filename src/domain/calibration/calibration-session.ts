import { createStore } from "zustand/vanilla";
import type { ModuleLink } from "@/domain/link/module-link";
import {
  parseCommitResult,
  parsePointMv,
} from "@/domain/protocol/calibration-ack";
import type { CommandFailure } from "@/domain/protocol/command";
import type { LiveReadings } from "@/domain/readings/live-readings";
import { replaceReference, type Solution } from "./calibration-plan";
import type { CalibrationRecord } from "./calibration-record";
import { findPointProblem, type PointProblem } from "./point-check";
import { SettlingMonitor } from "./settling-monitor";

export type SessionState = {
  phase:
    | "preparing"
    | "measuring"
    | "capturing"
    | "reviewing"
    | "committing"
    | "ended";
  solutions: Solution[];
  /** Until the session ends, its `status` is the one that a killed app must leave. */
  record: CalibrationRecord;
  /** The module refused the latest commit. */
  isCommitRejected: boolean;
};

type CaptureOutcome =
  | { status: "captured" }
  /** The reading is not stable, or the session is in another phase. */
  | { status: "ignored" }
  | { status: "refused"; problem: PointProblem }
  | CommandFailure;

type InterruptionStatus = "failed" | "cancelled";

type SessionOptions = {
  link: ModuleLink;
  liveReadings: LiveReadings;
  solutions: Solution[];
  record: CalibrationRecord;
  /** Never rejects. */
  saveRecord: (record: CalibrationRecord) => Promise<void>;
  onEnd: (record: CalibrationRecord) => void;
};

/** One calibration, from the ack of `cal_start` to its final status, on one connection. */
export class CalibrationSession {
  readonly store;
  readonly monitor: SettlingMonitor;
  private readonly removeStateListener;
  /** Set when the grower leaves, or the link drops, while a commit is in flight. */
  private interruptionStatus: InterruptionStatus | null = null;

  constructor(private readonly options: SessionOptions) {
    const { link, liveReadings, solutions, record } = options;
    this.store = createStore<SessionState>(() => ({
      phase: "preparing",
      solutions,
      record,
      isCommitRejected: false,
    }));
    this.monitor = new SettlingMonitor(record.probe, liveReadings);
    this.removeStateListener = link.onState(() =>
      this.interruptSession("failed"),
    );
  }

  private get state(): SessionState {
    return this.store.getState();
  }

  setReference(solution: Solution): void {
    const solutions = replaceReference(this.state.solutions, solution);
    this.store.setState({ solutions });
  }

  startMeasuring(): void {
    if (this.state.phase !== "preparing") return;
    this.monitor.startStep();
    this.store.setState({ phase: "measuring" });
  }

  repeatPoint(): void {
    if (this.state.phase !== "measuring") return;
    this.monitor.stopStep();
    this.store.setState({ phase: "preparing" });
  }

  /** `isBufferConfirmed` overrides a `wrongBuffer` problem. Nothing overrides `sameSolution`. */
  async capturePoint(isBufferConfirmed = false): Promise<CaptureOutcome> {
    const { phase, solutions, record } = this.state;
    const { sample } = this.monitor.store.getState();
    const solution = solutions[record.points.length];
    if (phase !== "measuring" || !sample?.isStable || !solution) {
      return { status: "ignored" };
    }
    const { reference } = solution;
    const tempC = sample.tempC ?? record.tempC;
    const problem = findPointProblem(
      { reference, mv: sample.mv },
      { ...record, tempC },
    );
    if (problem && !(problem.kind === "wrongBuffer" && isBufferConfirmed)) {
      return { status: "refused", problem };
    }

    this.store.setState({ phase: "capturing" });
    const outcome = await this.options.link.sendCommand({
      cmd: "cal_point",
      reference,
    });
    if (this.state.phase !== "capturing") return { status: "ignored" };
    if (outcome.status !== "acknowledged") {
      this.store.setState({ phase: "measuring" });
      return outcome;
    }
    const mv = parsePointMv(outcome.ack) ?? sample.mv;
    const points = [...record.points, { reference, mv }];
    this.monitor.stopStep();
    void this.advancePhase(
      points.length < solutions.length ? "preparing" : "reviewing",
      { points, tempC },
    );
    return { status: "captured" };
  }

  async commitCalibration(): Promise<void> {
    if (this.state.phase !== "reviewing") return;
    await this.advancePhase("committing", { status: "unconfirmed" });
    if (this.interruptionStatus) {
      this.endSession({ status: this.interruptionStatus });
      return;
    }
    const outcome = await this.options.link.sendCommand({ cmd: "cal_commit" });
    this.store.setState({ isCommitRejected: outcome.status === "rejected" });

    if (outcome.status === "acknowledged") {
      this.endSession({ status: "ok", ...parseCommitResult(outcome.ack) });
    } else if (outcome.status === "timeout") {
      this.endSession({ status: "unconfirmed" });
    } else if (outcome.status === "rejected" && !this.interruptionStatus) {
      await this.advancePhase("reviewing", { status: "failed" });
    } else {
      this.endSession({ status: "failed" });
    }
  }

  cancelCalibration(): void {
    this.interruptSession(this.state.isCommitRejected ? "failed" : "cancelled");
  }

  /** Ends the session without a final status. */
  dispose(): void {
    this.stopListening();
    this.store.setState({ phase: "ended" });
  }

  /** A commit in flight cannot be withdrawn, so its outcome decides the status. */
  private interruptSession(status: InterruptionStatus): void {
    if (this.state.phase === "committing") this.interruptionStatus = status;
    else this.endSession({ status });
  }

  private endSession(changes: Partial<CalibrationRecord>): void {
    if (this.state.phase === "ended") return;
    this.stopListening();
    void this.advancePhase("ended", changes);
    this.options.onEnd(this.state.record);
  }

  private advancePhase(
    phase: SessionState["phase"],
    changes: Partial<CalibrationRecord>,
  ): Promise<void> {
    const completedAt = Date.now();
    const record = { ...this.state.record, ...changes, completedAt };
    this.store.setState({ phase, record });
    return this.options.saveRecord(record);
  }

  private stopListening(): void {
    this.removeStateListener();
    this.monitor.stopStep();
  }
}
