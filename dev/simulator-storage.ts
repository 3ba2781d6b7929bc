import AsyncStorage from "@react-native-async-storage/async-storage";
import { FaultInjectingDatabase } from "@test/fakes/fault-injecting-database";
import { openDatabaseAsync } from "expo-sqlite";
import type { Database, SettingsStorage } from "@/domain/ports/storage";
import { cacheSuccess } from "@/infrastructure/device/cache-success";

// A development build runs both entry points, so these names keep their data apart.
const DATABASE_NAME = "tankside-simulator.db";
const KEY_PREFIX = "simulator.";

/** Real SQLite and AsyncStorage, with faults that can be switched on. */
export class SimulatorStorage {
  private eraseCount = 0;

  readonly database = new FaultInjectingDatabase(
    cacheSuccess(() => openDatabaseAsync(DATABASE_NAME)),
  );

  /**
   * The `openDatabase` port. After `eraseData`, calls on an earlier handle never
   * settle, as in a killed process, so an unmounted app cannot write to the new data.
   */
  readonly openDatabase = async (): Promise<Database> => {
    const eraseCountAtOpen = this.eraseCount;
    const database = await this.database.openDatabase();
    const isCurrent = (): boolean => this.eraseCount === eraseCountAtOpen;
    const runIfCurrent = <Result>(
      runQuery: () => Promise<Result>,
    ): Promise<Result> =>
      new Promise((resolve, reject) => {
        if (!isCurrent()) return;
        runQuery().then(
          (result) => isCurrent() && resolve(result),
          (error) => isCurrent() && reject(error),
        );
      });
    return {
      execAsync: (sql) => runIfCurrent(() => database.execAsync(sql)),
      runAsync: (sql, params) =>
        runIfCurrent(() => database.runAsync(sql, params)),
      getAllAsync: (sql, params) =>
        runIfCurrent(() => database.getAllAsync(sql, params)),
    };
  };

  readonly settingsStorage: SettingsStorage = {
    getItem: (key) => AsyncStorage.getItem(KEY_PREFIX + key),
    setItem: async (key, value) => {
      if (this.database.isDiskFull) {
        throw new Error(`No space left to write key ${key}`);
      }
      await AsyncStorage.setItem(KEY_PREFIX + key, value);
    },
  };

  /** Drops every table, deletes the settings, and clears the faults. */
  async eraseData(): Promise<void> {
    this.database.isDiskFull = false;
    this.database.failsToOpen = false;
    this.eraseCount += 1;
    const objects = await this.database.getAllAsync<{
      type: string;
      name: string;
    }>(
      "SELECT type, name FROM sqlite_master WHERE type IN ('table', 'view') AND name NOT LIKE 'sqlite_%'",
    );
    const statements = objects.map(({ type, name }) => `DROP ${type} ${name};`);
    await this.database.execAsync(
      `PRAGMA foreign_keys = OFF; ${statements.join(" ")} PRAGMA user_version = 0;`,
    );
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(
      keys.filter((key) => key.startsWith(KEY_PREFIX)),
    );
  }
}
