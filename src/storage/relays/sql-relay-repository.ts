import type { Database } from "@/domain/ports/storage";
import type {
  RelayChannel,
  RelayRepository,
} from "@/domain/relays/relay-channel";

type RelayRow = { channel_index: number; label: string; last_known_on: number };

export class SqlRelayRepository implements RelayRepository {
  constructor(private readonly database: Database) {}

  async listChannels(moduleId: string): Promise<RelayChannel[]> {
    const rows = await this.database.getAllAsync<RelayRow>(
      "SELECT * FROM relay_channels WHERE module_id = ? ORDER BY channel_index",
      [moduleId],
    );
    return rows.map((row) => ({
      index: row.channel_index,
      label: row.label,
      lastKnownOn: row.last_known_on === 1,
    }));
  }

  async saveStates(moduleId: string, states: boolean[]): Promise<void> {
    if (states.length === 0) return;
    await this.database.runAsync(
      `INSERT INTO relay_channels (module_id, channel_index, last_known_on)
       VALUES ${states.map(() => "(?, ?, ?)").join(", ")}
       ON CONFLICT DO UPDATE SET last_known_on = excluded.last_known_on`,
      states.flatMap((isOn, index) => [moduleId, index, Number(isOn)]),
    );
  }

  async saveLabel(
    moduleId: string,
    index: number,
    label: string,
  ): Promise<void> {
    await this.database.runAsync(
      `INSERT INTO relay_channels (module_id, channel_index, label) VALUES (?, ?, ?)
       ON CONFLICT DO UPDATE SET label = excluded.label`,
      [moduleId, index, label],
    );
  }
}
