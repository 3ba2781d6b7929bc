import { installFakeTimers } from "@test/support/fake-timers";
import { startConnectedModule } from "@test/support/start-services";

installFakeTimers();

async function startDose({ services }) {
  void services.dosing.startDose({ pump: "phDown", requestedSec: 60 });
  await jest.advanceTimersByTimeAsync(2000);
}

async function startConnecting({ module, services }) {
  module.setPowerState("off");
  await services.link.disconnectModule();
  void services.link.connectModule();
  await jest.advanceTimersByTimeAsync(500);
}

async function startReconnecting({ module }) {
  module.setPowerState("off");
  await jest.advanceTimersByTimeAsync(3000);
}

async function removeModule({ app, module }) {
  const removal = app.moduleDirectory.removeModule(module.hardwareId);
  await jest.advanceTimersByTimeAsync(3500);
  return removal;
}

async function countRows(database) {
  const tables = await database.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const counts = tables.map(({ name }) => `(SELECT count(*) FROM ${name})`);
  const [{ rowCount }] = await database.getAllAsync(
    `SELECT ${counts.join(" + ")} AS rowCount`,
  );
  return rowCount;
}

describe.each([
  ["connecting", startConnecting],
  ["dosing", startDose],
  ["reconnecting", startReconnecting],
])("removing a module while %s", (_activity, startActivity) => {
  async function removeDuringActivity() {
    const context = await startConnectedModule();
    await startActivity(context);
    await removeModule(context);
    return context;
  }

  it("leaves no row", async () => {
    const { dependencies } = await removeDuringActivity();

    expect(await countRows(dependencies.database)).toBe(0);
  });

  it("leaves no timer", async () => {
    await removeDuringActivity();

    expect(jest.getTimerCount()).toBe(0);
  });

  it("leaves no connection, also after a return to the foreground", async () => {
    const { dependencies, module } = await removeDuringActivity();

    module.setPowerState("on");
    dependencies.appState.setForeground(false);
    dependencies.appState.setForeground(true);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(dependencies.bleCentral.openConnectionCount).toBe(0);
  });

  it("reports no storage failure", async () => {
    const { app } = await removeDuringActivity();

    expect(app.storageStatus.getState().hasWriteFailed).toBe(false);
  });
});

it("stops a running pump first", async () => {
  const context = await startConnectedModule();
  await startDose(context);

  await removeModule(context);

  expect(context.module.getPumpRuns()).toMatchObject([{ actualSec: 2 }]);
});

it("keeps the module when Stop is not confirmed", async () => {
  const context = await startConnectedModule();
  await startDose(context);
  context.module.setAckMode("silent");

  expect(await removeModule(context)).toBe("pumpNotStopped");
  expect(context.app.savedModules.modules).toHaveLength(1);
});
