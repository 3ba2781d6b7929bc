import type {
  JournalEntry,
  JournalEntryRepository,
} from "@/domain/journal/journal-entry";
import type { RepositoryContext } from "@/storage/repository-context";

export class SqlJournalEntryRepository implements JournalEntryRepository {
  constructor(private readonly context: RepositoryContext) {}

  async findEntry(id: string): Promise<JournalEntry | null> {
    const [entry] = await this.context.database.getAllAsync<JournalEntry>(
      `SELECT id, module_id AS moduleId, kind, occurred_at AS occurredAt, note,
              volume_ml AS volumeMl
       FROM journal_entries WHERE id = ?`,
      [id],
    );
    return entry ?? null;
  }

  async upsertEntry(entry: JournalEntry): Promise<void> {
    const { id, moduleId, kind, occurredAt, note, volumeMl } = entry;
    await this.context.database.runAsync(
      `INSERT OR REPLACE INTO journal_entries (id, module_id, kind, occurred_at, note, volume_ml)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [id, moduleId, kind, occurredAt, note, volumeMl],
    );
    this.context.reportChange({ table: "journal_entries", moduleId });
  }

  async deleteEntry({ id, moduleId }: JournalEntry): Promise<void> {
    await this.context.database.runAsync(
      "DELETE FROM journal_entries WHERE id = ?",
      [id],
    );
    this.context.reportChange({ table: "journal_entries", moduleId });
  }
}
