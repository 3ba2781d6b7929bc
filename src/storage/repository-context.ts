import type { Database } from "@/domain/ports/storage";

/** The tables that history lists, charts and dose advice read. */
export type TableName =
  | "readings"
  | "doses"
  | "calibrations"
  | "firmware_updates"
  | "journal_entries";

export type TableChange = { table: TableName; moduleId: string };

export type RepositoryContext = {
  database: Database;
  /** Called after a write, so that queries of that table run again. */
  reportChange: (change: TableChange) => void;
};
