import { applyTimeout, MS_PER_SECOND } from "@/domain/common/time";
import type {
  BlockReason,
  ModuleAvailability,
} from "@/domain/modules/module-availability";
import type { CommandOutcome } from "@/domain/protocol/command";
import { type DoseTiming, getStoppedProgress } from "./active-dose";
import { createRequestedDose, type DoseRequest } from "./create-dose";
import type { DoseEvent } from "./dose-event";
import { PumpTracker, type PumpTrackerOptions } from "./pump-tracker";

const STORE_TIMEOUT_MS = 3000;

export type DoseOutcome =
  | CommandOutcome
  | { status: "blocked"; reason: BlockReason }
  /** The attempt could not be stored, so nothing was sent. */
  | { status: "notStored" }
  /** Stop was tapped before the command was sent. */
  | { status: "cancelled" };

type DosingOptions = PumpTrackerOptions & { availability: ModuleAvailability };

/**
 * Starts and stops one module's doses. An entry is stored as `failed` before its command is
 * written and improves only on the module's word, so the log can overstate a dose but never omit one.
 */
export class DosingService {
  readonly store;
  private readonly tracker: PumpTracker;
  private readonly removeStoreListener;
  private isStoring = false;
  private pendingStart: Promise<DoseOutcome> | null = null;
  private pendingStop: Promise<CommandOutcome> | null = null;

  constructor(private readonly options: DosingOptions) {
    this.tracker = new PumpTracker(options);
    this.store = this.tracker.store;
    this.removeStoreListener = this.store.subscribe(() =>
      this.publishActivities(),
    );
  }

  /** Whether a pump is running or may be. */
  get canStop(): boolean {
    return this.isStoring || this.tracker.mayBeRunning;
  }

  async loadDoses(): Promise<void> {
    const { link, recorder } = this.options;
    await recorder.loadRecentDoses();
    if (link.latestInfo) this.tracker.applyInfo(link.latestInfo);
  }

  async startDose(request: DoseRequest): Promise<DoseOutcome> {
    const { availability, createId, moduleId } = this.options;
    const reason = this.isStoring ? "pumpBusy" : availability.blockReason;
    if (reason) return { status: "blocked", reason };
    const dose = createRequestedDose(createId(), moduleId, request);
    this.pendingStart = this.storeAndSendDose(dose);
    return this.pendingStart;
  }

  /** Writes `stop` at once, without waiting for storage or for any other command's ack. */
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
    this.removeStoreListener();
    this.tracker.dispose();
  }

  /** Changes no store before the write, so that no render delays it. */
  private async storeAndSendDose(dose: DoseEvent): Promise<DoseOutcome> {
    const { availability, recorder } = this.options;
    this.isStoring = true;
    const isStored = await applyTimeout(
      recorder.storeDose(dose),
      STORE_TIMEOUT_MS,
    ).then(
      () => true,
      () => false,
    );
    this.isStoring = false;
    const reason = availability.blockReason;
    if (isStored && !reason) return this.sendDose(dose);
    recorder.deleteDose(dose);
    if (this.store.getState().isStopping) return { status: "cancelled" };
    return reason ? { status: "blocked", reason } : { status: "notStored" };
  }

  private async sendDose(dose: DoseEvent): Promise<CommandOutcome> {
    const { tracker } = this;
    const { recorder } = this.options;
    const startedAtMs = performance.now();
    const getTiming = (): DoseTiming => ({
      startedAtMs,
      endsAtMs: performance.now() + dose.requestedSec * MS_PER_SECOND,
    });
    const sending = tracker.sendPumpCommand(
      { cmd: "dose", pump: dose.pump, sec: dose.requestedSec },
      dose.commandId,
    );
    recorder.publishDose(dose);
    tracker.setActiveDose({ dose, phase: "starting", ...getTiming() });
    const outcome = await sending;
    if (outcome.status === "acknowledged") {
      tracker.trackRunningDose(dose, getTiming());
      // The link can have dropped between the ack and this line.
      tracker.handleLinkChange();
    } else if (outcome.status === "timeout") {
      tracker.setActiveDose({ dose, phase: "unconfirmed", ...getTiming() });
    } else {
      recorder.deleteDose(dose);
      tracker.setActiveDose(null);
    }
    return outcome;
  }

  private async sendStop(): Promise<CommandOutcome> {
    const { tracker } = this;
    const doseAtTap = tracker.activeDose?.dose;
    const sending = tracker.sendPumpCommand({ cmd: "stop" });
    this.store.setState({ isStopping: true });
    const outcome = await sending;
    const stoppedAtMs = performance.now();
    const stoppedAt = Date.now();
    await this.pendingStart;
    const active = tracker.activeDose;
    // The entry is gone if the dose was refused or never sent.
    const dose =
      doseAtTap && this.options.recorder.findDose(doseAtTap.commandId);
    if (outcome.status !== "acknowledged") {
      if (dose) tracker.raiseAlert(dose, true);
    } else if (active?.phase === "running") {
      tracker.finishDose(
        active,
        getStoppedProgress(active, stoppedAtMs, stoppedAt),
      );
    } else {
      tracker.setActiveDose(null);
    }
    this.store.setState({ isStopping: false });
    return outcome;
  }

  private publishActivities(): void {
    const { availability } = this.options;
    const { activeDose, isStopping } = this.store.getState();
    availability.setActivity("pumpAlert", this.tracker.isAlertBlocking);
    availability.setActivity("pumpBusy", activeDose !== null || isStopping);
    availability.setActivity(
      "doseUnconfirmed",
      activeDose?.phase === "unconfirmed",
    );
  }
}
