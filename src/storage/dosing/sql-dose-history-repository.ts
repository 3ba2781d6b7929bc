import type {
  Disturbance,
  MeasuredResponse,
} from "@/domain/dosing/advice/dose-history";
import type { DoseHistoryRepository } from "@/domain/dosing/advice/dose-history-service";
import type { Measurement } from "@/domain/dosing/advice/measurement";
import { type DoseEvent, PUMPS, type Pump } from "@/domain/dosing/dose-event";
import type { RepositoryContext } from "@/storage/repository-context";
import { DOSE_FIELDS } from "./sql-dose-repository";

/** The no-effect safeguard reads 30 s of doses, which can be thirty of 1 s. */
const RESPONSE_COUNT_PER_PUMP = 30;

/** Selects the rowids of each pump's latest `limit` doses that meet `condition`. `?1` is the module. */
function selectLatestPerPump(condition: string, limit: number): string {
  return PUMPS.map(
    (pump) => `SELECT * FROM (
      SELECT rowid FROM doses WHERE module_id = ?1 AND pump = '${pump}' AND ${condition}
      ORDER BY rowid DESC LIMIT ${limit})`,
  ).join(" UNION ALL ");
}

const IS_VALID_RESPONSE = `measured_run_sec IS NOT NULL AND NOT EXISTS (
  SELECT 1 FROM journal_entries AS entry
  WHERE entry.module_id = ?1 AND entry.kind <> 'note'
    AND entry.occurred_at BETWEEN doses.measured_from AND doses.measured_at)`;

export class SqlDoseHistoryRepository implements DoseHistoryRepository {
  constructor(
    private readonly context: RepositoryContext,
    private readonly moduleId: string,
  ) {}

  listDoses(sinceMs: number): Promise<DoseEvent[]> {
    const isInReservoir = "kind <> 'flowMeasurement'";
    return this.context.database.getAllAsync<DoseEvent>(
      `SELECT ${DOSE_FIELDS} FROM doses WHERE rowid IN (
         SELECT rowid FROM doses WHERE module_id = ?1 AND started_at >= ?2 AND ${isInReservoir}
         UNION ALL ${selectLatestPerPump(isInReservoir, 1)}
       ) ORDER BY rowid`,
      [this.moduleId, sinceMs],
    );
  }

  listResponses(): Promise<MeasuredResponse[]> {
    return this.context.database.getAllAsync<MeasuredResponse>(
      `SELECT pump, measured_run_sec AS runSec, value_before AS valueBefore, value_after AS valueAfter
       FROM doses WHERE rowid IN (${selectLatestPerPump(IS_VALID_RESPONSE, RESPONSE_COUNT_PER_PUMP)})
       ORDER BY rowid DESC`,
      [this.moduleId],
    );
  }

  listDisturbances(sinceMs: number): Promise<Disturbance[]> {
    return this.context.database.getAllAsync<Disturbance>(
      `SELECT kind, occurred_at AS occurredAt, occurred_at AS storedOccurredAt
       FROM journal_entries
       WHERE module_id = ?1 AND occurred_at >= ?2 AND kind <> 'note'
       UNION ALL
       SELECT 'calibration', completed_at, completed_at FROM calibrations
       WHERE module_id = ?1 AND completed_at >= ?2`,
      [this.moduleId, sinceMs],
    );
  }

  async saveMeasurement(measurement: Measurement): Promise<void> {
    await this.context.database.runAsync(
      `UPDATE doses
       SET value_before = ?, value_after = ?, measured_run_sec = ?, measured_from = ?, measured_at = ?
       WHERE id = ?`,
      [
        measurement.valueBefore,
        measurement.valueAfter,
        measurement.runSec,
        measurement.startedAt,
        measurement.measuredAt,
        measurement.doseId,
      ],
    );
    this.context.reportChange({ table: "doses", moduleId: this.moduleId });
  }

  async deleteResponses(pumps: readonly Pump[]): Promise<void> {
    await this.context.database.runAsync(
      `UPDATE doses
       SET measured_run_sec = NULL, measured_from = NULL, measured_at = NULL,
         value_before = CASE WHEN value_after IS NOT NULL THEN value_before END
       WHERE module_id = ? AND pump IN (${pumps.map(() => "?").join()})`,
      [this.moduleId, ...pumps],
    );
    this.context.reportChange({ table: "doses", moduleId: this.moduleId });
  }
}
