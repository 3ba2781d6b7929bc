import type { Database } from "@/domain/ports/storage";
import { INITIAL_SCHEMA } from "./initial-schema";

/** The script at index N upgrades `user_version` N to N + 1. A released script never changes. */
const MIGRATIONS = [INITIAL_SCHEMA];

/** The database was written by a later release, so this one must not touch it. */
export class NewerSchemaError extends Error {}

/** Enables foreign keys and applies pending migrations. A failed migration changes nothing. */
export async function migrateDatabase(
  database: Database,
  migrations: string[] = MIGRATIONS,
): Promise<void> {
  await database.execAsync(
    "PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;",
  );
  const [row] = await database.getAllAsync<{ user_version: number }>(
    "PRAGMA user_version",
    [],
  );
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(
      `user_version must be at most ${migrations.length}, got ${storedVersion}`,
    );
  }
  for (const [index, script] of migrations.entries()) {
    if (index < storedVersion) continue;
    try {
      await database.execAsync(
        `BEGIN; ${script}; PRAGMA user_version = ${index + 1}; COMMIT;`,
      );
    } catch (error) {
      // SQLite has already rolled back after some errors, and ROLLBACK then fails.
      await Promise.allSettled([database.execAsync("ROLLBACK")]);
      throw error;
    }
  }
}
