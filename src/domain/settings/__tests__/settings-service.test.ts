import { FakeSettingsStorage } from "@test/fakes/fake-settings-storage";
import { DEFAULT_SETTINGS } from "../settings";
import { getSettingKey, SettingsService } from "../settings-service";

async function loadSettings(storage: FakeSettingsStorage) {
  const service = new SettingsService(storage);
  await service.loadSettings();
  return service.store.getState();
}

it("has the documented defaults on a fresh install", async () => {
  expect(await loadSettings(new FakeSettingsStorage())).toMatchObject({
    theme: "system",
    tempUnit: "C",
    nutrientUnit: "mScm",
    phBand: { min: 5.5, max: 6.5 },
    ecBand: { min: 1.2, max: 2 },
    tempBand: { min: 18, max: 24 },
    logEnabled: true,
    retentionDays: 90,
  });
});

it("loads a saved setting after a restart", async () => {
  const storage = new FakeSettingsStorage();

  await new SettingsService(storage).saveSetting("nutrientUnit", "ppm640");

  expect((await loadSettings(storage)).nutrientUnit).toBe("ppm640");
});

it.each([
  ["theme", "{not json"],
  ["theme", '"sepia"'],
  ["phBand", '{"min":7,"max":6}'],
  ["ecBand", '{"min":1,"max":21}'],
  ["tempBand", "null"],
  ["retentionDays", "91"],
] as const)(
  "uses the default for only %s when it is stored as %s",
  async (name, json) => {
    const storage = new FakeSettingsStorage();
    storage.items.set(getSettingKey("tempUnit"), '"F"');
    storage.items.set(getSettingKey(name), json);

    expect(await loadSettings(storage)).toEqual({
      ...DEFAULT_SETTINGS,
      tempUnit: "F",
    });
  },
);

it("keeps the previous value when the write fails", async () => {
  const storage = new FakeSettingsStorage();
  const service = new SettingsService(storage);
  storage.isDiskFull = true;

  await expect(service.saveSetting("theme", "dark")).rejects.toThrow();

  expect(service.store.getState().theme).toBe("system");
});

it("completes onboarding when the write fails", async () => {
  const storage = new FakeSettingsStorage();
  const service = new SettingsService(storage);
  storage.isDiskFull = true;

  await service.completeOnboarding();

  expect(service.store.getState().hasCompletedOnboarding).toBe(true);
});
