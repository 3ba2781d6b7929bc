import type { QueryClient } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";
import { BluetoothMonitor } from "@/domain/bluetooth/bluetooth-monitor";
import { Emitter } from "@/domain/common/emitter";
import { ModuleConnections } from "@/domain/modules/module-connections";
import { ModulePairing } from "@/domain/modules/module-pairing";
import { ModuleScanner } from "@/domain/modules/module-scanner";
import { SavedModules } from "@/domain/modules/saved-modules";
import type { AppDependencies } from "@/domain/ports/app-dependencies";
import type { SettingsService } from "@/domain/settings/settings-service";
import { migrateDatabase } from "@/storage/migrations";
import { SqlModuleRepository } from "@/storage/modules/sql-module-repository";
import { monitorWrites } from "@/storage/monitor-writes";
import type { TableChange } from "@/storage/repository-context";
import type { AppCore } from "./core";
import { type AppFeatures, createAppFeatures } from "./create-app-features";
import { createQueryClient } from "./create-query-client";
import { disposeFeatures, loadFeatures } from "./feature-lifecycle";
import { ModuleDirectory } from "./module-directory";

export type AppServices = AppCore &
  AppFeatures & {
    moduleDirectory: ModuleDirectory;
    scanner: ModuleScanner;
    pairing: ModulePairing;
    queryClient: QueryClient;
    dispose: () => void;
  };

/**
 * Resolves as soon as the Devices list can be shown, and rejects when the database cannot be
 * opened. The remaining state loads in the background and reports to `onLoadFailure`.
 */
export async function createAppServices(
  dependencies: AppDependencies,
  settings: SettingsService,
  onLoadFailure: (error: unknown) => void,
): Promise<AppServices> {
  const storageStatus = createStore(() => ({ hasWriteFailed: false }));
  const database = monitorWrites(await dependencies.openDatabase(), () =>
    storageStatus.setState({ hasWriteFailed: true }),
  );
  await migrateDatabase(database);
  const moduleRepository = new SqlModuleRepository(database);
  const storedModules = await moduleRepository.listModules();

  const { bleCentral, permissions } = dependencies;
  const tableChanges = new Emitter<TableChange>();
  const bluetooth = new BluetoothMonitor(bleCentral, permissions);
  const savedModules = new SavedModules(
    moduleRepository,
    storedModules.map(({ module }) => module),
  );
  const core: AppCore = {
    dependencies,
    repositoryContext: {
      database,
      reportChange: (change) => tableChanges.emit(change),
    },
    onTableChange: tableChanges.addListener,
    storageStatus,
    settings,
    bluetooth,
    connections: new ModuleConnections(dependencies, bluetooth, savedModules),
    moduleRepository,
    savedModules,
  };
  const features = createAppFeatures(core);
  const app = { ...core, ...features };
  const moduleDirectory = new ModuleDirectory(
    app,
    storedModules,
    onLoadFailure,
  );
  const scanner = new ModuleScanner(bleCentral, bluetooth);
  const queryClient = createQueryClient(core.onTableChange);
  loadFeatures(features).catch(onLoadFailure);

  return {
    ...app,
    moduleDirectory,
    scanner,
    queryClient,
    pairing: new ModulePairing({
      ...core,
      addModule: (module, link) => moduleDirectory.addModule(module, link),
    }),
    dispose: () => {
      scanner.stopScan();
      moduleDirectory.dispose();
      disposeFeatures(features);
      core.connections.dispose();
      bluetooth.dispose();
      queryClient.clear();
    },
  };
}
