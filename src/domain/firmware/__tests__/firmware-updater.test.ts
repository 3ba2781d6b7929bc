import { FakeModule } from "@test/fakes/module/fake-module";
import { installFakeTimers } from "@test/support/fake-timers";
import {
  advanceUntilSettled,
  listOtaCommands,
  performUpdate,
  startWithRelease,
} from "@test/support/firmware-update";
import {
  createUpdateRow,
  listUpdateRows,
  setBootDuration,
} from "./update-helpers";

installFakeTimers();

describe("a successful update", () => {
  it("runs the stages in order", async () => {
    const context = await startWithRelease();
    const stages: string[] = [];
    context.services.firmwareUpdater.store.subscribe(({ update }) => {
      if (update.status === "running") stages.push(update.progress.stage);
    });
    await performUpdate(context);
    expect([...new Set(stages)]).toEqual([
      "download",
      "verify",
      "transfer",
      "reboot",
      "reconnect",
      "confirm",
    ]);
  });

  it("saves the new version and keeps the nickname", async () => {
    const context = await startWithRelease();
    await performUpdate(context);
    expect(context.app.savedModules.modules).toMatchObject([
      { nickname: "Tent A", firmwareVersion: "1.4.2" },
    ]);
  });

  it("is recorded", async () => {
    const context = await startWithRelease();
    await performUpdate(context);
    expect(await listUpdateRows(context)).toEqual([
      createUpdateRow("installed"),
    ]);
  });

  it("does not report the reboot as a lost link", async () => {
    const context = await startWithRelease();
    const states: string[] = [];
    context.services.link.onState((state) => states.push(state));
    await performUpdate(context);
    expect(states).not.toContain("lost");
  });

  it("occupies the module and keeps the display on until it ends", async () => {
    const { services, dependencies } = await startWithRelease();
    const getState = () => [
      services.availability.blockReason,
      dependencies.keepAwake.activeTags.size,
    ];
    const update = services.firmwareUpdater.startUpdate();
    await jest.advanceTimersByTimeAsync(50);
    expect(getState()).toEqual(["updating", 1]);
    await advanceUntilSettled(update);
    expect(getState()).toEqual([null, 0]);
  });

  it("runs once when started twice", async () => {
    const context = await startWithRelease();
    const update = context.services.firmwareUpdater.startUpdate();
    await performUpdate(context);
    await advanceUntilSettled(update);
    expect(listOtaCommands(context.module)).toEqual(["ota_begin", "ota_end"]);
  });

  it("needs no ota_end ack", async () => {
    const context = await startWithRelease();
    context.module.acks.dropNextAcks(1, "ota_end");
    expect((await performUpdate(context)).status).toBe("installed");
  });

  it("waits for a reboot of 55 s", async () => {
    const context = await startWithRelease();
    setBootDuration(context.module, 55_000);
    expect((await performUpdate(context)).status).toBe("installed");
  });
});

describe("preconditions", () => {
  it.each([
    [29, false, "blocked"],
    [30, false, "installed"],
    [5, true, "installed"],
    [null, false, "installed"],
  ])(
    "at battery %s with isCharging %s ends %s",
    async (levelPercent, isCharging, expected) => {
      const context = await startWithRelease();
      context.dependencies.battery.status = { levelPercent, isCharging };
      expect((await performUpdate(context)).status).toBe(expected);
    },
  );

  it.each(["pumpBusy", "calibrating"] as const)(
    "blocks during %s",
    async (activity) => {
      const context = await startWithRelease();
      context.services.availability.setActivity(activity, true);
      expect(await performUpdate(context)).toMatchObject({ blocker: activity });
    },
  );

  it("never installs a downgrade", async () => {
    const module = new FakeModule({ firmwareVersion: "1.10.0" });
    await performUpdate(await startWithRelease(module));
    expect(listOtaCommands(module)).toEqual([]);
  });
});

describe("a failed update", () => {
  it.each([
    ["corrupted", "verificationFailed"],
    ["truncated", "verificationFailed"],
    ["oversized", "verificationFailed"],
    ["failing", "downloadFailed"],
    ["silent", "downloadFailed"],
  ] as const)(
    "with a %s download ends in %s and leaves no trace",
    async (fileMode, failure) => {
      const context = await startWithRelease();
      context.dependencies.releaseSource.fileMode = fileMode;
      expect(await performUpdate(context)).toMatchObject({ failure });
      expect(listOtaCommands(context.module)).toEqual([]);
      expect(context.dependencies.firmwareFiles.file).toBeNull();
      expect(await listUpdateRows(context)).toEqual([]);
    },
  );

  it.each([
    ["ota_begin", "busy", "moduleBusy"],
    ["ota_begin", "bad_size", "moduleRefused"],
    ["ota_end", "bad_hash", "moduleRefused"],
  ])("with %s refused as %s ends in %s", async (cmd, err, failure) => {
    const context = await startWithRelease();
    context.module.acks.rejectNextCommand(cmd, err);
    expect(await performUpdate(context)).toMatchObject({ failure });
  });

  it("ends when the module answers no command", async () => {
    const context = await startWithRelease();
    context.module.setAckMode("silent");
    expect(await performUpdate(context)).toMatchObject({
      failure: "transferStalled",
    });
  });

  it("frees the module after a stalled transfer", async () => {
    const context = await startWithRelease();
    context.module.ota.isChunkLost = () => true;
    expect(await performUpdate(context)).toMatchObject({
      failure: "transferStalled",
    });
    expect(context.module.ota.isReceiving).toBe(false);
  });

  it("is notApplied when the module reports the old version", async () => {
    const context = await startWithRelease();
    context.module.ota.nextFirmwareVersion = "1.3.0";
    expect(await performUpdate(context)).toMatchObject({
      failure: "notApplied",
    });
    expect(await listUpdateRows(context)).toEqual([createUpdateRow("failed")]);
  });

  it("shares one record with its retry", async () => {
    const context = await startWithRelease();
    context.module.ota.dropLinkAtOffset = 1000;
    await performUpdate(context);
    await performUpdate(context);
    expect(await listUpdateRows(context)).toEqual([
      createUpdateRow("installed"),
    ]);
  });
});
