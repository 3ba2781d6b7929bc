import sumBy from "lodash/sumBy";
import { createStore } from "zustand/vanilla";
import { ignoreReportedFailure } from "@/domain/common/storage-failure";
import { MS_PER_DAY, type TimerHandle } from "@/domain/common/time";
import type { SavedModules } from "@/domain/modules/saved-modules";
import type { SettingsService } from "@/domain/settings/settings-service";
import type { ReadingLogRepository } from "./reading-repository";

/** Lets the first screen and the first connections use the database before the purge does. */
export const PURGE_DELAY_MS = 3000;
/** Small enough that a dose's write never waits long behind one batch. */
const PURGE_BATCH_SIZE = 2000;

/** The readings of one module that were taken before `cutoffMs`. */
export type Purge = {
  moduleId: string;
  cutoffMs: number;
  readingCount: number;
};

export function countPurgedReadings(purges: Purge[]): number {
  return sumBy(purges, (purge) => purge.readingCount);
}

/** Deletes the readings that are older than the retention setting. */
export class ReadingRetention {
  /** A held purge would delete over half of a module's readings, as a wrong clock does. */
  readonly store = createStore(() => ({ heldPurges: [] as Purge[] }));
  private startTimer: TimerHandle | undefined;
  private isDisposed = false;

  constructor(
    private readonly repository: ReadingLogRepository,
    private readonly settings: SettingsService,
    private readonly savedModules: SavedModules,
  ) {}

  schedulePurge(): void {
    this.startTimer = setTimeout(() => {
      // Readings that a failure leaves behind are purged at the next start.
      this.purgeOrHold().catch(ignoreReportedFailure);
    }, PURGE_DELAY_MS);
  }

  /** What a retention of `dayCount` days would delete now. */
  async planPurges(dayCount: number): Promise<Purge[]> {
    const cutoffMs = getCutoffMs(dayCount);
    const purges: Purge[] = [];
    for (const { hardwareId: moduleId } of this.savedModules.modules) {
      const readingCount = await this.repository.countExpired(
        moduleId,
        cutoffMs,
      );
      if (readingCount > 0) purges.push({ moduleId, cutoffMs, readingCount });
    }
    return purges;
  }

  /** Rejects, and deletes nothing, when the setting cannot be saved. */
  async changeRetention(
    dayCount: number,
    confirmedPurges: Purge[],
  ): Promise<void> {
    await this.settings.saveSetting("retentionDays", dayCount);
    this.dismissHeldPurges();
    this.runPurges(confirmedPurges).catch(ignoreReportedFailure);
  }

  confirmHeldPurges(): void {
    const { heldPurges } = this.store.getState();
    this.dismissHeldPurges();
    this.runPurges(heldPurges).catch(ignoreReportedFailure);
  }

  /** The next start asks again, if the readings are still expired. */
  dismissHeldPurges(): void {
    this.store.setState({ heldPurges: [] });
  }

  dispose(): void {
    this.isDisposed = true;
    clearTimeout(this.startTimer);
  }

  private get retentionDays(): number {
    return this.settings.store.getState().retentionDays;
  }

  private async purgeOrHold(): Promise<void> {
    const heldPurges: Purge[] = [];
    const routinePurges: Purge[] = [];
    for (const purge of await this.planPurges(this.retentionDays)) {
      const keptCount = await this.repository.countUnexpired(
        purge.moduleId,
        purge.cutoffMs,
        purge.readingCount,
      );
      if (purge.readingCount > keptCount) heldPurges.push(purge);
      else routinePurges.push(purge);
    }
    this.store.setState({ heldPurges });
    await this.runPurges(routinePurges);
  }

  private async runPurges(purges: Purge[]): Promise<void> {
    for (const { moduleId, cutoffMs } of purges) {
      let deletedCount = PURGE_BATCH_SIZE;
      while (deletedCount === PURGE_BATCH_SIZE && !this.isDisposed) {
        // The clock or the setting can have been corrected since the purge was planned.
        deletedCount = await this.repository.deleteExpired(
          moduleId,
          Math.min(cutoffMs, getCutoffMs(this.retentionDays)),
          PURGE_BATCH_SIZE,
        );
      }
    }
  }
}

function getCutoffMs(dayCount: number): number {
  return Date.now() - dayCount * MS_PER_DAY;
}
