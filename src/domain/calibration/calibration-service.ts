import { createStore } from "zustand/vanilla";
import type { ModuleLink } from "@/domain/link/module-link";
import type {
  BlockReason,
  ModuleAvailability,
} from "@/domain/modules/module-availability";
import { BUSY_ERROR, type CommandFailure } from "@/domain/protocol/command";
import type { LiveReadings } from "@/domain/readings/live-readings";
import type { CalibrationPlan } from "./calibration-plan";
import {
  type CalibrationRecord,
  type CalibrationRepository,
  PROBES,
  type Probe,
} from "./calibration-record";
import { CalibrationSession } from "./calibration-session";
import { CalibrationWriter } from "./calibration-writer";
import { assessProbeHealth } from "./probe-health";

type CalibrationState = {
  /** Newest first. A calibration in progress is stored, but joins this list only when it ends. */
  records: CalibrationRecord[];
  /** What the wizard shows. It stays after its end, until `closeSession`. */
  session: CalibrationSession | null;
};

type StartOutcome =
  | { status: "started" }
  /** The grower left before the ack. */
  | { status: "abandoned" }
  | { status: "blocked"; reason: BlockReason }
  | CommandFailure;

type CalibrationServiceOptions = {
  moduleId: string;
  link: ModuleLink;
  availability: ModuleAvailability;
  liveReadings: LiveReadings;
  repository: CalibrationRepository;
  createId: () => string;
};

/** Starts one module's calibrations, stores them, and undoes what they leave behind. */
export class CalibrationService {
  readonly store = createStore<CalibrationState>(() => ({
    records: [],
    session: null,
  }));
  private readonly writer: CalibrationWriter;
  private readonly removeStateListener;
  private isCalibrating = false;
  private isStartAbandoned = false;
  private isCancelPending = false;

  constructor(private readonly options: CalibrationServiceOptions) {
    this.writer = new CalibrationWriter(options.moduleId, options.repository);
    this.removeStateListener = options.link.onState((state) => {
      if (state === "connected") void this.sendPendingCancel();
    });
  }

  async loadState(): Promise<void> {
    const { moduleId, repository, liveReadings } = this.options;
    const [records, flags] = await Promise.all([
      repository.listRecords(moduleId),
      repository.loadFlags(moduleId),
    ]);
    this.isCancelPending = flags.isCancelPending;
    for (const probe of PROBES) {
      if (flags.isOutOfReservoir[probe]) {
        liveReadings.setSensorExcluded(probe, true);
      }
    }
    this.store.setState({ records });
  }

  async startCalibration(plan: CalibrationPlan): Promise<StartOutcome> {
    const { link, availability } = this.options;
    const reason = availability.blockReason;
    if (reason) return { status: "blocked", reason };
    this.setCalibrating(true);
    this.isStartAbandoned = false;
    await this.setCancelPending(true);

    const mode = plan.solutions.length > 1 ? "multi" : "single";
    const outcome = await link.sendCommand({
      cmd: "cal_start",
      probe: plan.probe,
      mode,
    });
    if (this.isStartAbandoned) {
      this.releaseModule();
      return { status: "abandoned" };
    }
    if (outcome.status !== "acknowledged" || !link.isConnected) {
      this.releaseModule();
      return outcome.status === "acknowledged"
        ? { status: "timeout" }
        : outcome;
    }
    this.openSession(plan, mode);
    return { status: "started" };
  }

  /** Called when the wizard closes. It cancels a calibration that has not ended. */
  closeSession(): void {
    this.isStartAbandoned = true;
    this.store.getState().session?.cancelCalibration();
    this.store.setState({ session: null });
  }

  markProbeReturned(probe: Probe): void {
    this.options.liveReadings.setSensorExcluded(probe, false);
    void this.saveFlags();
  }

  dispose(): void {
    this.isStartAbandoned = true;
    this.writer.dispose();
    this.removeStateListener();
    this.store.getState().session?.dispose();
  }

  private openSession(
    { probe, solutions, isNewProbe }: CalibrationPlan,
    mode: CalibrationRecord["mode"],
  ): void {
    const { moduleId, link, liveReadings, createId } = this.options;
    const record: CalibrationRecord = {
      id: createId(),
      moduleId,
      probe,
      mode,
      points: [],
      slope: null,
      offset: null,
      tempC: null,
      isNewProbe,
      completedAt: Date.now(),
      status: "failed",
    };
    liveReadings.setSensorExcluded(probe, true);
    void this.saveFlags();
    void this.saveRecord(record);
    const session = new CalibrationSession({
      link,
      liveReadings,
      solutions,
      record,
      saveRecord: (changedRecord) => this.saveRecord(changedRecord),
      onEnd: (finalRecord) => this.handleSessionEnd(finalRecord),
    });
    this.store.setState({ session });
  }

  private handleSessionEnd(record: CalibrationRecord): void {
    this.store.setState(({ records }) => ({ records: [record, ...records] }));
    if (record.status === "ok") void this.setCancelPending(false);
    this.releaseModule();
  }

  private releaseModule(): void {
    this.setCalibrating(false);
    void this.sendPendingCancel();
  }

  /** A cancel that does not get through stays pending until the next connection. */
  private async sendPendingCancel(): Promise<void> {
    if (!this.isCancelPending) return;
    const outcome = await this.options.link.sendCommand({ cmd: "cal_cancel" });
    const isSettled =
      outcome.status === "acknowledged" ||
      (outcome.status === "rejected" && outcome.err !== BUSY_ERROR);
    // The flag belongs to the next calibration, if one started in the meantime.
    if (isSettled && !this.isCalibrating) await this.setCancelPending(false);
  }

  private setCalibrating(isCalibrating: boolean): void {
    this.isCalibrating = isCalibrating;
    this.options.availability.setActivity("calibrating", isCalibrating);
  }

  private setCancelPending(isCancelPending: boolean): Promise<void> {
    this.isCancelPending = isCancelPending;
    return this.saveFlags();
  }

  private saveFlags(): Promise<void> {
    const { excludedSensors } = this.options.liveReadings.store.getState();
    return this.writer.saveFlags({
      isOutOfReservoir: excludedSensors,
      isCancelPending: this.isCancelPending,
    });
  }

  private saveRecord(record: CalibrationRecord): Promise<void> {
    const health =
      record.status === "ok"
        ? assessProbeHealth(record, this.store.getState().records)
        : null;
    return this.writer.saveRecord(record, health?.slopePercent ?? null);
  }
}
