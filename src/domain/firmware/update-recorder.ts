import { ignoreReportedFailure } from "@/domain/common/storage-failure";
import { isUpToDate } from "./firmware-release";
import type {
  FirmwareUpdateRecord,
  FirmwareUpdateRepository,
  VersionChange,
} from "./firmware-update";

/** Keeps one module's latest update record consistent with what the module reports. */
export class UpdateRecorder {
  private latest: FirmwareUpdateRecord | null = null;

  constructor(
    private readonly moduleId: string,
    private readonly repository: FirmwareUpdateRepository,
    private readonly createId: () => string,
  ) {}

  /** The update after which the module has not reported its version, if there is one. */
  get unconfirmedRecord(): FirmwareUpdateRecord | null {
    return this.latest?.result === "unconfirmed" ? this.latest : null;
  }

  async loadLatestRecord(): Promise<void> {
    this.latest = await this.repository.findLatestUpdate(this.moduleId);
  }

  /** A retry replaces the result of the attempt before it. */
  recordResult(
    { fromVersion, toVersion }: VersionChange,
    result: FirmwareUpdateRecord["result"],
  ): void {
    const { latest, moduleId } = this;
    const isRetry =
      latest?.toVersion === toVersion && latest.result !== "installed";
    this.saveRecord({
      id: isRetry ? latest.id : this.createId(),
      moduleId,
      fromVersion,
      toVersion,
      completedAt: Date.now(),
      result,
    });
  }

  /** Settles an `unconfirmed` record, also one from before an app restart. */
  recordReportedVersion(firmwareVersion: string): void {
    const record = this.unconfirmedRecord;
    if (!record) return;
    const isInstalled = isUpToDate(firmwareVersion, record.toVersion);
    this.saveRecord({
      ...record,
      result: isInstalled ? "installed" : "failed",
    });
  }

  private saveRecord(record: FirmwareUpdateRecord): void {
    this.latest = record;
    this.repository.saveUpdate(record).catch(ignoreReportedFailure);
  }
}
