import memoize from "lodash/memoize";
import type { InitSqlJsStatic, Database as SqlJsDatabase } from "sql.js";
import type { Database, SqlValue } from "@/domain/ports/storage";
import { FaultInjectingDatabase } from "./fault-injecting-database";

// The asm.js build, because `node --jitless` has no WebAssembly.
const initSqlJs: InitSqlJsStatic = require("sql.js/dist/sql-asm-memory-growth.js");

/** Mutes the deprecation notice that the asm.js build prints while it loads. */
function loadSqlJs(): ReturnType<InitSqlJsStatic> {
  const { warn } = console;
  console.warn = () => {};
  try {
    return initSqlJs();
  } finally {
    console.warn = warn;
  }
}

const sqlJsPromise = loadSqlJs();

class SqlJsAdapter implements Database {
  readonly connection: SqlJsDatabase;
  /** Parsing dominates the cost of a small statement. */
  private readonly prepareStatement = memoize((sql: string) =>
    this.connection.prepare(sql),
  );

  constructor(connection: SqlJsDatabase) {
    this.connection = connection;
  }

  async execAsync(sql: string): Promise<void> {
    this.connection.exec(sql);
  }

  async runAsync(
    sql: string,
    params: SqlValue[],
  ): Promise<{ changes: number }> {
    this.readRows(sql, params);
    return { changes: this.connection.getRowsModified() };
  }

  async getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]> {
    return this.readRows(sql, params);
  }

  private readRows<Row>(sql: string, params: SqlValue[]): Row[] {
    const statement = this.prepareStatement(sql);
    try {
      statement.bind(params);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.reset();
    }
  }
}

/** An in-memory SQLite database. Node only. */
export class FakeDatabase extends FaultInjectingDatabase {
  private readonly adapterPromise: Promise<SqlJsAdapter>;

  constructor() {
    const adapterPromise = sqlJsPromise.then(
      (sqlJs) => new SqlJsAdapter(new sqlJs.Database()),
    );
    super(() => adapterPromise);
    this.adapterPromise = adapterPromise;
  }

  /** Frees the memory, which garbage collection does not. For runs that create many. */
  async closeDatabase(): Promise<void> {
    (await this.adapterPromise).connection.close();
  }
}
