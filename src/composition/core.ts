import type { StoreApi } from "zustand/vanilla";
import type { BluetoothMonitor } from "@/domain/bluetooth/bluetooth-monitor";
import type { RemoveListener } from "@/domain/common/emitter";
import type { DoseRecorder } from "@/domain/dosing/dose-recorder";
import type { DosingService } from "@/domain/dosing/dosing-service";
import type { ModuleLink } from "@/domain/link/module-link";
import type { ModuleRepository } from "@/domain/modules/module";
import type { ModuleAvailability } from "@/domain/modules/module-availability";
import type { ModuleConnections } from "@/domain/modules/module-connections";
import type { SavedModules } from "@/domain/modules/saved-modules";
import type { AppDependencies } from "@/domain/ports/app-dependencies";
import type { LiveReadings } from "@/domain/readings/live-readings";
import type { RelayService } from "@/domain/relays/relay-service";
import type { SettingsService } from "@/domain/settings/settings-service";
import type {
  RepositoryContext,
  TableChange,
} from "@/storage/repository-context";

/** What every app-wide feature is built from. */
export type AppCore = {
  dependencies: AppDependencies;
  repositoryContext: RepositoryContext;
  onTableChange: (listener: (change: TableChange) => void) => RemoveListener;
  storageStatus: StoreApi<{ hasWriteFailed: boolean }>;
  settings: SettingsService;
  bluetooth: BluetoothMonitor;
  connections: ModuleConnections;
  moduleRepository: ModuleRepository;
  savedModules: SavedModules;
};

/** What every feature of one module is built from. */
export type ModuleCore = {
  hardwareId: string;
  link: ModuleLink;
  availability: ModuleAvailability;
  liveReadings: LiveReadings;
  relays: RelayService;
  doseRecorder: DoseRecorder;
  dosing: DosingService;
};

/** The lifecycle that composition gives each feature's service. */
export interface FeatureService {
  /** Runs in the background. A module's link connects only after its features have loaded. */
  loadState?(): Promise<void>;
  /** Removes every listener and timer. */
  dispose?(): void;
}
