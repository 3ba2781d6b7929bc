import type {
  Module,
  ModuleChanges,
  ModuleRepository,
  StoredModule,
} from "@/domain/modules/module";
import type { Database, SqlValue } from "@/domain/ports/storage";
import type { Reading } from "@/domain/readings/reading";

const COLUMNS: Record<keyof Module, string> = {
  hardwareId: "hardware_id",
  bleDeviceId: "ble_device_id",
  nickname: "nickname",
  firmwareVersion: "firmware_version",
  relayCount: "relay_count",
  lastSeenAt: "last_seen_at",
  createdAt: "created_at",
  targetBands: "target_bands_json",
  cropId: "crop_id",
};

type ModuleRow = Omit<Module, "targetBands"> & {
  targetBands: string;
  lastReading: string | null;
};

function splitFields(fields: Partial<Module>): {
  columns: string[];
  values: SqlValue[];
} {
  const { targetBands, ...scalarFields } = fields;
  const entries = Object.entries<SqlValue>(scalarFields);
  if (targetBands) entries.push(["targetBands", JSON.stringify(targetBands)]);
  return {
    columns: entries.map(([field]) => COLUMNS[field as keyof Module]),
    values: entries.map(([, value]) => value),
  };
}

export class SqlModuleRepository implements ModuleRepository {
  constructor(private readonly database: Database) {}

  async listModules(): Promise<StoredModule[]> {
    const fields = Object.entries(COLUMNS).map(
      ([field, column]) => `${column} AS ${field}`,
    );
    const rows = await this.database.getAllAsync<ModuleRow>(
      `SELECT ${fields.join(", ")}, last_reading_json AS lastReading
       FROM modules ORDER BY rowid`,
      [],
    );
    return rows.map(({ targetBands, lastReading, ...module }) => ({
      module: { ...module, targetBands: JSON.parse(targetBands) },
      lastReading: lastReading === null ? null : JSON.parse(lastReading),
    }));
  }

  async insertModule(module: Module): Promise<void> {
    const { columns, values } = splitFields(module);
    await this.database.runAsync(
      `INSERT INTO modules (${columns.join(", ")})
       VALUES (${columns.map(() => "?").join(", ")})`,
      values,
    );
  }

  async updateModule(
    hardwareId: string,
    changes: ModuleChanges,
  ): Promise<void> {
    const { columns, values } = splitFields(changes);
    const assignments = columns.map((column) => `${column} = ?`);
    await this.database.runAsync(
      `UPDATE modules SET ${assignments.join(", ")} WHERE hardware_id = ?`,
      [...values, hardwareId],
    );
  }

  async saveLastReading(hardwareId: string, reading: Reading): Promise<void> {
    await this.database.runAsync(
      "UPDATE modules SET last_reading_json = ?, last_seen_at = ? WHERE hardware_id = ?",
      [JSON.stringify(reading), reading.takenAt, hardwareId],
    );
  }

  async deleteModule(hardwareId: string): Promise<void> {
    await this.database.runAsync("DELETE FROM modules WHERE hardware_id = ?", [
      hardwareId,
    ]);
  }
}
