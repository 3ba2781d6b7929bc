import type { Database } from "@/domain/ports/storage";

/** Wraps `database` so that every failed write calls `onWriteFailure`, and still rejects. */
export function monitorWrites(
  database: Database,
  onWriteFailure: () => void,
): Database {
  const reportFailure = (error: unknown): never => {
    onWriteFailure();
    throw error;
  };
  return {
    execAsync: (sql) => database.execAsync(sql).catch(reportFailure),
    runAsync: (sql, params) =>
      database.runAsync(sql, params).catch(reportFailure),
    getAllAsync: (sql, params) => database.getAllAsync(sql, params),
  };
}
