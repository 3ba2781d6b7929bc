import type { BleCentral } from "./ble-central";
import type {
  AppStateSource,
  BluetoothPermissions,
  KeepAwake,
  SystemSettings,
} from "./device";
import type { ExportFiles } from "./export-files";
import type { FirmwareDependencies } from "./firmware";
import type { Database, SettingsStorage } from "./storage";

/** Everything that the app needs from the phone. An entry point builds it. */
export type AppDependencies = FirmwareDependencies & {
  bleCentral: BleCentral;
  permissions: BluetoothPermissions;
  systemSettings: SystemSettings;
  appState: AppStateSource;
  keepAwake: KeepAwake;
  openDatabase: () => Promise<Database>;
  settingsStorage: SettingsStorage;
  exportFiles: ExportFiles;
  /** Returns a random UUID. */
  createId: () => string;
};
