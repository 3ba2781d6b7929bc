import { installFakeTimers } from "@test/support/fake-timers";
import { listCommands } from "@test/support/module-commands";
import {
  getModuleServices,
  startConnectedModule,
  startServices,
} from "@test/support/start-services";
import { SqlDoseRepository } from "@/storage/dosing/sql-dose-repository";

installFakeTimers();

const advanceTimers = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

async function startDosing() {
  const context = await startConnectedModule();
  const { app, module, services } = context;
  const repository = new SqlDoseRepository(app.repositoryContext);
  return {
    ...context,
    dosing: services.dosing,
    readLog: () => repository.listLatestDoses(module.hardwareId, 10),
    getPhase: () => services.dosing.store.getState().activeDose?.phase ?? null,
    /** Resolves 100 ms after the tap, with the pending outcome. */
    tapDose: async (requestedSec = 5, pump = "phUp") => {
      const outcome = services.dosing.startDose({ pump, requestedSec });
      await advanceTimers(100);
      return { outcome };
    },
  };
}

describe("tapping Dose", () => {
  it("stores the attempt before the write", async () => {
    const { dosing, dependencies, module } = await startDosing();
    const { database } = dependencies;
    const runAsync = database.runAsync.bind(database);
    let commandCountAtInsert = null;
    database.runAsync = async (sql, params) => {
      const result = await runAsync(sql, params);
      if (sql.includes("INTO doses"))
        commandCountAtInsert = listCommands(module, "dose").length;
      return result;
    };

    void dosing.startDose({ pump: "phUp", requestedSec: 5 });
    await advanceTimers(100);

    expect(commandCountAtInsert).toBe(0);
  });

  it("sends nothing for a second tap while the first is pending", async () => {
    const { dosing, module, tapDose } = await startDosing();

    void dosing.startDose({ pump: "phUp", requestedSec: 5 });
    await tapDose();

    expect(listCommands(module, "dose")).toHaveLength(1);
  });

  it("sends nothing when the attempt cannot be stored", async () => {
    const { dependencies, module, tapDose } = await startDosing();
    dependencies.database.isDiskFull = true;

    const { outcome } = await tapDose();

    expect(await outcome).toEqual({ status: "notStored" });
    expect(listCommands(module, "dose")).toEqual([]);
  });

  it("sends no dose when Stop is tapped while the attempt is being stored", async () => {
    const { dosing, module } = await startDosing();

    void dosing.startDose({ pump: "phUp", requestedSec: 5 });
    void dosing.stopDose();
    await advanceTimers(100);

    expect(module.getPumpRuns()).toEqual([]);
  });

  it.each([0, 61, 1.5, Number.NaN])(
    "throws for requestedSec %p",
    async (requestedSec) => {
      const { dosing } = await startDosing();

      await expect(
        dosing.startDose({ pump: "phUp", requestedSec }),
      ).rejects.toThrow("requestedSec must be");
    },
  );

  it("leaves no log entry for a rejected dose", async () => {
    const { module, readLog, tapDose } = await startDosing();
    module.setAckMode("busy");

    await tapDose();

    expect(await readLog()).toEqual([]);
  });

  it("leaves no log entry for a dose that was not sent", async () => {
    const { dosing, module, readLog } = await startDosing();

    void dosing.startDose({ pump: "phUp", requestedSec: 5 });
    module.dropLink();
    await advanceTimers(100);

    expect(await readLog()).toEqual([]);
  });

  it("keeps the display on only while the pump runs", async () => {
    const { dependencies, tapDose } = await startDosing();

    await tapDose();
    const tagCountWhileRunning = dependencies.keepAwake.activeTags.size;
    await advanceTimers(6000);

    expect([
      tagCountWhileRunning,
      dependencies.keepAwake.activeTags.size,
    ]).toEqual([1, 0]);
  });
});

describe("the end of the countdown", () => {
  it("logs done once info shows that the dose is gone", async () => {
    const { readLog, tapDose } = await startDosing();

    await tapDose(5);
    await advanceTimers(5000);

    expect(await readLog()).toMatchObject([
      { result: "done", requestedSec: 5, actualSec: 5 },
    ]);
  });

  it("logs failed and frees the module after three info timeouts", async () => {
    const { module, readLog, tapDose, getPhase } = await startDosing();
    await tapDose(5);

    module.setAckMode("silent");
    await advanceTimers(10_000);

    expect(await readLog()).toMatchObject([
      { result: "failed", failure: "endNotConfirmed" },
    ]);
    expect(getPhase()).toBeNull();
  });

  it("logs failed when the dose vanishes early", async () => {
    const { module, services, readLog, tapDose } = await startDosing();
    await tapDose(30);
    await advanceTimers(4000);

    module.pumps.endRun();
    void services.link.refreshInfo();
    await advanceTimers(100);

    expect(await readLog()).toMatchObject([{ result: "failed", actualSec: 4 }]);
  });

  it.each([3_600_000, -3_600_000])(
    "is unaffected by a clock jump of %i ms",
    async (jumpMs) => {
      const { readLog, tapDose, getPhase } = await startDosing();
      await tapDose(10);

      jest.setSystemTime(Date.now() + jumpMs);
      await advanceTimers(9000);
      const phaseBeforeEnd = getPhase();
      await advanceTimers(1000);

      expect(phaseBeforeEnd).toBe("running");
      expect(await readLog()).toMatchObject([
        { result: "done", actualSec: 10 },
      ]);
    },
  );

  it("logs done when the dose ended while the phone slept", async () => {
    const { dependencies, module, readLog, tapDose } = await startDosing();
    await tapDose(30);

    dependencies.appState.setForeground(false);
    module.pumps.endRun();
    jest.setSystemTime(Date.now() + 60_000);
    dependencies.appState.setForeground(true);
    await advanceTimers(100);

    expect(await readLog()).toMatchObject([{ result: "done", actualSec: 30 }]);
  });
});

describe("Stop", () => {
  it("logs stopped with the elapsed seconds", async () => {
    const { dosing, readLog, tapDose } = await startDosing();
    await tapDose(20);
    await advanceTimers(12_000);

    void dosing.stopDose();
    await advanceTimers(100);

    expect(await readLog()).toMatchObject([
      { result: "stopped", requestedSec: 20, actualSec: 12 },
    ]);
  });

  it("counts the time that the phone slept", async () => {
    const { dosing, readLog, tapDose } = await startDosing();
    await tapDose(60);
    jest.setSystemTime(Date.now() + 40_000);

    void dosing.stopDose();
    await advanceTimers(100);

    expect(await readLog()).toMatchObject([{ actualSec: 40 }]);
  });

  it("is sent after a reconnect when it was tapped with the link down", async () => {
    const { dosing, module, tapDose } = await startDosing();
    await tapDose(60);
    module.dropLink();

    void dosing.stopDose();
    await advanceTimers(3000);

    expect(module.pumps.isRunning).toBe(false);
  });

  it("raises the alert when it is acknowledged and the pump runs on", async () => {
    const { dosing, module, services, tapDose } = await startDosing();
    module.pumps.setFault("ignoresStop");
    await tapDose(60);

    void dosing.stopDose();
    await advanceTimers(1200);

    expect(services.availability.blockReason).toBe("pumpAlert");
  });

  it("is written while storage hangs", async () => {
    const { dosing, dependencies, module, tapDose } = await startDosing();
    await tapDose(20);
    dependencies.database.runAsync = () => new Promise(() => {});

    void dosing.stopDose();

    expect(module.pumps.isRunning).toBe(false);
  });

  describe.each(["silent", "busy"])("in ack mode %s", (ackMode) => {
    async function failStop() {
      const context = await startDosing();
      await context.tapDose(60);
      context.module.setAckMode(ackMode);
      void context.dosing.stopDose();
      await advanceTimers(10_000);
      return context;
    }

    it("is resent once", async () => {
      const { module } = await failStop();

      expect(listCommands(module, "stop")).toHaveLength(2);
    });

    it("raises an alert that blocks doses", async () => {
      const { tapDose } = await failStop();

      const { outcome } = await tapDose();

      expect(await outcome).toEqual({ status: "blocked", reason: "pumpAlert" });
    });

    it("ends the entry as failed, also once the pump is off", async () => {
      const { module, readLog } = await failStop();

      module.setAckMode("normal");
      await advanceTimers(60_000);

      expect(await readLog()).toMatchObject([
        { result: "failed", failure: "stopNotConfirmed" },
      ]);
    });
  });
});

describe("a dose with no ack", () => {
  async function timeOutDose() {
    const context = await startDosing();
    context.module.setAckMode("silent");
    await context.tapDose(10);
    await advanceTimers(3000);
    return context;
  }

  it("is logged as failed with its start not confirmed", async () => {
    const { readLog } = await timeOutDose();

    expect(await readLog()).toMatchObject([
      { result: "failed", failure: "startNotConfirmed" },
    ]);
  });

  it("is never resent", async () => {
    const { module } = await timeOutDose();

    module.setAckMode("normal");
    await advanceTimers(60_000);

    expect(listCommands(module, "dose")).toHaveLength(1);
  });

  it.each([
    [9000, "doseUnconfirmed"],
    [10_000, null],
  ])("after %i ms more gives block reason %s", async (elapsedMs, expected) => {
    const { services } = await timeOutDose();

    await advanceTimers(elapsedMs);

    expect(services.availability.blockReason).toBe(expected);
  });

  it("frees the module as soon as info shows no pump", async () => {
    const { module, services } = await timeOutDose();

    module.setAckMode("normal");
    await advanceTimers(1100);

    expect(services.availability.blockReason).toBeNull();
  });

  it("returns to running on a late ack", async () => {
    const { module, getPhase } = await timeOutDose();
    const [{ id }] = listCommands(module, "dose");

    module.sendRawAck(JSON.stringify({ id, ok: true }));

    expect(getPhase()).toBe("running");
  });

  it("ends as done in the same entry when info shows it running", async () => {
    const { module, readLog, tapDose } = await startDosing();
    module.acks.dropNextAcks(1, "dose");

    await tapDose(10);
    await advanceTimers(12_000);

    expect(await readLog()).toMatchObject([{ result: "done", actualSec: 10 }]);
  });
});

describe("an interruption after the ack", () => {
  it("logs the time known to have run when the link drops", async () => {
    const { module, readLog, tapDose } = await startDosing();
    await tapDose(30);
    await advanceTimers(7000);

    module.setPowerState("off");
    await advanceTimers(60_000);

    expect(await readLog()).toMatchObject([
      { result: "failed", failure: "endNotConfirmed", actualSec: 7 },
    ]);
  });

  it("logs the time known to have run when the app is killed", async () => {
    const { app, readLog, tapDose } = await startDosing();
    await tapDose(30);
    await advanceTimers(7000);

    app.dispose();
    await advanceTimers(60_000);

    expect(await readLog()).toMatchObject([
      { result: "failed", failure: "endNotConfirmed", actualSec: 7 },
    ]);
  });

  it("ends as done in the same entry after a reconnect", async () => {
    const { module, readLog, tapDose } = await startDosing();
    await tapDose(30);

    module.dropLink();
    await advanceTimers(32_000);

    expect(await readLog()).toMatchObject([{ result: "done", actualSec: 30 }]);
  });

  it("ends as stopped in the same entry after a restart", async () => {
    const { app, dependencies, module, readLog, tapDose } = await startDosing();
    await tapDose(30);
    app.dispose();
    await advanceTimers(9500);
    const { dosing } = getModuleServices(
      await startServices(dependencies),
      module,
    );

    void dosing.stopDose();
    await advanceTimers(100);

    expect(await readLog()).toMatchObject([
      { result: "stopped", actualSec: expect.closeTo(10, -0.5) },
    ]);
  });
});

describe("a dose that this app did not send", () => {
  it("gets one entry of the first remainingSec seen", async () => {
    const { module, services, readLog } = await startDosing();
    module.pumps.startForeignDose("nutrient", 20);
    await advanceTimers(5000);

    void services.link.refreshInfo();
    await advanceTimers(5000);
    void services.link.refreshInfo();
    await advanceTimers(15_000);

    expect(await readLog()).toMatchObject([
      { kind: "external", pump: "nutrient", requestedSec: 15, result: "done" },
    ]);
  });

  it("is shown running after a busy refusal", async () => {
    const { dosing, module, tapDose } = await startDosing();
    module.pumps.startForeignDose("nutrient", 20);

    await tapDose();

    expect(dosing.store.getState().activeDose).toMatchObject({
      phase: "running",
      dose: { pump: "nutrient" },
    });
  });
});

describe("a pump that runs past its end", () => {
  async function overrunDose(fault) {
    const context = await startDosing();
    context.module.pumps.setFault(fault);
    await context.tapDose(1);
    return context;
  }

  it.each([
    [3500, 0],
    [4100, 1],
  ])(
    "after %i ms has received %i stop commands",
    async (elapsedMs, expectedCount) => {
      const { module } = await overrunDose("ignoresTimer");

      await advanceTimers(elapsedMs);

      expect(listCommands(module, "stop")).toHaveLength(expectedCount);
    },
  );

  it.each([
    ["ignoresTimer", null],
    ["ignoresStop", "pumpAlert"],
  ])("with fault %s leaves block reason %s", async (fault, expected) => {
    const { services } = await overrunDose(fault);

    await advanceTimers(20_000);

    expect(services.availability.blockReason).toBe(expected);
  });

  it("is stopped by the resend when the first stop is refused", async () => {
    const { module } = await overrunDose("ignoresTimer");
    module.acks.rejectNextCommand("stop", "busy");

    await advanceTimers(6000);

    expect(module.pumps.isRunning).toBe(false);
  });

  it("is stopped when the module answers again after three info timeouts", async () => {
    const { module } = await overrunDose("ignoresTimer");
    module.setAckMode("silent");
    await advanceTimers(10_000);

    module.setAckMode("normal");
    await advanceTimers(2000);

    expect(module.pumps.isRunning).toBe(false);
  });

  it("frees the module when the alert is dismissed", async () => {
    const { dosing, services } = await overrunDose("ignoresStop");
    await advanceTimers(10_000);

    dosing.dismissAlert();

    expect(services.availability.blockReason).toBeNull();
  });
});
