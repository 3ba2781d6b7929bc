import { createTestDependencies } from "@test/fakes/create-test-dependencies";
import { FakeModule } from "@test/fakes/module/fake-module";
import { installFakeTimers, TEST_START_TIME } from "@test/support/fake-timers";
import { seedSavedModules } from "@test/support/seed-installation";
import { storeReadings } from "@test/support/stored-readings";
import range from "lodash/range";
import { MS_PER_MINUTE } from "@/domain/common/time";
import { getDisplayUnit } from "@/domain/readings/display-unit";
import { ReadingBuffer } from "@/domain/readings/reading-buffer";
import { DEFAULT_SETTINGS } from "@/domain/settings/settings";
import { SqlChartRepository } from "@/storage/history/sql-chart-repository";
import { ChartLoader } from "../chart-loader";
import {
  CHART_PERIODS,
  type ChartPeriod,
  PERIOD_DURATIONS,
} from "../chart-period";
import { getInTargetPercent, mergeBuckets } from "../reading-bucket";

installFakeTimers();

const getPastTime = (ageMinutes: number) =>
  TEST_START_TIME - Math.round(ageMinutes * MS_PER_MINUTE);

/** Readings are pairs of an age in minutes and a pH. */
async function createHistory() {
  const dependencies = createTestDependencies({
    modules: ["tent", "other"].map(
      (id) => new FakeModule({ hardwareId: id, bleDeviceId: id }),
    ),
  });
  await seedSavedModules(dependencies);
  const { database } = dependencies;
  const loader = new ChartLoader(new SqlChartRepository(database));
  const buffer = new ReadingBuffer();
  const source = { moduleId: "tent", sensor: "ph", buffer } as const;
  const loadChart = (period: ChartPeriod) =>
    loader.loadChart(
      source,
      period,
      { min: 5.5, max: 6.5 },
      getDisplayUnit("ph", DEFAULT_SETTINGS),
    );
  return {
    database,
    loadChart,
    loadTotal: async (period: ChartPeriod) =>
      mergeBuckets((await loadChart(period)).buckets),
    loadBaseline: () => loader.loadBaseline(source),
    logReadings: (readings: [number, number | null][], moduleId = "tent") =>
      storeReadings(
        database,
        moduleId,
        readings.map(([age, ph]) => ({ takenAt: getPastTime(age), ph })),
      ),
    /** One reading a second, from the first age up to the second. */
    bufferReadings: (startAge: number, endAge: number, ph: number) => {
      for (const ageSec of range(startAge * 60, endAge * 60)) {
        const takenAt = getPastTime(ageSec / 60);
        buffer.addReading({ takenAt, ph, ecMsCm: null, tempC: null });
      }
    },
  };
}

describe("loadChart", () => {
  it.each(CHART_PERIODS)(
    "puts every reading of %s in one of at most 400 buckets",
    async (period) => {
      const history = await createHistory();
      const stepMinutes =
        PERIOD_DURATIONS[period].totalMs / MS_PER_MINUTE / 900;
      await history.logReadings(range(901).map((i) => [i * stepMinutes, 6]));

      const { buckets } = await history.loadChart(period);

      expect(buckets.length).toBeLessThanOrEqual(400);
      expect(mergeBuckets(buckets).sampledMs).toBe(901 * MS_PER_MINUTE);
    },
  );

  it("keeps one-minute spikes in a 90-day chart", async () => {
    const history = await createHistory();
    const spikes: Record<number, number> = { 100: 9.1, 101: 3.2 };
    await history.logReadings(range(720).map((age) => [age, spikes[age] ?? 6]));

    expect(await history.loadTotal("90d")).toMatchObject({
      low: 3.2,
      high: 9.1,
    });
  });

  it("leaves out probe errors, other modules and times outside the period", async () => {
    const history = await createHistory();
    await history.logReadings([
      [1441, 4],
      [11, null],
      [10, 6],
      [9, null],
      [-1, 8],
    ]);
    await history.logReadings([[10, 7]], "other");

    expect((await history.loadChart("24h")).buckets).toMatchObject([
      { firstAt: getPastTime(10), lastAt: getPastTime(10), low: 6, high: 6 },
    ]);
  });

  it("counts a value that displays as the band's limit as in target", async () => {
    const history = await createHistory();
    await history.logReadings([
      [2, 6.504],
      [1, 6.51],
    ]);

    expect(getInTargetPercent(await history.loadTotal("24h"))).toBe(50);
  });

  it("does not round one excursion up to 100% in target", async () => {
    const history = await createHistory();
    await history.logReadings(range(1000).map((age) => [age, age ? 6 : 7]));

    expect(getInTargetPercent(await history.loadTotal("24h"))).toBe(99);
  });

  it("weighs the log and the buffer by time, and counts their overlap once", async () => {
    const history = await createHistory();
    await history.logReadings(
      range(20, 0).map((age) => [age, age > 10 ? 6 : 7]),
    );
    history.bufferReadings(10, 0, 7);

    expect((await history.loadTotal("1h")).average).toBeCloseTo(6.5, 6);
  });

  it("lists the doses that moved this sensor in the reservoir", async () => {
    const { database, loadChart } = await createHistory();
    for (const [age, kind, pump] of [
      [4, "reservoir", "phDown"],
      [3, "flowMeasurement", "phDown"],
      [2, "reservoir", "nutrient"],
      [1, "external", "phUp"],
    ] as const) {
      await database.runAsync(
        `INSERT INTO doses (id, module_id, command_id, kind, pump, requested_sec, actual_sec, started_at, result)
         VALUES (?, 'tent', 'a1', ?, ?, 5, 5, ?, 'done')`,
        [age, kind, pump, getPastTime(age)],
      );
    }

    expect((await loadChart("24h")).doses).toMatchObject([
      { pump: "phDown", startedAt: getPastTime(4) },
      { pump: "phUp", startedAt: getPastTime(1) },
    ]);
  });
});

describe("loadBaseline", () => {
  it("returns the last value logged before this visit", async () => {
    const history = await createHistory();
    await history.logReadings([
      [1500, 5.9],
      [1499, 6],
      [1498, null],
      [2, 6.2],
    ]);
    history.bufferReadings(2, 0, 6.2);

    expect(await history.loadBaseline()).toEqual({
      kind: "lastVisit",
      takenAt: getPastTime(1499),
      value: 6,
    });
  });

  it("starts a new visit after a gap in the buffer", async () => {
    const history = await createHistory();
    await history.logReadings([[30, 6]]);
    history.bufferReadings(30, 29, 6);
    history.bufferReadings(1, 0, 6.2);

    expect(await history.loadBaseline()).toMatchObject({
      kind: "lastVisit",
      value: 6,
    });
  });

  it("returns null on the first visit", async () => {
    const history = await createHistory();
    await history.logReadings([[2, 6.2]]);
    history.bufferReadings(2, 0, 6.2);

    expect(await history.loadBaseline()).toBeNull();
  });

  it("returns the value of an hour ago once the visit is that long", async () => {
    const history = await createHistory();
    history.bufferReadings(60, 30, 6);
    history.bufferReadings(30, 0, 6.1);

    expect(await history.loadBaseline()).toMatchObject({
      kind: "hourAgo",
      value: 6,
    });
  });
});
