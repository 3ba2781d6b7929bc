import { DoseRecorder } from "@/domain/dosing/dose-recorder";
import { DosingService } from "@/domain/dosing/dosing-service";
import type { ModuleLink } from "@/domain/link/module-link";
import type { StoredModule } from "@/domain/modules/module";
import { ModuleAvailability } from "@/domain/modules/module-availability";
import { ModuleFactRecorder } from "@/domain/modules/module-fact-recorder";
import { LiveReadings } from "@/domain/readings/live-readings";
import { RelayService } from "@/domain/relays/relay-service";
import { SqlDoseRepository } from "@/storage/dosing/sql-dose-repository";
import { SqlRelayRepository } from "@/storage/relays/sql-relay-repository";
import { createCalibrationService } from "./calibration/create-calibration-service";
import type { AppCore, FeatureService, ModuleCore } from "./core";
import type { AppFeatures } from "./create-app-features";
import { createDoseAdvisor } from "./dosing/create-dose-advisor";
import { disposeFeatures, loadFeatures } from "./feature-lifecycle";
import { createFirmwareUpdater } from "./firmware/create-firmware-updater";
import { createReadingLogger } from "./readings/create-reading-logger";

export type ModuleServices = ModuleCore &
  Required<FeatureService> & {
    calibration: ReturnType<typeof createCalibrationService>;
    doseAdvisor: ReturnType<typeof createDoseAdvisor>;
    firmwareUpdater: ReturnType<typeof createFirmwareUpdater>;
  };

export function createModuleServices(
  app: AppCore & AppFeatures,
  stored: StoredModule,
  link: ModuleLink,
): ModuleServices {
  const core = createModuleCore(app, stored, link);
  const features = {
    factRecorder: new ModuleFactRecorder({
      ...core,
      savedModules: app.savedModules,
      repository: app.moduleRepository,
    }),
    readingLogger: createReadingLogger(app, core),
    calibration: createCalibrationService(app, core),
    doseAdvisor: createDoseAdvisor(app, core),
    firmwareUpdater: createFirmwareUpdater(app, core, app.firmwareReleases),
  };
  return {
    ...core,
    ...features,
    loadState: async () => {
      await Promise.all([
        core.relays.loadChannels(stored.module.relayCount),
        core.dosing.loadDoses(),
        loadFeatures(features),
      ]);
    },
    dispose: () => {
      disposeFeatures(features);
      core.dosing.dispose();
      core.relays.dispose();
      core.liveReadings.dispose();
      core.availability.dispose();
    },
  };
}

function createModuleCore(
  { dependencies, repositoryContext }: AppCore,
  { module: { hardwareId }, lastReading }: StoredModule,
  link: ModuleLink,
): ModuleCore {
  const availability = new ModuleAvailability(
    link,
    dependencies.keepAwake,
    `module:${hardwareId}`,
  );
  const doseRecorder = new DoseRecorder(
    hardwareId,
    new SqlDoseRepository(repositoryContext),
  );
  return {
    hardwareId,
    link,
    availability,
    doseRecorder,
    liveReadings: new LiveReadings(link, dependencies.appState, lastReading),
    relays: new RelayService(
      hardwareId,
      link,
      new SqlRelayRepository(repositoryContext.database),
    ),
    dosing: new DosingService({
      moduleId: hardwareId,
      link,
      availability,
      recorder: doseRecorder,
      createId: dependencies.createId,
    }),
  };
}
