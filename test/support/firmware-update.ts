import type { FakeModule } from "@test/fakes/module/fake-module";
import type { UpdateState } from "@/domain/firmware/firmware-update";
import { type ConnectedModule, startConnectedModule } from "./start-services";

const STEP_MS = 100;

/** Advances the fake timers until `promise` settles. */
export async function advanceUntilSettled<Value>(
  promise: Promise<Value>,
): Promise<Value> {
  let isSettled = false;
  const settled = promise.finally(() => {
    isSettled = true;
  });
  while (!isSettled) await jest.advanceTimersByTimeAsync(STEP_MS);
  return settled;
}

export function checkForRelease({
  app,
}: Pick<ConnectedModule, "app">): Promise<void> {
  return advanceUntilSettled(app.firmwareReleases.checkForRelease());
}

/** A connected module on version 1.3.0, with release 1.4.2 cached. */
export async function startWithRelease(
  module?: FakeModule,
): Promise<ConnectedModule> {
  const context = await startConnectedModule(module);
  await checkForRelease(context);
  return context;
}

export async function performUpdate({
  services: { firmwareUpdater },
}: Pick<ConnectedModule, "services">): Promise<UpdateState> {
  await advanceUntilSettled(firmwareUpdater.startUpdate());
  return firmwareUpdater.store.getState().update;
}

export function listOtaCommands(module: FakeModule): string[] {
  return module
    .getReceivedCommands()
    .map(({ cmd }) => cmd)
    .filter((cmd) => cmd.startsWith("ota_"));
}
