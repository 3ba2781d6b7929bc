import type { SqlValue } from "@/domain/ports/storage";

/** Column name to value. */
export type TableRow = Record<string, SqlValue>;

function formatLiteral(value: SqlValue): string {
  return typeof value === "string"
    ? `'${value.replaceAll("'", "''")}'`
    : String(value);
}

/**
 * One statement for all `rows`, which must have the same keys in the same order.
 * Literals, because a month of readings exceeds SQLite's limit on parameters.
 */
export function buildInsertSql(table: string, rows: TableRow[]): string {
  const columns = Object.keys(rows[0] ?? {});
  const tuples = rows.map(
    (row) => `(${Object.values(row).map(formatLiteral).join()})`,
  );
  return `INSERT INTO ${table} (${columns.join()}) VALUES ${tuples.join()};`;
}
