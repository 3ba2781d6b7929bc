import {
  createTestDependencies,
  type TestDependencies,
} from "@test/fakes/create-test-dependencies";
import { FakeModule } from "@test/fakes/module/fake-module";
import {
  type AppServices,
  createAppServices,
} from "@/composition/create-app-services";
import type { ModuleServices } from "@/composition/create-module-services";
import { SettingsService } from "@/domain/settings/settings-service";
import { seedSavedModules } from "./seed-installation";

/** Long enough to connect and to receive the first reading. */
export const CONNECT_DURATION_MS = 500;

/** Launches the app's services with no UI, and advances no time. */
export async function launchServices(
  dependencies: TestDependencies,
): Promise<AppServices> {
  const settings = new SettingsService(dependencies.settingsStorage);
  await settings.loadSettings();
  const app = await createAppServices(dependencies, settings, (error) => {
    throw error;
  });
  void app.connections.connectSavedModules();
  return app;
}

/** Also lets the saved modules connect. Call `dispose()` and this again to restart the app. */
export async function startServices(
  dependencies: TestDependencies,
): Promise<AppServices> {
  const app = await launchServices(dependencies);
  await jest.advanceTimersByTimeAsync(CONNECT_DURATION_MS);
  return app;
}

export function getModuleServices(
  app: AppServices,
  module: FakeModule,
): ModuleServices {
  const services = app.moduleDirectory.findServices(module.hardwareId);
  if (!services) throw new Error(`No services for ${module.hardwareId}`);
  return services;
}

export type ConnectedModule = {
  app: AppServices;
  dependencies: TestDependencies;
  module: FakeModule;
  services: ModuleServices;
};

/** One saved module, connected, with its first reading received. */
export async function startConnectedModule(
  module = new FakeModule(),
): Promise<ConnectedModule> {
  const dependencies = createTestDependencies({ modules: [module] });
  await seedSavedModules(dependencies);
  const app = await startServices(dependencies);
  return {
    app,
    dependencies,
    module,
    services: getModuleServices(app, module),
  };
}
