import type {
  FirmwareUpdateRecord,
  FirmwareUpdateRepository,
} from "@/domain/firmware/firmware-update";
import type { RepositoryContext } from "@/storage/repository-context";

export class SqlFirmwareUpdateRepository implements FirmwareUpdateRepository {
  constructor(private readonly context: RepositoryContext) {}

  async findLatestUpdate(
    moduleId: string,
  ): Promise<FirmwareUpdateRecord | null> {
    const [record] =
      await this.context.database.getAllAsync<FirmwareUpdateRecord>(
        `SELECT id, module_id AS moduleId, from_version AS fromVersion,
           to_version AS toVersion, completed_at AS completedAt, result
         FROM firmware_updates WHERE module_id = ?
         ORDER BY completed_at DESC LIMIT 1`,
        [moduleId],
      );
    return record ?? null;
  }

  async saveUpdate(record: FirmwareUpdateRecord): Promise<void> {
    const { id, moduleId, fromVersion, toVersion, completedAt, result } =
      record;
    await this.context.database.runAsync(
      `REPLACE INTO firmware_updates
         (id, module_id, from_version, to_version, completed_at, result)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [id, moduleId, fromVersion, toVersion, completedAt, result],
    );
    this.context.reportChange({ table: "firmware_updates", moduleId });
  }
}
