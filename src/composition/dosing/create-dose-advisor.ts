import type { AppCore, ModuleCore } from "@/composition/core";
import { DoseAdvisor } from "@/domain/dosing/advice/dose-advisor";
import { DoseHistoryService } from "@/domain/dosing/advice/dose-history-service";
import { DosingSettingsService } from "@/domain/dosing/advice/dosing-settings";
import { resolveTargetBands } from "@/domain/modules/module";
import { getDefaultBands } from "@/domain/settings/settings";
import { SqlDoseHistoryRepository } from "@/storage/dosing/sql-dose-history-repository";
import { SqlDosingSettingsRepository } from "@/storage/dosing/sql-dosing-settings-repository";

export function createDoseAdvisor(
  app: AppCore,
  module: ModuleCore,
): DoseAdvisor {
  const { repositoryContext, savedModules } = app;
  const { hardwareId } = module;
  return new DoseAdvisor({
    ...module,
    appState: app.dependencies.appState,
    history: new DoseHistoryService(
      new SqlDoseHistoryRepository(repositoryContext, hardwareId),
    ),
    settings: new DosingSettingsService(
      new SqlDosingSettingsRepository(repositoryContext.database, hardwareId),
    ),
    getTargets: () => {
      const settings = app.settings.store.getState();
      // A module's services exist just before it is listed and just after it is removed.
      const saved = savedModules.findModule(hardwareId) ?? { targetBands: {} };
      const bands = resolveTargetBands(saved, getDefaultBands(settings));
      return { bands, units: settings };
    },
    onDisturbanceChange: (listener) =>
      app.onTableChange(({ table, moduleId }) => {
        const isDisturbance =
          table === "journal_entries" || table === "calibrations";
        if (isDisturbance && moduleId === hardwareId) listener();
      }),
  });
}
