import type { FakeModule } from "@test/fakes/module/fake-module";
import type { ConnectedModule } from "@test/support/start-services";

export function listUpdateRows({ dependencies }: ConnectedModule) {
  return dependencies.database.getAllAsync(
    "SELECT from_version, to_version, result FROM firmware_updates",
    [],
  );
}

export const createUpdateRow = (result: string) => ({
  from_version: "1.3.0",
  to_version: "1.4.2",
  result,
});

export function setBootDuration(module: FakeModule, durationMs: number) {
  const reboot = module.reboot.bind(module);
  module.reboot = () => reboot(durationMs);
}
