import { randomUUID } from "node:crypto";
import type { AppDependencies } from "@/domain/ports/app-dependencies";
import { FakeAppState } from "./fake-app-state";
import { FakeBleCentral } from "./fake-ble-central";
import { FakeDatabase } from "./fake-database";
import { FakeExportFiles } from "./fake-export-files";
import {
  createFakeFirmwareDependencies,
  type FakeFirmwareDependencies,
} from "./fake-firmware-dependencies";
import { FakeKeepAwake } from "./fake-keep-awake";
import { FakePermissions } from "./fake-permissions";
import { FakeSettingsStorage } from "./fake-settings-storage";
import { FakeSystemSettings } from "./fake-system-settings";
import { FakeModule } from "./module/fake-module";

export type TestDependencies = AppDependencies &
  FakeFirmwareDependencies & {
    bleCentral: FakeBleCentral;
    permissions: FakePermissions;
    systemSettings: FakeSystemSettings;
    appState: FakeAppState;
    keepAwake: FakeKeepAwake;
    settingsStorage: FakeSettingsStorage;
    exportFiles: FakeExportFiles;
    database: FakeDatabase;
    modules: FakeModule[];
  };

type TestDependencyOptions = {
  /** The modules in range; by default, one. */
  modules?: FakeModule[];
  /** The number of connect attempts that `bleCentral` keeps. */
  historyLimit?: number;
  database?: FakeDatabase;
};

/** A fresh install, with permission granted and Bluetooth on. Node only. */
export function createTestDependencies({
  modules = [new FakeModule()],
  historyLimit,
  database = new FakeDatabase(),
}: TestDependencyOptions = {}): TestDependencies {
  return {
    ...createFakeFirmwareDependencies(),
    bleCentral: new FakeBleCentral(modules, historyLimit),
    permissions: new FakePermissions(),
    systemSettings: new FakeSystemSettings(),
    appState: new FakeAppState(),
    keepAwake: new FakeKeepAwake(),
    settingsStorage: new FakeSettingsStorage(),
    exportFiles: new FakeExportFiles(),
    openDatabase: database.openDatabase,
    createId: () => randomUUID(),
    database,
    modules,
  };
}
