import { createTestDependencies } from "@test/fakes/create-test-dependencies";
import { FakeModule } from "@test/fakes/module/fake-module";
import { installFakeTimers, TEST_START_TIME } from "@test/support/fake-timers";
import {
  advanceTimers,
  pressButton,
  pressControl,
  renderApp,
} from "@test/support/render-app";
import { seedSavedModules } from "@test/support/seed-installation";
import {
  listStoredReadings,
  storeReadings,
} from "@test/support/stored-readings";
import { screen } from "@testing-library/react-native";
import { MS_PER_DAY } from "@/domain/common/time";
import { PURGE_DELAY_MS } from "@/domain/history/reading-retention";

installFakeTimers();

/** Shows Devices with a module that is off, so that no new reading is logged. */
async function renderWithReadings(agesDays: number[]) {
  const module = new FakeModule();
  module.setPowerState("off");
  const dependencies = createTestDependencies({ modules: [module] });
  await seedSavedModules(dependencies);
  await storeReadings(
    dependencies.database,
    module.hardwareId,
    agesDays.map((age) => ({ takenAt: TEST_START_TIME - age * MS_PER_DAY })),
  );
  await renderApp(dependencies);
  await advanceTimers(PURGE_DELAY_MS);
  return dependencies;
}

async function saveRetention(preset: string) {
  await pressButton("Settings");
  await pressButton(/Keep for/);
  await pressControl("radio", preset);
  await pressButton("Save");
}

describe("shortening retention", () => {
  it("says how much will be deleted", async () => {
    await renderWithReadings([20, 10, 1]);

    await saveRetention("7 days");

    expect(screen.getByText("Delete 2 readings?")).toBeOnTheScreen();
  });

  it.each([
    ["Delete readings", "7 days", 1],
    ["Keep readings", "90 days", 3],
  ])("on %s keeps %s and %d readings", async (answer, retention, count) => {
    const { database } = await renderWithReadings([20, 10, 1]);
    await saveRetention("7 days");

    await pressButton(answer);

    expect(screen.getByText(retention)).toBeVisible();
    expect(await listStoredReadings(database)).toHaveLength(count);
  });

  it("does not ask when nothing would be deleted", async () => {
    await renderWithReadings([1]);

    await saveRetention("30 days");

    expect(screen.getByRole("button", { name: /30 days/ })).toBeVisible();
  });
});

it("turns the log off", async () => {
  await renderWithReadings([]);
  await pressButton("Settings");

  await pressControl("switch", "Save a reading every minute");

  expect(screen.getByText(/^New readings are not saved/)).toBeVisible();
});

describe("a purge of over half of a module's readings", () => {
  it.each([
    ["Delete readings", 1],
    ["Keep readings", 3],
  ])("on %s leaves %d", async (answer, count) => {
    const { database } = await renderWithReadings([400, 399, 1]);
    await pressButton("Review");

    await pressButton(answer);

    expect(screen.queryByRole("button", { name: "Review" })).toBeNull();
    expect(await listStoredReadings(database)).toHaveLength(count);
  });
});
