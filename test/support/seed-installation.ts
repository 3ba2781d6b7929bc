import type { TestDependencies } from "@test/fakes/create-test-dependencies";
import type { Settings } from "@/domain/settings/settings";
import { getSettingKey } from "@/domain/settings/settings-service";
import { migrateDatabase } from "@/storage/migrations";
import { SqlModuleRepository } from "@/storage/modules/sql-module-repository";

export function seedSettings(
  dependencies: TestDependencies,
  settings: Partial<Settings>,
): void {
  for (const [name, value] of Object.entries(settings)) {
    const key = getSettingKey(name as keyof Settings);
    dependencies.settingsStorage.items.set(key, JSON.stringify(value));
  }
}

/** Completes onboarding and saves each of `dependencies.modules`, as "Tent A", "Tent B" and so on. */
export async function seedSavedModules(
  dependencies: TestDependencies,
): Promise<void> {
  seedSettings(dependencies, { hasCompletedOnboarding: true });
  await migrateDatabase(dependencies.database);
  const repository = new SqlModuleRepository(dependencies.database);
  for (const [index, module] of dependencies.modules.entries()) {
    await repository.insertModule({
      hardwareId: module.hardwareId,
      bleDeviceId: module.bleDeviceId,
      nickname: `Tent ${String.fromCharCode("A".charCodeAt(0) + index)}`,
      firmwareVersion: module.firmwareVersion,
      relayCount: module.getRelayStates().length,
      lastSeenAt: Date.now(),
      createdAt: Date.now(),
      targetBands: {},
      cropId: null,
    });
  }
}
