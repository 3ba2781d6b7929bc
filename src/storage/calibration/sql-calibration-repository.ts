import type {
  CalibrationFlags,
  CalibrationRecord,
  CalibrationRepository,
} from "@/domain/calibration/calibration-record";
import type { RepositoryContext } from "@/storage/repository-context";

type RecordRow = Omit<CalibrationRecord, "points" | "isNewProbe"> & {
  pointsJson: string;
  isNewProbe: number;
};
type FlagsRow = { isPhOut: number; isEcOut: number; isCancelPending: number };

export class SqlCalibrationRepository implements CalibrationRepository {
  constructor(private readonly context: RepositoryContext) {}

  async listRecords(moduleId: string): Promise<CalibrationRecord[]> {
    const rows = await this.context.database.getAllAsync<RecordRow>(
      `SELECT id, module_id AS moduleId, probe, mode, points_json AS pointsJson, slope,
         offset_value AS "offset", temp_c AS tempC, is_new_probe AS isNewProbe,
         completed_at AS completedAt, status
       FROM calibrations WHERE module_id = ? ORDER BY completed_at DESC, id DESC`,
      [moduleId],
    );
    return rows.map(({ pointsJson, isNewProbe, ...fields }) => ({
      ...fields,
      points: JSON.parse(pointsJson),
      isNewProbe: isNewProbe === 1,
    }));
  }

  async saveRecord(
    record: CalibrationRecord,
    slopePercent: number | null,
  ): Promise<void> {
    const { moduleId } = record;
    await this.context.database.runAsync(
      `INSERT OR REPLACE INTO calibrations (
         id, module_id, probe, mode, points_json, slope, offset_value, temp_c,
         slope_percent, is_new_probe, completed_at, status
       ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        record.id,
        moduleId,
        record.probe,
        record.mode,
        JSON.stringify(record.points),
        record.slope,
        record.offset,
        record.tempC,
        slopePercent,
        Number(record.isNewProbe),
        record.completedAt,
        record.status,
      ],
    );
    this.context.reportChange({ table: "calibrations", moduleId });
  }

  async loadFlags(moduleId: string): Promise<CalibrationFlags> {
    const [row] = await this.context.database.getAllAsync<FlagsRow>(
      `SELECT is_ph_out_of_reservoir AS isPhOut, is_ec_out_of_reservoir AS isEcOut,
         is_cancel_pending AS isCancelPending
       FROM calibration_flags WHERE module_id = ?`,
      [moduleId],
    );
    return {
      isOutOfReservoir: { ph: row?.isPhOut === 1, ec: row?.isEcOut === 1 },
      isCancelPending: row?.isCancelPending === 1,
    };
  }

  async saveFlags(
    moduleId: string,
    { isOutOfReservoir, isCancelPending }: CalibrationFlags,
  ): Promise<void> {
    await this.context.database.runAsync(
      `INSERT OR REPLACE INTO calibration_flags (
         module_id, is_ph_out_of_reservoir, is_ec_out_of_reservoir, is_cancel_pending
       ) VALUES (?, ?, ?, ?)`,
      [
        moduleId,
        Number(isOutOfReservoir.ph),
        Number(isOutOfReservoir.ec),
        Number(isCancelPending),
      ],
    );
  }
}
