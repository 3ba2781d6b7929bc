import type { DoseEvent } from "@/domain/dosing/dose-event";
import type { CalibrationItem, FirmwareItem } from "@/domain/journal/timeline";
import type { Database } from "@/domain/ports/storage";
import { SqlDoseRepository } from "@/storage/dosing/sql-dose-repository";

/** Inserts rows of the timeline's tables for one saved module. Times default to now. */
export class TimelineSeeder {
  private rowCount = 0;

  constructor(
    private readonly database: Database,
    private readonly moduleId: string,
  ) {}

  insertDose(overrides: Partial<DoseEvent> = {}): Promise<void> {
    const id = this.createId();
    const context = { database: this.database, reportChange: () => {} };
    return new SqlDoseRepository(context).insertDose({
      id,
      moduleId: this.moduleId,
      commandId: id,
      kind: "reservoir",
      pump: "phDown",
      requestedSec: 4,
      actualSec: 4,
      startedAt: Date.now(),
      result: "done",
      failure: null,
      flowRateMlPerSec: null,
      valueBefore: null,
      valueAfter: null,
      ...overrides,
    });
  }

  async insertCalibration({
    status = "ok",
    slopePercent = null,
    occurredAt = Date.now(),
  }: Partial<CalibrationItem> = {}): Promise<void> {
    await this.database.runAsync(
      `INSERT INTO calibrations (id, module_id, probe, mode, points_json, slope_percent, completed_at, status)
       VALUES (?, ?, 'ph', 'multi', '[]', ?, ?, ?)`,
      [this.createId(), this.moduleId, slopePercent, occurredAt, status],
    );
  }

  async insertFirmwareUpdate({
    result = "installed",
    occurredAt = Date.now(),
  }: Partial<FirmwareItem> = {}): Promise<void> {
    await this.database.runAsync(
      `INSERT INTO firmware_updates (id, module_id, from_version, to_version, completed_at, result)
       VALUES (?, ?, '1.4.1', '1.4.2', ?, ?)`,
      [this.createId(), this.moduleId, occurredAt, result],
    );
  }

  /** Inserts "Note 1" to "Note N", each `intervalMs` older than the one before. */
  async insertNotes(noteCount: number, intervalMs = 1000): Promise<void> {
    await this.database.runAsync(
      `WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < ?1)
       INSERT INTO journal_entries (id, module_id, kind, occurred_at, note)
       SELECT ?2 || '-' || n, ?3, 'note', ?4 - n * ?5, 'Note ' || n FROM numbers`,
      [noteCount, this.createId(), this.moduleId, Date.now(), intervalMs],
    );
  }

  private createId(): string {
    this.rowCount += 1;
    return `${this.moduleId}-${this.rowCount}`;
  }
}
