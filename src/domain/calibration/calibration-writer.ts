import { ignoreReportedFailure } from "@/domain/common/storage-failure";
import { StorageQueue } from "@/domain/common/storage-queue";
import type {
  CalibrationFlags,
  CalibrationRecord,
  CalibrationRepository,
} from "./calibration-record";

const FLAGS_KEY = "flags";

/**
 * Serializes one module's calibration writes, so that an earlier status cannot overwrite a
 * later one. A write that fails is repeated with the next write. No method rejects.
 */
export class CalibrationWriter {
  /** The latest unsaved write of each row, by record id or `FLAGS_KEY`. */
  private readonly pendingWrites = new Map<string, () => Promise<void>>();
  private readonly storageQueue = new StorageQueue();
  private isDisposed = false;

  constructor(
    private readonly moduleId: string,
    private readonly repository: CalibrationRepository,
  ) {}

  saveRecord(
    record: CalibrationRecord,
    slopePercent: number | null,
  ): Promise<void> {
    return this.enqueueWrite(record.id, () =>
      this.repository.saveRecord(record, slopePercent),
    );
  }

  saveFlags(flags: CalibrationFlags): Promise<void> {
    return this.enqueueWrite(FLAGS_KEY, () =>
      this.repository.saveFlags(this.moduleId, flags),
    );
  }

  /** Discards every later write, since the module's row may have been deleted. */
  dispose(): void {
    this.isDisposed = true;
  }

  private enqueueWrite(key: string, write: () => Promise<void>): Promise<void> {
    this.pendingWrites.set(key, write);
    return this.storageQueue
      .enqueueOperation(() => this.flushWrites())
      .catch(ignoreReportedFailure);
  }

  private async flushWrites(): Promise<void> {
    for (const [key, write] of this.pendingWrites) {
      if (this.isDisposed) return;
      await write();
      if (this.pendingWrites.get(key) === write) this.pendingWrites.delete(key);
    }
  }
}
