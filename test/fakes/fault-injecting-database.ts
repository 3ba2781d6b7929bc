import type { Database, SqlValue } from "@/domain/ports/storage";

const WRITE_STATEMENT =
  /(^|;)\s*(INSERT|UPDATE|REPLACE|DELETE|CREATE|ALTER)\b/i;

/** Adds storage faults to any `Database`. */
export class FaultInjectingDatabase implements Database {
  /** Fails every write, while reads go on. */
  isDiskFull = false;
  failsToOpen = false;
  private readonly getDatabase: () => Promise<Database>;

  /** `getDatabase` resolves to the same database on every call. */
  constructor(getDatabase: () => Promise<Database>) {
    this.getDatabase = getDatabase;
  }

  /** The `openDatabase` port. The data survives reopening, as across a restart. */
  readonly openDatabase = async (): Promise<Database> => {
    if (this.failsToOpen) throw new Error("unable to open database file");
    await this.getDatabase();
    return this;
  };

  async execAsync(sql: string): Promise<void> {
    this.assertDiskSpace(sql);
    return (await this.getDatabase()).execAsync(sql);
  }

  async runAsync(
    sql: string,
    params: SqlValue[] = [],
  ): Promise<{ changes: number }> {
    this.assertDiskSpace(sql);
    return (await this.getDatabase()).runAsync(sql, params);
  }

  async getAllAsync<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
    this.assertDiskSpace(sql);
    return (await this.getDatabase()).getAllAsync<Row>(sql, params);
  }

  private assertDiskSpace(sql: string): void {
    if (this.isDiskFull && WRITE_STATEMENT.test(sql)) {
      throw new Error("database or disk is full");
    }
  }
}
