import { installFakeTimers } from "@test/support/fake-timers";
import { startConnectedModule } from "@test/support/start-services";

installFakeTimers();

async function startReadings() {
  const { dependencies, module, services } = await startConnectedModule();
  const { liveReadings } = services;
  return {
    dependencies,
    module,
    liveReadings,
    getState: liveReadings.store.getState,
    /** Sends one frame a second. */
    sendFrames: async (frames) => {
      for (const frame of frames) {
        module.setReadingFrame(JSON.stringify(frame));
        await jest.advanceTimersByTimeAsync(1000);
      }
    },
  };
}

const alternateValues = (key, values, frameCount) =>
  Array.from({ length: frameCount }, (_, index) => ({
    [key]: values[index % 2],
  }));

it("reads the specification's example frame", async () => {
  const { getState, sendFrames } = await startReadings();

  await sendFrames([
    { ph: 6.12, ec: 1.84, t: 21.4, st: [1, 1, 0], mv: [12.3, 402.1] },
  ]);

  expect(getState().reading).toMatchObject({
    ph: 6.12,
    ecMsCm: 1.84,
    tempC: 21.4,
    phStable: true,
    ecStable: true,
    tempStable: false,
    phMv: 12.3,
    ecMv: 402.1,
  });
});

it.each([
  [
    { ph: 0, ec: 0, t: -10 },
    { ph: 0, ecMsCm: 0, tempC: -10 },
  ],
  [
    { ph: 14, ec: 20, t: 60 },
    { ph: 14, ecMsCm: 20, tempC: 60 },
  ],
  [
    { ph: 14.01, ec: -0.01, t: 60.1 },
    { ph: null, ecMsCm: null, tempC: null },
  ],
])("applies the physical ranges to %j", async (frame, expected) => {
  const { getState, sendFrames } = await startReadings();

  await sendFrames([frame]);

  expect(getState().reading).toMatchObject(expected);
});

describe("the stability fallback", () => {
  it.each([
    ["ph", [6.11, 6.13], "phStable", true],
    ["ph", [6.11, 6.14], "phStable", false],
    ["ec", [1.82, 1.84], "ecStable", true],
    ["ec", [1.81, 1.84], "ecStable", false],
    ["t", [21.2, 21.4], "tempStable", true],
    ["t", [21.1, 21.4], "tempStable", false],
  ])(
    "for %s alternating between %j sets %s to %s",
    async (key, values, field, expected) => {
      const { getState, sendFrames } = await startReadings();

      await sendFrames(alternateValues(key, values, 10));

      expect(getState().reading[field]).toBe(expected);
    },
  );

  it("needs ten readings from the current connection", async () => {
    const { module, getState, sendFrames } = await startReadings();
    await sendFrames(alternateValues("ph", [6, 6], 10));

    module.dropLink();
    await sendFrames(alternateValues("ph", [6, 6], 11));

    expect(getState().reading.phStable).toBe(false);
  });

  it("yields to the module's own flag", async () => {
    const { getState, sendFrames } = await startReadings();

    await sendFrames(Array(12).fill({ ph: 6, st: [0] }));

    expect(getState().reading.phStable).toBe(false);
  });
});

it("withholds a stale reading from decisions", async () => {
  const { module, getState } = await startReadings();

  module.setReadingFrame("");
  await jest.advanceTimersByTimeAsync(5000);

  expect(getState()).toMatchObject({ isStale: true, reservoirReading: null });
});

it("displays an excluded sensor and withholds it from decisions", async () => {
  const { liveReadings, getState, sendFrames } = await startReadings();

  liveReadings.setSensorExcluded("ph", true);
  await sendFrames([{ ph: 4, ec: 1.8 }]);

  expect(getState()).toMatchObject({
    reading: { ph: 4 },
    reservoirReading: { ph: null, ecMsCm: 1.8 },
  });
});

it("keeps 60 minutes in the buffer and 10 in the sparkline", async () => {
  const { liveReadings, getState } = await startReadings();

  await jest.advanceTimersByTimeAsync(70 * 60_000);

  const getAgeMinutes = ([oldest]) =>
    Math.round((Date.now() - oldest.takenAt) / 60_000);
  expect(getAgeMinutes(liveReadings.buffer.listReadings(Date.now()))).toBe(60);
  expect(getAgeMinutes(getState().sparklines.ph)).toBe(10);
});

it("keeps the buffer in order when the clock moves back", async () => {
  const { liveReadings } = await startReadings();
  await jest.advanceTimersByTimeAsync(60_000);

  jest.setSystemTime(Date.now() - 30_000);
  await jest.advanceTimersByTimeAsync(60_000);

  const times = liveReadings.buffer
    .listReadings(Date.now())
    .map(({ takenAt }) => takenAt);
  expect(times).toEqual([...times].sort((left, right) => left - right));
});
