import { installFakeTimers } from "@test/support/fake-timers";
import {
  advanceUntilSettled,
  listOtaCommands,
  performUpdate,
  startWithRelease,
} from "@test/support/firmware-update";
import {
  type ConnectedModule,
  getModuleServices,
  startServices,
} from "@test/support/start-services";
import type { UpdateStage } from "../update-progress";
import {
  createUpdateRow,
  listUpdateRows,
  setBootDuration,
} from "./update-helpers";

installFakeTimers();

const SLEEP_DURATION_MS = 300_000;
/** The stages that last long enough to be interrupted. */
const STAGES = ["download", "transfer", "reboot", "reconnect"] as const;

function getUpdate({ services }: Pick<ConnectedModule, "services">) {
  return services.firmwareUpdater.store.getState().update;
}

async function startStage(stage: UpdateStage) {
  const context = await startWithRelease();
  const completion = context.services.firmwareUpdater.startUpdate();
  const hasReachedStage = () => {
    const update = getUpdate(context);
    return update.status === "running" && update.progress.stage === stage;
  };
  while (!hasReachedStage()) await jest.advanceTimersByTimeAsync(5);
  return { ...context, completion };
}

async function restartServices({ app, dependencies, module }: ConnectedModule) {
  app.dispose();
  await jest.advanceTimersByTimeAsync(10_000);
  const services = getModuleServices(await startServices(dependencies), module);
  return { services };
}

/** The clocks advance, and no timer runs. */
function suspendApp({ dependencies }: ConnectedModule) {
  const readClock = performance.now.bind(performance);
  dependencies.appState.setForeground(false);
  jest
    .spyOn(performance, "now")
    .mockImplementation(() => readClock() + SLEEP_DURATION_MS);
  jest.setSystemTime(Date.now() + SLEEP_DURATION_MS);
  dependencies.appState.setForeground(true);
}

describe.each(STAGES)("during the %s stage", (stage) => {
  it("a phone that sleeps finishes the update when it wakes", async () => {
    const context = await startStage(stage);

    suspendApp(context);
    await advanceUntilSettled(context.completion);

    expect(getUpdate(context).status).toBe("installed");
  });

  it("a full database does not stop the update", async () => {
    const context = await startStage(stage);

    context.dependencies.database.isDiskFull = true;
    await advanceUntilSettled(context.completion);

    expect(getUpdate(context).status).toBe("installed");
  });

  it("a module that loses power ends the update", async () => {
    const context = await startStage(stage);
    context.module.reboot = () => {};

    context.module.setPowerState("off");
    await advanceUntilSettled(context.completion);

    expect(getUpdate(context).status).toBe("failed");
  });

  it("a killed app can finish the update after a restart", async () => {
    const context = await startStage(stage);

    await performUpdate(await restartServices(context));

    expect(await listUpdateRows(context)).toEqual([
      createUpdateRow("installed"),
    ]);
  });

  describe("removing the module", () => {
    async function removeModule() {
      const context = await startStage(stage);
      await context.app.moduleDirectory.removeModule(context.module.hardwareId);
      await advanceUntilSettled(context.completion);
      return context;
    }

    it("reports no storage failure", async () => {
      const { app } = await removeModule();

      expect(app.storageStatus.getState().hasWriteFailed).toBe(false);
    });

    it("leaves no connection", async () => {
      const { dependencies } = await removeModule();

      await jest.advanceTimersByTimeAsync(10_000);

      expect(dependencies.bleCentral.openConnectionCount).toBe(0);
    });
  });
});

it("does not count a sleep after the ota_end ack towards the 60 s", async () => {
  const context = await startStage("reboot");
  await jest.advanceTimersByTimeAsync(100);

  suspendApp(context);
  await advanceUntilSettled(context.completion);

  expect(getUpdate(context).status).toBe("installed");
});

it("uses the version from the reconnection when the next info gets no ack", async () => {
  const context = await startStage("reconnect");
  context.services.link.onInfo(() => context.module.setAckMode("silent"));

  await advanceUntilSettled(context.completion);

  expect(getUpdate(context).status).toBe("installed");
});

it("is notApplied when the module neither reboots nor installs", async () => {
  const context = await startWithRelease();
  context.module.ota.nextFirmwareVersion = "1.3.0";
  context.module.reboot = () => {};

  expect(await performUpdate(context)).toMatchObject({ failure: "notApplied" });
});

describe("a module that does not return within 60 s", () => {
  async function startUnconfirmedUpdate(bootDurationMs = 65_000) {
    const context = await startWithRelease();
    setBootDuration(context.module, bootDurationMs);
    await performUpdate(context);
    return context;
  }

  it("is recorded as unconfirmed", async () => {
    const context = await startUnconfirmedUpdate();

    expect(await listUpdateRows(context)).toEqual([
      createUpdateRow("unconfirmed"),
    ]);
  });

  it("keeps an unknown version after the screen closes", async () => {
    const context = await startUnconfirmedUpdate();

    context.services.firmwareUpdater.dismissOutcome();

    expect(getUpdate(context)).toMatchObject({ failure: "unconfirmed" });
  });

  it("keeps an unknown version after an app restart", async () => {
    const context = await startUnconfirmedUpdate(600_000);

    expect(getUpdate(await restartServices(context))).toMatchObject({
      failure: "unconfirmed",
    });
  });

  it("is confirmed by a retry, with no second transfer", async () => {
    const context = await startUnconfirmedUpdate();
    await jest.advanceTimersByTimeAsync(10_000);

    expect((await performUpdate(context)).status).toBe("installed");
    expect(listOtaCommands(context.module)).toEqual(["ota_begin", "ota_end"]);
  });

  it("is confirmed after an app restart", async () => {
    const context = await startUnconfirmedUpdate();

    await restartServices(context);

    expect(await listUpdateRows(context)).toEqual([
      createUpdateRow("installed"),
    ]);
  });
});
