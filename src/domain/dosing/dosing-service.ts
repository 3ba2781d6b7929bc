import { createStore } from "zustand/vanilla";
import type { RemoveListener } from "@/domain/common/emitter";
import { ignoreReportedFailure } from "@/domain/common/storage-failure";
import {
  applyTimeout,
  MS_PER_SECOND,
  type TimerHandle,
} from "@/domain/common/time";
import type { InfoReply, ModuleLink } from "@/domain/link/module-link";
import type {
  BlockReason,
  ModuleAvailability,
} from "@/domain/modules/module-availability";
import type { CommandOutcome } from "@/domain/protocol/command";
import type { CommandAck } from "@/domain/protocol/command-ack";
import type { PumpReport } from "@/domain/protocol/module-info";
import {
  type ActiveDose,
  correctCountdown,
  type DoseTiming,
  getEndedProgress,
  getReportedTiming,
  getStoppedProgress,
  getUnfinishedProgress,
  isOverrun,
} from "./active-dose";
import {
  createExternalDose,
  createRequestedDose,
  type DoseRequest,
} from "./create-dose";
import type { DoseEvent, DoseProgress, Pump } from "./dose-event";
import type { DoseRecorder } from "./dose-recorder";

const STORE_TIMEOUT_MS = 3000;
const POLL_INTERVAL_MS = 1000;
const MAX_END_POLL_TIMEOUT_COUNT = 3;

export type PumpAlert = {
  pump: Pump;
  /** The module has since confirmed that no pump runs, so doses are no longer blocked. */
  isPumpOff: boolean;
};

export type DosingState = {
  activeDose: ActiveDose | null;
  isStopping: boolean;
  /** The pump ran past its end or did not confirm Stop. Stays until dismissed. */
  alert: PumpAlert | null;
};

export type DoseOutcome =
  | CommandOutcome
  | { status: "blocked"; reason: BlockReason }
  /** The attempt could not be stored, so nothing was sent. */
  | { status: "notStored" }
  /** Stop was tapped before the command was sent. */
  | { status: "cancelled" };

type DosingOptions = {
  moduleId: string;
  link: ModuleLink;
  availability: ModuleAvailability;
  recorder: DoseRecorder;
  createId: () => string;
};

/**
 * Runs one module's doses. An entry is stored as `failed` before its command is written and
 * improves only on the module's word, so the log can overstate a dose but never omit one.
 */
export class DosingService {
  readonly store = createStore<DosingState>(() => ({
    activeDose: null,
    isStopping: false,
    alert: null,
  }));
  private readonly link: ModuleLink;
  private readonly recorder: DoseRecorder;
  private readonly removeListeners: RemoveListener[];
  private pendingStart: Promise<DoseOutcome> | null = null;
  private pendingStop: Promise<CommandOutcome> | null = null;
  /** An `info` requested before this sequence number says nothing about the pump. */
  private commandSequence = 0;
  private endPollTimeoutCount = 0;
  private pollTimer: TimerHandle | undefined;
  private isDisposed = false;

  constructor(private readonly options: DosingOptions) {
    this.link = options.link;
    this.recorder = options.recorder;
    this.removeListeners = [
      this.link.onInfo((reply) => this.applyInfo(reply)),
      this.link.onAck((ack) => this.applyLateAck(ack)),
      this.link.onState(() => this.handleLinkChange()),
      this.store.subscribe(() => this.publishActivities()),
    ];
  }

  /** Whether a pump is running or may be. */
  get canStop(): boolean {
    return this.activeDose !== null || this.isAlertBlocking;
  }

  async loadDoses(): Promise<void> {
    await this.recorder.loadRecentDoses();
    if (this.link.latestInfo) this.applyInfo(this.link.latestInfo);
  }

  async startDose(request: DoseRequest): Promise<DoseOutcome> {
    const { availability, createId, moduleId } = this.options;
    const reason = availability.blockReason;
    if (reason) return { status: "blocked", reason };
    const dose = createRequestedDose(createId(), moduleId, request);
    this.pendingStart = this.storeAndSendDose(dose);
    return this.pendingStart;
  }

  /** Writes `stop` at once, without waiting for storage or for any other command. */
  stopDose(): Promise<CommandOutcome> {
    this.pendingStop ??= this.sendStop().finally(() => {
      this.pendingStop = null;
    });
    return this.pendingStop;
  }

  dismissAlert(): void {
    this.store.setState({ alert: null });
  }

  dispose(): void {
    this.isDisposed = true;
    for (const removeListener of this.removeListeners) removeListener();
    clearTimeout(this.pollTimer);
  }

  private get activeDose(): ActiveDose | null {
    return this.store.getState().activeDose;
  }

  private get isAlertBlocking(): boolean {
    return this.store.getState().alert?.isPumpOff === false;
  }

  private async storeAndSendDose(dose: DoseEvent): Promise<DoseOutcome> {
    const startedAtMs = performance.now();
    const getTiming = (): DoseTiming => ({
      startedAtMs,
      endsAtMs: performance.now() + dose.requestedSec * MS_PER_SECOND,
    });
    this.setActiveDose({ dose, phase: "starting", ...getTiming() });
    const outcome = await applyTimeout(
      this.recorder.insertDose(dose),
      STORE_TIMEOUT_MS,
    ).then(
      () => this.sendDose(dose),
      (): DoseOutcome => ({ status: "notStored" }),
    );
    if (outcome.status === "acknowledged") {
      this.trackRunningDose(dose, getTiming());
      this.handleLinkChange();
    } else if (outcome.status === "timeout") {
      this.setActiveDose({ dose, phase: "unconfirmed", ...getTiming() });
    } else {
      this.recorder.deleteDose(dose);
      this.setActiveDose(null);
    }
    return outcome;
  }

  private async sendDose(dose: DoseEvent): Promise<DoseOutcome> {
    if (this.store.getState().isStopping) return { status: "cancelled" };
    this.commandSequence = this.link.nextSequence;
    return this.link.sendCommand(
      { cmd: "dose", pump: dose.pump, sec: dose.requestedSec },
      dose.commandId,
    );
  }

  private async sendStop(): Promise<CommandOutcome> {
    const doseAtTap = this.activeDose?.dose;
    this.commandSequence = this.link.nextSequence;
    const sending = this.link.sendCommand({ cmd: "stop" });
    this.store.setState({ isStopping: true });
    const outcome = await sending;
    const stoppedAtMs = performance.now();
    await this.pendingStart;
    const active = this.activeDose;
    // The dose can have been deleted (never started) or have ended while `stop` was pending.
    const dose = doseAtTap && this.recorder.findDose(doseAtTap.commandId);
    if (outcome.status !== "acknowledged") {
      if (dose) this.raiseAlert(dose);
    } else if (active?.phase === "running") {
      this.finishDose(active, getStoppedProgress(active, stoppedAtMs));
    } else {
      this.setActiveDose(null);
    }
    this.store.setState({ isStopping: false });
    return outcome;
  }

  private applyInfo({ info, sequence, requestedAtMs }: InfoReply): void {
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
    if (info.pump) this.adoptReportedDose(info.pump, requestedAtMs);
    else this.confirmPumpOff();
  }

  private adoptReportedDose(report: PumpReport, requestedAtMs: number): void {
    let dose = this.recorder.findDose(report.id);
    if (!dose) {
      const { createId, moduleId } = this.options;
      dose = createExternalDose(createId(), moduleId, report);
      this.recorder.insertDose(dose).catch(ignoreReportedFailure);
    }
    const shouldBeOff =
      dose.result !== "failed" || dose.failure === "stopNotConfirmed";
    if (!shouldBeOff) {
      this.applyReportedTiming(dose, report, requestedAtMs);
    } else if (!this.isAlertBlocking) {
      this.raiseAlert(dose);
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

  private handleLinkChange(): void {
    const active = this.activeDose;
    if (this.link.isConnected || active?.phase !== "running") return;
    const progress = getUnfinishedProgress(active, performance.now());
    const dose = this.recorder.updateProgress(active.dose, progress);
    this.setActiveDose({ ...active, dose, phase: "unconfirmed" });
  }

  private trackRunningDose(dose: DoseEvent, timing: DoseTiming): void {
    const active: ActiveDose = { ...timing, dose, phase: "running" };
    const progress = getUnfinishedProgress(active, performance.now());
    const isStored =
      progress.failure === dose.failure &&
      progress.actualSec === dose.actualSec;
    if (!isStored) active.dose = this.recorder.updateProgress(dose, progress);
    this.setActiveDose(active);
  }

  private finishDose(active: ActiveDose, progress: DoseProgress): void {
    this.recorder.updateProgress(active.dose, progress);
    this.setActiveDose(null);
  }

  private confirmPumpOff(): void {
    const { alert } = this.store.getState();
    if (alert?.isPumpOff === false) {
      this.store.setState({ alert: { ...alert, isPumpOff: true } });
    }
    this.setActiveDose(null);
  }

  private raiseAlert(dose: DoseEvent): void {
    this.commandSequence = this.link.nextSequence;
    void this.link.sendCommand({ cmd: "stop" });
    this.recorder.updateProgress(dose, {
      result: "failed",
      failure: "stopNotConfirmed",
      actualSec: dose.actualSec,
    });
    this.store.setState({ alert: { pump: dose.pump, isPumpOff: false } });
    this.setActiveDose(null);
  }

  private setActiveDose(activeDose: ActiveDose | null): void {
    if (activeDose?.dose.id !== this.activeDose?.dose.id) {
      this.endPollTimeoutCount = 0;
    }
    if (activeDose !== this.activeDose) this.store.setState({ activeDose });
    this.schedulePoll();
  }

  /** Polls fall on whole seconds before and after the dose's end. */
  private schedulePoll(): void {
    clearTimeout(this.pollTimer);
    if (this.isDisposed || !this.canStop) return;
    const untilEndMs = (this.activeDose?.endsAtMs ?? 0) - performance.now();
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

  private publishActivities(): void {
    const { availability } = this.options;
    const { activeDose, isStopping } = this.store.getState();
    availability.setActivity("pumpAlert", this.isAlertBlocking);
    availability.setActivity("pumpBusy", activeDose !== null || isStopping);
    availability.setActivity(
      "doseUnconfirmed",
      activeDose?.phase === "unconfirmed",
    );
  }
}
