import { FakeModule } from "@test/fakes/module/fake-module";
import { installFakeTimers } from "@test/support/fake-timers";
import { startConnectedModule } from "@test/support/start-services";

installFakeTimers();

describe("5 minutes of notifications that arrive at once", () => {
  const QUEUED_PH = 3.33;

  /** The burst arrives while a dose's measurement and a log entry are both due. */
  async function deliverBurst(isBeforeForeground) {
    const context = await startConnectedModule();
    const { dependencies, module, services } = context;
    void services.dosing.startDose({
      pump: "phUp",
      requestedSec: 1,
      valueBefore: 6.12,
    });
    await jest.advanceTimersByTimeAsync(2000);
    module.setReadingFrame("");
    dependencies.appState.setForeground(false);
    await jest.advanceTimersByTimeAsync(6 * 60_000);

    if (!isBeforeForeground) dependencies.appState.setForeground(true);
    for (let count = 0; count < 300; count += 1) {
      module.sendReadingFrame(
        `{"ph":${QUEUED_PH},"ec":1.84,"t":21.4,"st":[1,1,1]}`,
      );
    }
    dependencies.appState.setForeground(true);
    await jest.advanceTimersByTimeAsync(2000);
    return context;
  }

  describe.each([
    ["before", true],
    ["after", false],
  ])(
    "just %s the return to the foreground",
    (_description, isBeforeForeground) => {
      it("are not charted", async () => {
        const { liveReadings } = (await deliverBurst(isBeforeForeground))
          .services;

        expect([
          ...liveReadings.buffer.listReadings(Date.now()).map(({ ph }) => ph),
          ...liveReadings.store
            .getState()
            .sparklines.ph.map(({ value }) => value),
        ]).not.toContain(QUEUED_PH);
      });

      it("are not logged", async () => {
        const { database } = (await deliverBurst(isBeforeForeground))
          .dependencies;

        expect(await database.getAllAsync("SELECT ph FROM readings")).toEqual([
          { ph: 6.12 },
        ]);
      });

      it("are not learned from", async () => {
        const { database } = (await deliverBurst(isBeforeForeground))
          .dependencies;

        expect(
          await database.getAllAsync("SELECT value_after FROM doses"),
        ).toEqual([{ value_after: null }]);
      });
    },
  );
});

describe("frames of 512 bytes, 100 times a second for a minute", () => {
  async function floodModule() {
    const { module, services } = await startConnectedModule(
      new FakeModule({ mtu: 517 }),
    );
    const { liveReadings } = services;
    const onUpdate = jest.fn();
    liveReadings.store.subscribe(onUpdate);
    const frame = `${'{"ph":6.3,"ec":1.84,"t":21.4,"padding":"'.padEnd(510, "x")}"}`;
    setInterval(() => module.sendReadingFrame(frame), 10);
    jest.advanceTimersByTime(60_000);
    return { liveReadings, onUpdate };
  }

  it("update the screens at most twice a second", async () => {
    const { onUpdate } = await floodModule();

    expect(onUpdate.mock.calls.length).toBeLessThanOrEqual(121);
  });

  it("add at most two readings a second to the buffer", async () => {
    const { liveReadings } = await floodModule();

    const readings = liveReadings.buffer.listReadings(Date.now());
    expect(readings.length).toBeLessThanOrEqual(122);
    expect(readings.map(({ ph }) => ph)).toContain(6.3);
  });
});
