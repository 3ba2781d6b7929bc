import { SettingsService } from "@/domain/settings/settings-service";
import { migrateDatabase } from "@/storage/migrations";
import type { SimulatedModules } from "../simulated-modules";
import type { SimulatorStorage } from "../simulator-storage";
import { createCalibrationRows } from "./demo-calibrations";
import type { DemoContext } from "./demo-context";
import { createDoseRows, createDosingSettingsRows } from "./demo-doses";
import { createJournalEntryRows } from "./demo-journal-entries";
import { createModuleRows } from "./demo-modules";
import { createReadingRows } from "./demo-readings";
import { createRelayChannelRows } from "./demo-relay-channels";
import { buildInsertSql, type TableRow } from "./insert-sql";

const SCENARIO_KEY = "scenario";
const SCENARIO_NAME = "demo";

/** By table name. `modules` comes first, because the others reference it. */
const ROW_FACTORIES: Record<string, (context: DemoContext) => TableRow[]> = {
  modules: createModuleRows,
  relay_channels: createRelayChannelRows,
  readings: createReadingRows,
  doses: createDoseRows,
  dosing_settings: createDosingSettingsRows,
  calibrations: createCalibrationRows,
  journal_entries: createJournalEntryRows,
};

export async function isDemoSeeded({
  settingsStorage,
}: SimulatorStorage): Promise<boolean> {
  return (await settingsStorage.getItem(SCENARIO_KEY)) === SCENARIO_NAME;
}

/** Puts the modules in the state that the stored demo data describes. */
export function configureDemoModules([
  tent,
  tomatoes,
  herbShelf,
]: SimulatedModules): void {
  tent.setRelayStates([true, false, true, false]);
  tomatoes.setRelayStates([true, false]);
  herbShelf.setPowerState("off");
}

/** `storage` must be empty. */
export async function seedDemoScenario(
  { database, settingsStorage }: SimulatorStorage,
  [tent, tomatoes, herbShelf]: SimulatedModules,
): Promise<void> {
  const context = { nowMs: Date.now(), tent, tomatoes, herbShelf };
  const statements = Object.entries(ROW_FACTORIES).map(([table, createRows]) =>
    buildInsertSql(table, createRows(context)),
  );
  await migrateDatabase(database);
  await database.execAsync(`BEGIN; ${statements.join("\n")} COMMIT;`);
  await new SettingsService(settingsStorage).completeOnboarding();
  await settingsStorage.setItem(SCENARIO_KEY, SCENARIO_NAME);
}
