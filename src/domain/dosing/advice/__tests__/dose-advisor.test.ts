import { moveClockInBackground } from "@test/support/dose-advice";
import { installFakeTimers } from "@test/support/fake-timers";
import {
  type ConnectedModule,
  getModuleServices,
  startConnectedModule,
  startServices,
} from "@test/support/start-services";
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from "@/domain/common/time";
import type { Pump } from "@/domain/dosing/dose-event";
import type { EntryKind } from "@/domain/journal/journal-entry";
import { sumDoses } from "../dose-history";
import { findSafeguards } from "../safeguards";

installFakeTimers();

const MIXING_MS = 5 * MS_PER_MINUTE;

let fixture: ConnectedModule;

beforeEach(async () => {
  fixture = await startConnectedModule();
  await setReading({ ph: 6.63 });
});

afterEach(() => fixture.app.dispose());

const getAdvisor = () => fixture.services.doseAdvisor;
const getHistory = () => getAdvisor().history.store.getState();
const getSafeguardKinds = (pump: Pump) =>
  findSafeguards(getAdvisor().getContext(), { pump, runSec: 1 }).map(
    ({ kind }) => kind,
  );

async function setReading(values: object) {
  fixture.module.setReadingFrame(
    JSON.stringify({ ph: 6, ec: 1.6, t: 21, st: [1, 1, 1], ...values }),
  );
  await jest.advanceTimersByTimeAsync(1100);
}

async function runDose(pump: Pump, runSec: number) {
  void getAdvisor().startDose({ pump, runSec });
  await jest.advanceTimersByTimeAsync(runSec * 1000 + 1500);
}

/** Moves the clock in the background, as sleep does, then delivers a frame. */
async function skipTime(durationMs: number) {
  moveClockInBackground(fixture.dependencies, durationMs);
  await jest.advanceTimersByTimeAsync(1100);
}

async function jumpClock(jumpMs: number) {
  jest.setSystemTime(Date.now() + jumpMs);
  await jest.advanceTimersByTimeAsync(1100);
}

async function finishMixing(values: object = { ph: 6.21 }) {
  await setReading(values);
  await skipTime(MIXING_MS);
}

async function restartServices() {
  fixture.app.dispose();
  const app = await startServices(fixture.dependencies);
  fixture = {
    ...fixture,
    app,
    services: getModuleServices(app, fixture.module),
  };
}

async function saveEntry(kind: EntryKind, occurredAt = Date.now()) {
  await fixture.app.journal.saveEntry(
    fixture.module.hardwareId,
    { kind, occurredAt, note: "", volumeMl: null },
    "entry",
  );
  await jest.advanceTimersByTimeAsync(0);
}

function listStoredValues() {
  return fixture.dependencies.database.getAllAsync(
    "SELECT value_before AS before, value_after AS after FROM doses ORDER BY rowid",
    [],
  );
}

describe("measured response", () => {
  it("stores the settled readings before the dose and after its mixing time", async () => {
    await runDose("phDown", 4);
    await finishMixing();
    await setReading({ ph: 6.1 });

    expect(await listStoredValues()).toEqual([{ before: 6.63, after: 6.21 }]);
  });

  it("waits for a stable reading", async () => {
    await runDose("phDown", 4);
    await finishMixing({ ph: 6.3, st: [0, 1, 1] });
    await setReading({ ph: 6.21 });

    expect(getHistory().responses).toMatchObject([{ valueAfter: 6.21 }]);
  });

  it("measures back-to-back runs as one", async () => {
    await runDose("phDown", 4);
    await runDose("phDown", 2);
    await finishMixing();

    expect(getHistory().responses).toEqual([
      { pump: "phDown", runSec: 6, valueBefore: 6.63, valueAfter: 6.21 },
    ]);
  });

  it("learns from a stopped dose by actualSec", async () => {
    void getAdvisor().startDose({ pump: "phDown", runSec: 20 });
    await jest.advanceTimersByTimeAsync(3000);
    void fixture.services.dosing.stopDose();
    await finishMixing();

    expect(getHistory().responses).toMatchObject([{ runSec: 3 }]);
  });

  it("completes after a restart", async () => {
    await runDose("phDown", 4);
    await restartServices();
    await finishMixing();

    expect(getHistory().responses).toMatchObject([
      { valueBefore: 6.63, valueAfter: 6.21 },
    ]);
  });

  it.each<[string, () => Promise<unknown>]>([
    ["a top-up", () => saveEntry("topUp")],
    ["another pump", () => runDose("phUp", 1)],
    ["an hour with no reading", () => skipTime(MS_PER_HOUR)],
    ["a learning reset", () => getAdvisor().history.resetLearning(["phDown"])],
    [
      "a calibration",
      async () => {
        const moduleId = fixture.module.hardwareId;
        await fixture.dependencies.database.runAsync(
          `INSERT INTO calibrations (id, module_id, probe, mode, points_json, completed_at, status)
           VALUES ('1', ?, 'ph', 'single', '[]', ?, 'ok')`,
          [moduleId, Date.now()],
        );
        fixture.app.repositoryContext.reportChange({
          table: "calibrations",
          moduleId,
        });
      },
    ],
    [
      "a run that this app did not start",
      async () => {
        fixture.module.pumps.startForeignDose("phDown", 3);
        void fixture.services.link.refreshInfo();
        await jest.advanceTimersByTimeAsync(5000);
      },
    ],
    [
      "an unconfirmed run",
      async () => {
        fixture.module.setAckMode("silent");
        await runDose("phDown", 3);
        fixture.module.setAckMode("normal");
        await jest.advanceTimersByTimeAsync(5000);
      },
    ],
  ])("measures nothing after %s", async (_, disturb) => {
    await runDose("phDown", 4);
    await disturb();
    await finishMixing();

    expect(getHistory().responses).toEqual([]);
  });

  it("measures nothing when the reading before was settling", async () => {
    await setReading({ ph: 6.63, st: [0, 1, 1] });
    await runDose("phDown", 4);
    await finishMixing();

    expect(await listStoredValues()).toEqual([{ before: null, after: null }]);
  });

  it("drops a response when a top-up is back-dated into its measurement", async () => {
    await runDose("phDown", 4);
    await finishMixing();
    await saveEntry("topUp", Date.now() - 2 * MS_PER_MINUTE);

    expect(getHistory().responses).toEqual([]);
  });

  it("resets only the chosen pump, across a restart", async () => {
    await runDose("phDown", 4);
    await finishMixing();
    await runDose("nutrient", 4);
    await finishMixing({ ec: 1.7 });
    await getAdvisor().history.resetLearning(["phDown"]);
    await restartServices();

    expect(getHistory().responses).toMatchObject([{ pump: "nutrient" }]);
  });

  it("keeps the log's readings after a reset", async () => {
    await runDose("phDown", 4);
    await finishMixing();
    await getAdvisor().history.resetLearning(["phDown"]);

    expect(await listStoredValues()).toEqual([{ before: 6.63, after: 6.21 }]);
  });
});

describe("mixing", () => {
  it("survives a restart", async () => {
    await runDose("phDown", 1);
    await restartServices();

    expect(getSafeguardKinds("phDown")).toEqual(["mixing"]);
  });

  it("starts when a pump that overran is confirmed off", async () => {
    fixture.module.pumps.setFault("ignoresStop");
    await runDose("phDown", 1);
    await jest.advanceTimersByTimeAsync(5000);
    await skipTime(2 * MIXING_MS);
    fixture.module.pumps.setFault("none");
    await jest.advanceTimersByTimeAsync(2000);

    expect(getSafeguardKinds("phDown")).toEqual(["mixing"]);
  });

  it("does not start for a rejected dose", async () => {
    fixture.module.setAckMode("busy");
    await runDose("phDown", 1);

    expect(getSafeguardKinds("phDown")).toEqual([]);
  });

  it("starts with a hand adjustment", async () => {
    await saveEntry("phAdjusted");

    expect(getSafeguardKinds("phDown")).toEqual(["mixing"]);
  });

  it("ends when the hand adjustment is moved to an earlier time", async () => {
    await saveEntry("phAdjusted");
    await saveEntry("phAdjusted", Date.now() - MS_PER_HOUR);

    expect(getSafeguardKinds("phDown")).toEqual([]);
  });
});

describe("a jump of the clock", () => {
  async function restartWithClockSetBack() {
    fixture.app.dispose();
    jest.setSystemTime(Date.now() - MS_PER_DAY);
    await restartServices();
  }

  describe.each([-MS_PER_DAY, MS_PER_DAY])("by %i ms", (jumpMs) => {
    it("does not end mixing early", async () => {
      await runDose("phDown", 1);
      await jumpClock(jumpMs);
      await skipTime(MIXING_MS - 10_000);

      expect(getSafeguardKinds("phDown")).toEqual(["mixing"]);
    });

    it("does not extend mixing", async () => {
      await runDose("phDown", 1);
      await skipTime(MIXING_MS - 10_000);
      await jumpClock(jumpMs);
      await skipTime(10_000);

      expect(getSafeguardKinds("phDown")).toEqual([]);
    });

    it("does not end a hand adjustment's mixing when the journal reloads", async () => {
      await saveEntry("phAdjusted");
      await jumpClock(jumpMs);
      await getAdvisor().history.reloadDisturbances();

      expect(getSafeguardKinds("phDown")).toEqual(["mixing"]);
    });

    it("does not reset the 24-hour limit", async () => {
      await getAdvisor().settings.updateSettings({
        dailyLimitSec: { phDown: 5 },
      });
      await runDose("phDown", 5);
      await jumpClock(jumpMs);

      expect(getSafeguardKinds("phDown")).toContain("dailyLimit");
    });
  });

  it("does not skip the confirmation before the next reading", async () => {
    await runDose("phDown", 1);
    jest.setSystemTime(Date.now() + MS_PER_HOUR);

    expect(getAdvisor().needsConfirmation({ pump: "phDown", runSec: 1 })).toBe(
      true,
    );
  });

  it("does not measure a dose that is still mixing", async () => {
    await runDose("phDown", 4);
    await jumpClock(2 * MIXING_MS);

    expect(getHistory().responses).toEqual([]);
  });

  it.each<[string, () => Promise<void>]>([
    ["in the background", () => skipTime(-MS_PER_DAY)],
    ["before a restart", restartWithClockSetBack],
  ])("back %s, then forward again, does not end mixing", async (_, setBack) => {
    await runDose("phDown", 1);
    await setBack();
    await skipTime(MS_PER_DAY);

    expect(getSafeguardKinds("phDown")).toEqual(["mixing"]);
  });

  it("back before a restart ends mixing within the mixing time", async () => {
    await runDose("phDown", 1);
    await restartWithClockSetBack();
    await skipTime(MIXING_MS);

    expect(getSafeguardKinds("phDown")).toEqual([]);
  });

  it("back before a restart discards the pending measurement", async () => {
    await runDose("phDown", 4);
    await restartWithClockSetBack();
    await skipTime(MIXING_MS);
    await finishMixing();

    expect(getHistory().responses).toEqual([]);
  });
});

describe("repeated nutrient runs", () => {
  async function listQuestions(values: object, runCount = 4) {
    await setReading(values);
    const questions: boolean[] = [];
    for (let index = 0; index < runCount; index += 1) {
      questions.push(
        getAdvisor().needsConfirmation({ pump: "nutrient", runSec: 2 }),
      );
      await runDose("nutrient", 2);
    }
    return questions;
  }

  it.each([
    [
      "once while EC is below the band",
      { ec: 0.8 },
      [false, true, false, false],
    ],
    ["once for a fresh fill", { ec: 0.05 }, [true, false, false, false]],
    ["each time while EC is in band", { ec: 1.6 }, [false, true, true, true]],
    [
      "each time with unplugged probes",
      { ph: 7, ec: 0, t: -1023 },
      [true, true, true, true],
    ],
  ])("ask %s", async (_, values, expected) => {
    expect(await listQuestions(values)).toEqual(expected);
  });

  it("ask again when EC falls under 0.2 mS/cm", async () => {
    await listQuestions({ ec: 0.8 }, 2);
    await setReading({ ec: 0.05 });

    expect(getSafeguardKinds("nutrient")).toEqual(["lowEc"]);
  });

  it("ask again in a later series", async () => {
    await listQuestions({ ec: 0.8 }, 2);
    await finishMixing({ ec: 0.9 });

    expect(await listQuestions({ ec: 0.9 }, 2)).toEqual([false, true]);
  });
});

describe("millilitres", () => {
  it("totals each dose at the flow rate of its time", async () => {
    await runDose("phDown", 1);
    for (const flowRate of [1, 2]) {
      await getAdvisor().settings.updateSettings({
        flowRateMlPerSec: { phDown: flowRate },
      });
      await runDose("phDown", 3);
    }

    expect(sumDoses(getHistory(), "phDown", 0)).toEqual({
      runSec: 7,
      volumeMl: 9,
      isVolumePartial: true,
    });
  });

  it.each([false, true])(
    "keeps a flow measurement out of the history (restart: %s)",
    async (isRestarted) => {
      void fixture.services.dosing.startDose({
        pump: "phDown",
        requestedSec: 5,
        kind: "flowMeasurement",
      });
      await jest.advanceTimersByTimeAsync(7000);
      if (isRestarted) await restartServices();

      expect(getHistory().doses).toEqual([]);
    },
  );
});

it("loads a pump's last dose when it is older than 7 days", async () => {
  await runDose("phUp", 1);
  await runDose("phUp", 2);
  await skipTime(30 * MS_PER_DAY);
  await restartServices();

  expect(getHistory().doses).toMatchObject([{ requestedSec: 2 }]);
});

it("leaves the settings unchanged when their write fails", async () => {
  fixture.dependencies.database.isDiskFull = true;

  await expect(
    getAdvisor().settings.updateSettings({ mixingMinutes: 10 }),
  ).rejects.toThrow();
  expect(getAdvisor().settings.store.getState().mixingMinutes).toBe(5);
});
