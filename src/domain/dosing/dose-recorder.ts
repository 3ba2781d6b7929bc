import { Emitter } from "@/domain/common/emitter";
import { StorageQueue } from "@/domain/common/storage-queue";
import type { DoseEvent, DoseProgress, DoseRepository } from "./dose-event";

/** One pump runs at a time, so only the latest doses can still appear in `info`. */
const RECENT_DOSE_COUNT = 16;

export type DoseChange = { dose: DoseEvent; isDeleted: boolean };

/** Writes one module's Dose log in order, and remembers its latest entries by command id. */
export class DoseRecorder {
  private readonly changes = new Emitter<DoseChange>();
  /** Fires when an entry changes in memory, whether or not its write succeeds. */
  readonly onChange = this.changes.addListener;
  private recentDoses: DoseEvent[] = [];
  private readonly storageQueue = new StorageQueue();

  constructor(
    private readonly moduleId: string,
    private readonly repository: DoseRepository,
  ) {}

  async loadRecentDoses(): Promise<void> {
    const storedDoses = await this.repository.listLatestDoses(
      this.moduleId,
      RECENT_DOSE_COUNT,
    );
    this.recentDoses = [...this.recentDoses, ...storedDoses];
  }

  findDose(commandId: string): DoseEvent | undefined {
    return this.recentDoses.find((dose) => dose.commandId === commandId);
  }

  /** Resolves once the entry is stored. Listeners learn of it from `publishDose`. */
  storeDose(dose: DoseEvent): Promise<void> {
    return this.storageQueue.enqueueOperation(() =>
      this.repository.insertDose(dose),
    );
  }

  publishDose(dose: DoseEvent): void {
    this.recentDoses = [dose, ...this.recentDoses].slice(0, RECENT_DOSE_COUNT);
    this.changes.emit({ dose, isDeleted: false });
  }

  updateProgress(dose: DoseEvent, progress: DoseProgress): DoseEvent {
    const updatedDose = { ...dose, ...progress };
    this.recentDoses = this.recentDoses.map((entry) =>
      entry.id === dose.id ? updatedDose : entry,
    );
    void this.storageQueue.enqueueOperation(() =>
      this.repository.updateProgress(updatedDose),
    );
    this.changes.emit({ dose: updatedDose, isDeleted: false });
    return updatedDose;
  }

  deleteDose(dose: DoseEvent): void {
    this.recentDoses = this.recentDoses.filter((entry) => entry.id !== dose.id);
    void this.storageQueue.enqueueOperation(() =>
      this.repository.deleteDose(dose),
    );
    this.changes.emit({ dose, isDeleted: true });
  }
}
