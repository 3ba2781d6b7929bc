import unionBy from "lodash/unionBy";
import { createStore } from "zustand/vanilla";
import { ignoreReportedFailure } from "@/domain/common/storage-failure";
import type { DoseEvent, Pump } from "@/domain/dosing/dose-event";
import type { DoseChange } from "@/domain/dosing/dose-recorder";
import {
  type Disturbance,
  type DoseHistory,
  findLastDose,
  HISTORY_DURATION_MS,
  type MeasuredResponse,
} from "./dose-history";
import type { Measurement } from "./measurement";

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
  private lastOperation: Promise<void> = Promise.resolve();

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
    return this.enqueueOperation(async () => {
      const [disturbances, responses] = await Promise.all([
        this.repository.listDisturbances(getHistoryStartMs()),
        this.repository.listResponses(),
      ]);
      this.store.setState({ disturbances, responses });
      this.clampFutureTimes();
    });
  }

  applyDoseChange({ dose, isDeleted }: DoseChange): void {
    if (dose.kind === "flowMeasurement") return;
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
    void this.enqueueOperation(() =>
      this.repository.saveMeasurement(measurement),
    );
    void this.reloadDisturbances();
  }

  /** Rejects, and changes nothing, when the write fails. */
  resetLearning(pumps: readonly Pump[]): Promise<void> {
    return this.enqueueOperation(async () => {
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

  /** Without this, setting the clock back would extend mixing until it caught up. Memory only. */
  clampFutureTimes(): void {
    const nowMs = Date.now();
    const { doses, disturbances } = this.store.getState();
    const hasFutureTime =
      doses.some(({ startedAt }) => startedAt > nowMs) ||
      disturbances.some(({ occurredAt }) => occurredAt > nowMs);
    if (!hasFutureTime) return;
    this.store.setState({
      doses: doses.map((dose) => ({
        ...dose,
        startedAt: Math.min(dose.startedAt, nowMs),
      })),
      disturbances: disturbances.map(({ kind, occurredAt }) => ({
        kind,
        occurredAt: Math.min(occurredAt, nowMs),
      })),
    });
  }

  private updateDose(id: string, changes: Partial<DoseEvent>): void {
    this.store.setState(({ doses }) => ({
      doses: doses.map((dose) =>
        dose.id === id ? { ...dose, ...changes } : dose,
      ),
    }));
  }

  /** In order, so that a reload never overwrites the result of a later write. */
  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(ignoreReportedFailure);
    return result;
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
