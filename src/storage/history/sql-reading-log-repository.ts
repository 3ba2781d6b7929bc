import type { ReadingLogRepository } from "@/domain/history/reading-repository";
import type { Reading } from "@/domain/readings/reading";
import type { RepositoryContext } from "@/storage/repository-context";

type CountRow = { readingCount: number };

export class SqlReadingLogRepository implements ReadingLogRepository {
  constructor(private readonly context: RepositoryContext) {}

  /** Inserts nothing for a module that has just been removed, or for a time that is taken. */
  async insertReading(moduleId: string, reading: Reading): Promise<void> {
    await this.context.database.runAsync(
      `INSERT OR IGNORE INTO readings (
         module_id, taken_at, ph, ec_ms_cm, temp_c, ph_stable, ec_stable, temp_stable, ph_mv, ec_mv
       ) SELECT hardware_id, ?, ?, ?, ?, ?, ?, ?, ?, ? FROM modules WHERE hardware_id = ?`,
      [
        reading.takenAt,
        reading.ph,
        reading.ecMsCm,
        reading.tempC,
        Number(reading.phStable),
        Number(reading.ecStable),
        Number(reading.tempStable),
        reading.phMv,
        reading.ecMv,
        moduleId,
      ],
    );
    this.context.reportChange({ table: "readings", moduleId });
  }

  async countExpired(moduleId: string, cutoffMs: number): Promise<number> {
    const [row] = await this.context.database.getAllAsync<CountRow>(
      "SELECT COUNT(*) AS readingCount FROM readings WHERE module_id = ? AND taken_at < ?",
      [moduleId, cutoffMs],
    );
    return row?.readingCount ?? 0;
  }

  async countUnexpired(
    moduleId: string,
    cutoffMs: number,
    limit: number,
  ): Promise<number> {
    const [row] = await this.context.database.getAllAsync<CountRow>(
      `SELECT COUNT(*) AS readingCount FROM (
         SELECT 1 FROM readings WHERE module_id = ? AND taken_at >= ? LIMIT ?
       )`,
      [moduleId, cutoffMs, limit],
    );
    return row?.readingCount ?? 0;
  }

  async deleteExpired(
    moduleId: string,
    cutoffMs: number,
    limit: number,
  ): Promise<number> {
    const { changes } = await this.context.database.runAsync(
      `DELETE FROM readings WHERE module_id = ? AND taken_at IN (
         SELECT taken_at FROM readings WHERE module_id = ? AND taken_at < ?
         ORDER BY taken_at LIMIT ?
       )`,
      [moduleId, moduleId, cutoffMs, limit],
    );
    this.context.reportChange({ table: "readings", moduleId });
    return changes;
  }
}
