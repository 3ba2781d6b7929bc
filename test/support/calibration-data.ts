import type { TestDependencies } from "@test/fakes/create-test-dependencies";
import type { FakeModule } from "@test/fakes/module/fake-module";
import type { ReceivedCommand } from "@test/fakes/module/firmware-messages";

/** Long enough for the simulated probe to be rinsed, moved and stable. */
export const SETTLING_DURATION_MS = 20_000;

export function getCalibrationCommands(module: FakeModule): ReceivedCommand[] {
  return module
    .getReceivedCommands()
    .filter(({ cmd }) => cmd.startsWith("cal_"));
}

export function getCalibrationCommandNames(module: FakeModule): string[] {
  return getCalibrationCommands(module).map(({ cmd }) => cmd);
}

/** Oldest first. */
export function listStoredCalibrations({
  database,
}: TestDependencies): Promise<{ status: string }[]> {
  return database.getAllAsync(
    "SELECT * FROM calibrations ORDER BY completed_at",
    [],
  );
}
