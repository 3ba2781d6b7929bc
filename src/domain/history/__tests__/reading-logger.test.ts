import { installFakeTimers } from "@test/support/fake-timers";
import { startConnectedModule } from "@test/support/start-services";
import { listStoredReadings } from "@test/support/stored-readings";
import { MS_PER_DAY } from "@/domain/common/time";

installFakeTimers();

it("stores the first reading right after connecting", async () => {
  const { dependencies } = await startConnectedModule();

  expect(await listStoredReadings(dependencies.database)).toHaveLength(1);
});

it("stores one reading every 60 s", async () => {
  const { dependencies } = await startConnectedModule();

  await jest.advanceTimersByTimeAsync(150_000);

  const readings = await listStoredReadings(dependencies.database);
  const firstAt = readings[0]?.takenAt ?? 0;
  expect(readings.map(({ takenAt }) => takenAt - firstAt)).toEqual([
    0, 60_000, 120_000,
  ]);
});

it("stores a reading right after reconnecting", async () => {
  const { dependencies, module } = await startConnectedModule();

  module.dropLink();
  await jest.advanceTimersByTimeAsync(5000);

  expect(await listStoredReadings(dependencies.database)).toHaveLength(2);
});

it("stores nothing while the log is off", async () => {
  const { app, dependencies } = await startConnectedModule();

  await app.settings.saveSetting("logEnabled", false);
  await jest.advanceTimersByTimeAsync(150_000);

  expect(await listStoredReadings(dependencies.database)).toHaveLength(1);
});

it.each([
  ['{"ph":6.1,"ec":1.8,"t":-127}', { ph: 6.1, ecMsCm: 1.8, tempC: null }],
  ['{"ph":6.1,"ec":1.8,"t":85}', { ph: 6.1, ecMsCm: 1.8, tempC: null }],
  ['{"ph":null,"ec":1.8,"t":21}', { ph: null, ecMsCm: 1.8, tempC: 21 }],
  ['{"ph":1e999,"ec":1.8,"t":21}', { ph: null, ecMsCm: 1.8, tempC: 21 }],
  ['{"ph":6.1,"ec":"1.8","t":21}', { ph: 6.1, ecMsCm: null, tempC: 21 }],
])("stores only the valid sensors of %s", async (frame, expected) => {
  const { dependencies, module } = await startConnectedModule();

  module.setReadingFrame(frame);
  await jest.advanceTimersByTimeAsync(61_000);

  const readings = await listStoredReadings(dependencies.database);
  expect(readings[1]).toMatchObject(expected);
});

it("stores no row when every probe is in error", async () => {
  const { dependencies, module } = await startConnectedModule();

  module.setReadingFrame('{"ph":null,"ec":null,"t":-127}');
  await jest.advanceTimersByTimeAsync(61_000);

  expect(await listStoredReadings(dependencies.database)).toHaveLength(1);
});

it("stores neither the value nor the voltage of a probe that is out of the reservoir", async () => {
  const { dependencies, services } = await startConnectedModule();

  services.liveReadings.setSensorExcluded("ph", true);
  await jest.advanceTimersByTimeAsync(61_000);

  expect(
    await dependencies.database.getAllAsync(
      "SELECT ph, ph_mv, ph_stable FROM readings ORDER BY taken_at DESC LIMIT 1",
    ),
  ).toEqual([{ ph: null, ph_mv: null, ph_stable: 0 }]);
});

it("stores none of the notifications that arrive at once after a suspension", async () => {
  const { dependencies, module } = await startConnectedModule();
  dependencies.appState.setForeground(false);
  jest.setSystemTime(Date.now() + 300_000);

  dependencies.appState.setForeground(true);
  module.setReadingFrame('{"ph":9,"ec":1.8,"t":21}');
  module.sendFrameBurst(300);
  module.setReadingFrame('{"ph":6,"ec":1.8,"t":21}');
  await jest.advanceTimersByTimeAsync(3000);

  const readings = await listStoredReadings(dependencies.database);
  expect(readings.slice(1).map(({ ph }) => ph)).toEqual([6]);
});

it("keeps logging after the clock moves back", async () => {
  const { dependencies } = await startConnectedModule();

  jest.setSystemTime(Date.now() - MS_PER_DAY);
  await jest.advanceTimersByTimeAsync(62_000);

  expect(await listStoredReadings(dependencies.database)).toHaveLength(3);
});

it("reports a full disk", async () => {
  const { app, dependencies } = await startConnectedModule();
  await jest.advanceTimersByTimeAsync(59_000);

  dependencies.database.isDiskFull = true;
  await jest.advanceTimersByTimeAsync(2000);

  expect(app.storageStatus.getState().hasWriteFailed).toBe(true);
});
