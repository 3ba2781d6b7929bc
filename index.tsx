import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { randomUUID } from "expo-crypto";
import { openDatabaseAsync } from "expo-sqlite";
import type { ReactElement } from "react";
import { BleManager } from "react-native-ble-plx";
import { App } from "@/app";
import type { AppDependencies } from "@/domain/ports/app-dependencies";
import { createBluetoothPermissions } from "@/infrastructure/ble/bluetooth-permissions";
import { PlxBleCentral } from "@/infrastructure/ble/plx-ble-central";
import { cacheSuccess } from "@/infrastructure/device/cache-success";
import { nativeAppState } from "@/infrastructure/device/native-app-state";
import { nativeExportFiles } from "@/infrastructure/device/native-export-files";
import { nativeKeepAwake } from "@/infrastructure/device/native-keep-awake";
import { nativeSystemSettings } from "@/infrastructure/device/native-system-settings";
import { createFirmwareDependencies } from "@/infrastructure/firmware/create-firmware-dependencies";

const bleCentral = new PlxBleCentral(() => new BleManager());

const dependencies: AppDependencies = {
  ...createFirmwareDependencies(),
  bleCentral,
  permissions: createBluetoothPermissions(bleCentral),
  systemSettings: nativeSystemSettings,
  appState: nativeAppState,
  keepAwake: nativeKeepAwake,
  // On Android, collecting one handle closes the native database for every other handle.
  openDatabase: cacheSuccess(() => openDatabaseAsync("tankside.db")),
  settingsStorage: AsyncStorage,
  exportFiles: nativeExportFiles,
  createId: randomUUID,
};

function ProductionApp(): ReactElement {
  return <App dependencies={dependencies} />;
}

registerRootComponent(ProductionApp);
