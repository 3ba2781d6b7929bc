import type { ReadingExportRepository } from "@/domain/export/export-service";
import type { Database } from "@/domain/ports/storage";
import type { Reading } from "@/domain/readings/reading";

type StabilityField = "phStable" | "ecStable" | "tempStable";
type ReadingRow = Omit<Reading, StabilityField> &
  Record<StabilityField, number>;

export class SqlReadingExportRepository implements ReadingExportRepository {
  constructor(private readonly database: Database) {}

  async listReadings(
    moduleId: string,
    afterMs: number,
    limit: number,
  ): Promise<Reading[]> {
    const rows = await this.database.getAllAsync<ReadingRow>(
      `SELECT taken_at AS takenAt, ph, ec_ms_cm AS ecMsCm, temp_c AS tempC,
              ph_stable AS phStable, ec_stable AS ecStable, temp_stable AS tempStable,
              ph_mv AS phMv, ec_mv AS ecMv
       FROM readings WHERE module_id = ? AND taken_at > ? ORDER BY taken_at LIMIT ?`,
      [moduleId, afterMs, limit],
    );
    return rows.map((row) => ({
      ...row,
      phStable: row.phStable === 1,
      ecStable: row.ecStable === 1,
      tempStable: row.tempStable === 1,
    }));
  }

  async countReadings(moduleId: string): Promise<number> {
    const [row] = await this.database.getAllAsync<{ rowCount: number }>(
      "SELECT count(*) AS rowCount FROM readings WHERE module_id = ?",
      [moduleId],
    );
    return row?.rowCount ?? 0;
  }
}
