import type {
  DosingSettings,
  DosingSettingsRepository,
} from "@/domain/dosing/advice/dosing-settings";
import type { Database } from "@/domain/ports/storage";

export class SqlDosingSettingsRepository implements DosingSettingsRepository {
  constructor(
    private readonly database: Database,
    private readonly moduleId: string,
  ) {}

  async findSettings(): Promise<DosingSettings | undefined> {
    const [row] = await this.database.getAllAsync<{ json: string }>(
      "SELECT settings_json AS json FROM dosing_settings WHERE module_id = ?",
      [this.moduleId],
    );
    return row && JSON.parse(row.json);
  }

  async saveSettings(settings: DosingSettings): Promise<void> {
    await this.database.runAsync(
      "INSERT OR REPLACE INTO dosing_settings (module_id, settings_json) VALUES (?, ?)",
      [this.moduleId, JSON.stringify(settings)],
    );
  }
}
