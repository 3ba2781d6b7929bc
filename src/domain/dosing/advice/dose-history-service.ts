import find from "lodash/find";
import unionBy from "lodash/unionBy";
import { createStore } from "zustand/vanilla";
import { StorageQueue } from "@/domain/common/storage-queue";
import type { DoseEvent, Pump } from "@/domain/dosing/dose-event";
import type { DoseChange } from "@/domain/dosing/dose-recorder";
import { ClockJumpDetector } from "./clock-jump-detector";
import {
  type Disturbance,
  type DoseHistory,
  findLastDose,
  HISTORY_DURATION_MS,
  type HistoryDose,
  type MeasuredResponse,
} from "./dose-history";
import {
  clampTimes,
  getLatestTime,
  shiftTimes,
} from "./history-time-correction";
import type { Measurement } from "./measurement";
import { getDoseEndMs } from "./mixing";

export interface DoseHistoryRepository {
  listDoses(sinceMs: number): Promise<DoseEvent[]>;
  /** Omits a response if the journal has a change to the reservoir within its measurement. */
  listResponses(): Promise<MeasuredResponse[]>;
  listDisturbances(sinceMs: number): Promise<Disturbance[]>;
  saveMeasurement(measurement: Measurement): Promise<void>;
  /** Also discards the pending measurement of these pumps. The log keeps its readings. */
  deleteResponses(pumps: readonly Pump[]): Promise<void>;
}

/** Keeps one module's recent history in memory, so that a tap is decided without a query. */
export class DoseHistoryService {
  readonly store = createStore<DoseHistory>(() => ({
    doses: [],
    responses: [],
    disturbances: [],
  }));
  private readonly clock = new ClockJumpDetector();
  private readonly storageQueue = new StorageQueue();

  constructor(private readonly repository: DoseHistoryRepository) {}

  async loadHistory(): Promise<void> {
    const storedDoses = await this.repository.listDoses(getHistoryStartMs());
    this.store.setState(({ doses }) => ({
      doses: unionBy(storedDoses, doses, "id"),
    }));
    await this.reloadDisturbances();
  }

  /** Reloads the responses too, since a back-dated or deleted entry changes which are valid. */
  reloadDisturbances(): Promise<void> {
    return this.storageQueue.enqueueOperation(async () => {
      const [disturbances, responses] = await Promise.all([
        this.repository.listDisturbances(getHistoryStartMs()),
        this.repository.listResponses(),
      ]);
      this.synchronizeClock();
      this.store.setState({
        disturbances: disturbances.map((entry) =>
          this.keepCorrectedTime(entry),
        ),
        responses,
      });
      this.clampFutureTimes();
    });
  }

  applyDoseChange({ dose, isDeleted }: DoseChange): void {
    if (dose.kind === "flowMeasurement") return;
    this.synchronizeClock();
    const history = this.store.getState();
    const { id, actualSec, result, failure } = dose;
    if (isDeleted) {
      const doses = history.doses.filter((entry) => entry.id !== id);
      this.store.setState({ doses });
    } else if (history.doses.some((entry) => entry.id === id)) {
      this.updateDose(id, { actualSec, result, failure });
    } else {
      this.store.setState({ doses: [...getRetainedDoses(history), dose] });
    }
  }

  recordMeasurement(measurement: Measurement): void {
    const { doseId, valueBefore, valueAfter } = measurement;
    this.updateDose(doseId, { valueBefore, valueAfter });
    this.store.setState(({ responses }) => ({
      responses: [measurement, ...responses],
    }));
    void this.storageQueue.enqueueOperation(() =>
      this.repository.saveMeasurement(measurement),
    );
    void this.reloadDisturbances();
  }

  /** Rejects, and changes nothing, when the write fails. */
  resetLearning(pumps: readonly Pump[]): Promise<void> {
    return this.storageQueue.enqueueOperation(async () => {
      await this.repository.deleteResponses(pumps);
      this.store.setState(({ doses, responses }) => ({
        responses: responses.filter(({ pump }) => !pumps.includes(pump)),
        doses: doses.map((dose) =>
          pumps.includes(dose.pump) && dose.valueAfter === null
            ? { ...dose, valueBefore: null }
            : dose,
        ),
      }));
    });
  }

  /** Starts the mixing time of the last dose now, since its pump may have run until now. */
  recordOverrunEnd(): void {
    this.synchronizeClock();
    const dose = this.store.getState().doses.at(-1);
    if (dose?.failure !== "stopNotConfirmed") return;
    const plannedEndMs = getDoseEndMs({ ...dose, overrunMs: 0 });
    const overrunMs = Math.max(0, Date.now() - plannedEndMs);
    this.updateDose(dose.id, { overrunMs });
  }

  /** Corrects the times in memory for a jump of the phone's clock. The log keeps its own. */
  synchronizeClock(): void {
    const jumpMs = this.clock.measureJumpMs();
    if (jumpMs === 0) return;
    this.store.setState((history) => shiftTimes(history, jumpMs));
  }

  handleAppStateChange(isForeground: boolean): void {
    this.synchronizeClock();
    this.clock.isForeground = isForeground;
  }

  /** Without this, a clock that was set back would extend mixing until it caught up. */
  private clampFutureTimes(): void {
    const nowMs = Date.now();
    const rollbackMs = getLatestTime(this.store.getState()) - nowMs;
    if (rollbackMs <= 0) return;
    this.clock.recordRollback(rollbackMs);
    this.store.setState((history) => clampTimes(history, nowMs));
  }

  private keepCorrectedTime(stored: Disturbance): Disturbance {
    const { kind, storedOccurredAt } = stored;
    const { disturbances } = this.store.getState();
    return find(disturbances, { kind, storedOccurredAt }) ?? stored;
  }

  private updateDose(id: string, changes: Partial<HistoryDose>): void {
    this.store.setState(({ doses }) => ({
      doses: doses.map((dose) =>
        dose.id === id ? { ...dose, ...changes } : dose,
      ),
    }));
  }
}

function getHistoryStartMs(): number {
  return Date.now() - HISTORY_DURATION_MS;
}

function getRetainedDoses(history: DoseHistory): DoseEvent[] {
  const startMs = getHistoryStartMs();
  return history.doses.filter(
    (dose) =>
      dose.startedAt >= startMs || dose === findLastDose(history, dose.pump),
  );
}
