import AsyncStorage from "@react-native-async-storage/async-storage";
import { FaultInjectingDatabase } from "@test/fakes/fault-injecting-database";
import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from "expo-sqlite";
import type { SettingsStorage } from "@/domain/ports/storage";

// A development build runs both entry points, so these names keep their data apart.
const DATABASE_NAME = "tankside-simulator.db";
const KEY_PREFIX = "simulator.";

/** Real SQLite and AsyncStorage, with faults that can be switched on. */
export class SimulatorStorage {
  private connection: SQLiteDatabase | null = null;

  readonly database = new FaultInjectingDatabase(async () => {
    this.connection ??= await openDatabaseAsync(DATABASE_NAME);
    return this.connection;
  });

  readonly settingsStorage: SettingsStorage = {
    getItem: (key) => AsyncStorage.getItem(KEY_PREFIX + key),
    setItem: async (key, value) => {
      if (this.database.isDiskFull) {
        throw new Error(`No space left to write key ${key}`);
      }
      await AsyncStorage.setItem(KEY_PREFIX + key, value);
    },
  };

  /** Deletes the database and the settings, and clears the faults. */
  async eraseData(): Promise<void> {
    this.database.isDiskFull = false;
    this.database.failsToOpen = false;
    // `deleteDatabaseAsync` needs a database that exists and is closed.
    await this.database.openDatabase();
    await this.connection?.closeAsync();
    await deleteDatabaseAsync(DATABASE_NAME);
    this.connection = null;
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(
      keys.filter((key) => key.startsWith(KEY_PREFIX)),
    );
  }
}
