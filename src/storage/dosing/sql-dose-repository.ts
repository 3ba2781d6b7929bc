import type { DoseEvent, DoseRepository } from "@/domain/dosing/dose-event";
import type { RepositoryContext } from "@/storage/repository-context";

/** Selects a `doses` row in the shape of `DoseEvent`. */
export const DOSE_FIELDS = `
  id, module_id AS moduleId, command_id AS commandId, kind, pump,
  requested_sec AS requestedSec, actual_sec AS actualSec, started_at AS startedAt,
  result, failure, flow_rate_ml_per_sec AS flowRateMlPerSec,
  value_before AS valueBefore, value_after AS valueAfter`;

export class SqlDoseRepository implements DoseRepository {
  constructor(private readonly context: RepositoryContext) {}

  async insertDose(dose: DoseEvent): Promise<void> {
    await this.context.database.runAsync(
      `INSERT INTO doses (
         id, module_id, command_id, kind, pump, requested_sec, actual_sec, started_at,
         result, failure, flow_rate_ml_per_sec, value_before, value_after
       ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        dose.id,
        dose.moduleId,
        dose.commandId,
        dose.kind,
        dose.pump,
        dose.requestedSec,
        dose.actualSec,
        dose.startedAt,
        dose.result,
        dose.failure,
        dose.flowRateMlPerSec,
        dose.valueBefore,
        dose.valueAfter,
      ],
    );
    this.reportChange(dose);
  }

  async updateProgress(dose: DoseEvent): Promise<void> {
    await this.context.database.runAsync(
      "UPDATE doses SET actual_sec = ?, result = ?, failure = ? WHERE id = ?",
      [dose.actualSec, dose.result, dose.failure, dose.id],
    );
    this.reportChange(dose);
  }

  async deleteDose(dose: DoseEvent): Promise<void> {
    await this.context.database.runAsync("DELETE FROM doses WHERE id = ?", [
      dose.id,
    ]);
    this.reportChange(dose);
  }

  listLatestDoses(moduleId: string, limit: number): Promise<DoseEvent[]> {
    return this.context.database.getAllAsync<DoseEvent>(
      `SELECT ${DOSE_FIELDS} FROM doses WHERE module_id = ? ORDER BY rowid DESC LIMIT ?`,
      [moduleId, limit],
    );
  }

  private reportChange({ moduleId }: DoseEvent): void {
    this.context.reportChange({ table: "doses", moduleId });
  }
}
