import { createTestDependencies } from "@test/fakes/create-test-dependencies";
import { FakeModule } from "@test/fakes/module/fake-module";
import { installFakeTimers, TEST_START_TIME } from "@test/support/fake-timers";
import {
  seedSavedModules,
  seedSettings,
} from "@test/support/seed-installation";
import { startServices } from "@test/support/start-services";
import {
  listStoredReadings,
  storeReadings,
} from "@test/support/stored-readings";
import { MS_PER_DAY } from "@/domain/common/time";
import { PURGE_DELAY_MS } from "../reading-retention";

installFakeTimers();

/** Starts the app with one module per list. A list holds the age in days of each reading. */
async function startWithReadings(...agesByModule: number[][]) {
  const modules = agesByModule.map(
    (_, index) =>
      new FakeModule({ hardwareId: `id-${index}`, bleDeviceId: `${index}` }),
  );
  const dependencies = createTestDependencies({ modules });
  await seedSavedModules(dependencies);
  seedSettings(dependencies, { logEnabled: false });
  for (const [moduleIndex, ages] of agesByModule.entries()) {
    await storeReadings(
      dependencies.database,
      `id-${moduleIndex}`,
      ages.map((age, index) => ({
        takenAt: TEST_START_TIME - age * MS_PER_DAY + index,
        ph: 6,
      })),
    );
  }
  const app = await startServices(dependencies);
  const listAges = async () => {
    await jest.advanceTimersByTimeAsync(0);
    return (await listStoredReadings(dependencies.database)).map(
      ({ takenAt }) => Math.round((TEST_START_TIME - takenAt) / MS_PER_DAY),
    );
  };
  return { retention: app.readingHistory.retention, dependencies, listAges };
}

const waitForPurge = () => jest.advanceTimersByTimeAsync(PURGE_DELAY_MS);

describe("the purge at start", () => {
  it("has not run when the services are ready", async () => {
    const { listAges } = await startWithReadings([91, 89, 1]);

    expect(await listAges()).toEqual([91, 89, 1]);
  });

  it("deletes the readings older than 90 days", async () => {
    const { listAges } = await startWithReadings([91, 89, 1]);

    await waitForPurge();

    expect(await listAges()).toEqual([89, 1]);
  });

  it("deletes exactly half of the readings without asking, over several batches", async () => {
    const keptAges = Array(2500).fill(1);
    const { listAges } = await startWithReadings([
      ...Array(2500).fill(95),
      ...keptAges,
    ]);

    await waitForPurge();

    expect(await listAges()).toEqual(keptAges);
  });

  it("holds back only the module that would lose over half", async () => {
    const { listAges, retention } = await startWithReadings(
      [99, 98, 3],
      [95, 2, 1],
    );

    await waitForPurge();

    expect(await listAges()).toEqual([99, 98, 3, 2, 1]);
    expect(retention.store.getState().heldPurges).toMatchObject([
      { moduleId: "id-0", readingCount: 2 },
    ]);
  });

  it("deletes nothing on confirmation once the clock has been corrected", async () => {
    const { listAges, retention } = await startWithReadings([3, 2, 1]);
    jest.setSystemTime(TEST_START_TIME + 365 * MS_PER_DAY);
    await waitForPurge();

    jest.setSystemTime(TEST_START_TIME);
    retention.confirmHeldPurges();

    expect(await listAges()).toEqual([3, 2, 1]);
  });
});

describe("changeRetention", () => {
  it("deletes no more than was confirmed when the clock jumps ahead", async () => {
    const { listAges, retention } = await startWithReadings([10, 5]);
    const purges = await retention.planPurges(7);

    jest.setSystemTime(TEST_START_TIME + 365 * MS_PER_DAY);
    await retention.changeRetention(7, purges);

    expect(await listAges()).toEqual([5]);
  });

  it("deletes nothing when the setting cannot be saved", async () => {
    const { dependencies, listAges, retention } = await startWithReadings([10]);
    const purges = await retention.planPurges(7);
    dependencies.settingsStorage.isDiskFull = true;

    await expect(retention.changeRetention(7, purges)).rejects.toThrow();

    expect(await listAges()).toEqual([10]);
  });
});
