import { createStore } from "zustand/vanilla";
import type { RemoveListener } from "@/domain/common/emitter";
import type { TimerHandle } from "@/domain/common/time";
import type { InfoReply, ModuleLink } from "@/domain/link/module-link";
import type { Command, CommandOutcome } from "@/domain/protocol/command";
import type { CommandAck } from "@/domain/protocol/command-ack";
import type { PumpReport } from "@/domain/protocol/module-info";
import {
  type ActiveDose,
  correctCountdown,
  type DoseTiming,
  getEndedProgress,
  getReportedTiming,
  getUnfinishedProgress,
  isOverrun,
  shouldPumpBeOff,
} from "./active-dose";
import { createExternalDose } from "./create-dose";
import type { DoseEvent, DoseProgress, Pump } from "./dose-event";
import type { DoseRecorder } from "./dose-recorder";

const POLL_INTERVAL_MS = 1000;
const MAX_END_POLL_TIMEOUT_COUNT = 3;

export type PumpAlert = {
  pump: Pump;
  /** The module has since confirmed that no pump runs, so doses are no longer blocked. */
  isPumpOff: boolean;
};

export function isBlockingAlert(alert: PumpAlert | null): boolean {
  return alert?.isPumpOff === false;
}

export type DosingState = {
  activeDose: ActiveDose | null;
  isStopping: boolean;
  /** The pump ran past its end or did not confirm Stop. Stays until dismissed. */
  alert: PumpAlert | null;
};

export type PumpTrackerOptions = {
  moduleId: string;
  link: ModuleLink;
  recorder: DoseRecorder;
  createId: () => string;
};

/** Follows a dose to its end from what the module reports, and raises the alert if it does not end. */
export class PumpTracker {
  readonly store = createStore<DosingState>(() => ({
    activeDose: null,
    isStopping: false,
    alert: null,
  }));
  private readonly link: ModuleLink;
  private readonly recorder: DoseRecorder;
  private readonly removeListeners: RemoveListener[];
  /** An `info` requested before this sequence number says nothing about the pump. */
  private commandSequence = 0;
  private endPollTimeoutCount = 0;
  /** True from a pump command until `info` shows how it ended, even after its dose is marked failed. */
  private isInfoNeeded = false;
  private canResendStop = false;
  private pollTimer: TimerHandle | undefined;
  private isDisposed = false;

  constructor(private readonly options: PumpTrackerOptions) {
    this.link = options.link;
    this.recorder = options.recorder;
    this.removeListeners = [
      this.link.onInfo((reply) => this.applyInfo(reply)),
      this.link.onAck((ack) => this.applyLateAck(ack)),
      this.link.onState(() => this.handleLinkChange()),
    ];
  }

  get activeDose(): ActiveDose | null {
    return this.store.getState().activeDose;
  }

  get isAlertBlocking(): boolean {
    return isBlockingAlert(this.store.getState().alert);
  }

  get mayBeRunning(): boolean {
    return this.activeDose !== null || this.isAlertBlocking;
  }

  /** Sends `dose` or `stop`, and outdates every earlier `info` request. */
  sendPumpCommand(command: Command, id?: string): Promise<CommandOutcome> {
    this.commandSequence = this.link.nextSequence;
    this.isInfoNeeded = true;
    return this.link.sendCommand(command, id);
  }

  dispose(): void {
    this.isDisposed = true;
    for (const removeListener of this.removeListeners) removeListener();
    clearTimeout(this.pollTimer);
  }

  applyInfo({ info, sequence, requestedAtMs }: InfoReply): void {
    const isCommandPending =
      this.activeDose?.phase === "starting" || this.store.getState().isStopping;
    if (isCommandPending || sequence < this.commandSequence) return;
    const active = this.activeDose;
    const nowMs = performance.now();
    this.endPollTimeoutCount = 0;
    if (active?.phase === "running") {
      if (info.pump?.id === active.dose.commandId) {
        if (isOverrun(active, requestedAtMs)) this.raiseAlert(active.dose);
        else this.applyReportedTiming(active.dose, info.pump, requestedAtMs);
        return;
      }
      this.finishDose(active, getEndedProgress(active, nowMs, Date.now()));
    }
    this.isInfoNeeded = false;
    if (info.pump) this.adoptReportedDose(info.pump, requestedAtMs);
    else this.confirmPumpOff();
    this.schedulePoll();
  }

  private adoptReportedDose(report: PumpReport, requestedAtMs: number): void {
    let dose = this.recorder.findDose(report.id);
    if (!dose) {
      const { createId, moduleId } = this.options;
      dose = createExternalDose(createId(), moduleId, report);
      void this.recorder.storeDose(dose);
      this.recorder.publishDose(dose);
    }
    if (!shouldPumpBeOff(dose, report, Date.now())) {
      this.applyReportedTiming(dose, report, requestedAtMs);
    } else if (!this.isAlertBlocking) {
      this.raiseAlert(dose);
    } else if (this.canResendStop) {
      this.canResendStop = false;
      void this.sendPumpCommand({ cmd: "stop" });
    }
  }

  private applyReportedTiming(
    dose: DoseEvent,
    report: PumpReport,
    requestedAtMs: number,
  ): void {
    const active = this.activeDose;
    const reported = getReportedTiming(
      dose,
      report,
      requestedAtMs,
      performance.now(),
    );
    const isTracked = active?.dose.id === dose.id;
    this.trackRunningDose(
      dose,
      isTracked ? correctCountdown(active, reported) : reported,
    );
  }

  private applyLateAck(ack: CommandAck): void {
    const active = this.activeDose;
    if (!ack.ok || !active || ack.id !== active.dose.commandId) return;
    if (active.phase === "unconfirmed") {
      this.trackRunningDose(active.dose, active);
    }
  }

  handleLinkChange(): void {
    const active = this.activeDose;
    // A `stop` from before this connection may never have arrived.
    if (this.link.isConnected) this.canResendStop = true;
    if (this.link.isConnected || active?.phase !== "running") return;
    const progress = getUnfinishedProgress(active, performance.now());
    const dose = this.recorder.updateProgress(active.dose, progress);
    this.setActiveDose({ ...active, dose, phase: "unconfirmed" });
  }

  trackRunningDose(dose: DoseEvent, timing: DoseTiming): void {
    const active: ActiveDose = { ...timing, dose, phase: "running" };
    this.isInfoNeeded = true;
    const progress = getUnfinishedProgress(active, performance.now());
    const isStored =
      progress.failure === dose.failure &&
      progress.actualSec === dose.actualSec;
    if (!isStored) active.dose = this.recorder.updateProgress(dose, progress);
    this.setActiveDose(active);
  }

  finishDose(active: ActiveDose, progress: DoseProgress): void {
    this.recorder.updateProgress(active.dose, progress);
    this.setActiveDose(null);
  }

  private confirmPumpOff(): void {
    const { alert } = this.store.getState();
    if (alert && isBlockingAlert(alert)) {
      this.store.setState({ alert: { ...alert, isPumpOff: true } });
    }
    this.setActiveDose(null);
  }

  /** Sends `stop`. Unless that is the resend already, one more follows if `info` still shows the pump. */
  raiseAlert(dose: DoseEvent, isStopResend = false): void {
    this.canResendStop = !isStopResend;
    void this.sendPumpCommand({ cmd: "stop" });
    this.recorder.updateProgress(dose, {
      result: "failed",
      failure: "stopNotConfirmed",
      actualSec: dose.actualSec,
    });
    this.store.setState({ alert: { pump: dose.pump, isPumpOff: false } });
    this.setActiveDose(null);
  }

  setActiveDose(activeDose: ActiveDose | null): void {
    if (activeDose?.dose.id !== this.activeDose?.dose.id) {
      this.endPollTimeoutCount = 0;
    }
    if (activeDose !== this.activeDose) this.store.setState({ activeDose });
    this.schedulePoll();
  }

  /** Polls fall on whole seconds before and after the dose's end. */
  private schedulePoll(): void {
    clearTimeout(this.pollTimer);
    const isPollNeeded =
      this.mayBeRunning || (this.isInfoNeeded && this.link.isConnected);
    if (this.isDisposed || !isPollNeeded) return;
    const nowMs = performance.now();
    const untilEndMs = (this.activeDose?.endsAtMs ?? nowMs) - nowMs;
    const offsetMs = Math.ceil(untilEndMs) % POLL_INTERVAL_MS;
    const delayMs = offsetMs > 0 ? offsetMs : offsetMs + POLL_INTERVAL_MS;
    this.pollTimer = setTimeout(() => this.pollPump(), delayMs);
  }

  private pollPump(): void {
    this.schedulePoll();
    const active = this.activeDose;
    if (active?.phase === "starting" || this.store.getState().isStopping)
      return;
    const hasEnded = active !== null && performance.now() >= active.endsAtMs;
    if (active?.phase === "running") {
      this.trackRunningDose(active.dose, active);
      if (hasEnded) void this.confirmEnd(active.dose.id);
    } else if (hasEnded) {
      this.setActiveDose(null);
    } else {
      void this.link.refreshInfo();
    }
  }

  private async confirmEnd(doseId: string): Promise<void> {
    const info = await this.link.refreshInfo();
    if (info || this.activeDose?.dose.id !== doseId) return;
    this.endPollTimeoutCount += 1;
    if (this.endPollTimeoutCount >= MAX_END_POLL_TIMEOUT_COUNT) {
      this.setActiveDose(null);
    }
  }
}
