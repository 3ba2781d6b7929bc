import { createTestDependencies } from "@test/fakes/create-test-dependencies";
import { FakeModule } from "@test/fakes/module/fake-module";
import { installFakeTimers } from "@test/support/fake-timers";
import {
  advanceTimers,
  enterText,
  pressButton,
  renderApp,
  restartApp,
} from "@test/support/render-app";
import { seedSavedModules } from "@test/support/seed-installation";
import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { ErrorBoundary } from "@/components/startup/error-boundary";
import { LocaleProvider } from "@/i18n/locale-provider";

installFakeTimers();

async function renderDevices(
  modules = [new FakeModule()],
  preparePhone = () => {},
) {
  const dependencies = createTestDependencies({ modules });
  await seedSavedModules(dependencies);
  await preparePhone(dependencies);
  await renderApp(dependencies);
  return dependencies;
}

async function chooseAction(name) {
  await pressButton("Rename or remove Tent A");
  await pressButton(name);
}

describe("the list", () => {
  it("is live without a tap", async () => {
    await renderDevices();

    for (const text of [
      "Connected",
      "Seen just now · Firmware 1.3.0",
      "6.12",
      "1.84",
      "21.4°",
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it("shows a module that is out of range as Disconnected after one attempt", async () => {
    const module = new FakeModule();
    module.setPowerState("off");
    const { bleCentral } = await renderDevices([module]);

    await advanceTimers(60_000);

    expect(screen.getByText("Disconnected")).toBeOnTheScreen();
    expect(bleCentral.getConnectAttempts()).toHaveLength(1);
  });

  it("renames a module for good", async () => {
    const dependencies = await renderDevices();

    await chooseAction("Rename");
    enterText("Name", " Basil'); DROP TABLE modules ");
    await pressButton("Save");
    await restartApp(dependencies);

    expect(screen.getByText("Basil'); DROP TABLE modules")).toBeOnTheScreen();
  });

  it("asks before it discards a typed name", async () => {
    await renderDevices();
    await chooseAction("Rename");
    enterText("Name", "Basil");

    await pressButton("Cancel");
    await pressButton("Keep editing");

    expect(screen.getByDisplayValue("Basil")).toBeOnTheScreen();
  });

  it("removes nothing before the confirmation", async () => {
    const { database } = await renderDevices();

    await chooseAction("Remove");

    expect(
      await database.getAllAsync("SELECT hardware_id FROM modules"),
    ).toHaveLength(1);
  });

  it("disconnects a removed module and deletes only its rows", async () => {
    const modules = [
      new FakeModule(),
      new FakeModule({ hardwareId: "HC-KEPT" }),
    ];
    const { database } = await renderDevices(modules);

    await chooseAction("Remove");
    await pressButton("Remove module");

    expect(modules.map((module) => module.isConnected)).toEqual([false, true]);
    expect(
      await database.getAllAsync(
        "SELECT module_id FROM relay_channels UNION SELECT module_id FROM readings UNION SELECT hardware_id FROM modules",
      ),
    ).toEqual([{ module_id: "HC-KEPT" }]);
  });
});

describe("startup", () => {
  it("shows the saved modules after a storage error has passed", async () => {
    const { database } = await renderDevices(undefined, (dependencies) => {
      dependencies.database.failsToOpen = true;
    });
    expect(screen.getByText("Can't open your saved data")).toBeOnTheScreen();

    database.failsToOpen = false;
    await pressButton("Try again");

    expect(screen.getByText("Tent A")).toBeOnTheScreen();
  });

  it("asks for an app update when the data is from a later release", async () => {
    await renderDevices(undefined, ({ database }) =>
      database.execAsync("PRAGMA user_version = 99"),
    );

    expect(screen.getByText(/newer version of Tankside/)).toBeOnTheScreen();
  });

  it("renders a screen again after a rendering error", async () => {
    const consoleError = jest
      .spyOn(console, "error")
      .mockImplementation(() => {});
    let shouldThrow = true;
    function FailingScreen() {
      if (shouldThrow) throw new Error("Rendering failed");
      return <Text>Recovered</Text>;
    }
    render(
      <ErrorBoundary>
        <FailingScreen />
      </ErrorBoundary>,
      { wrapper: LocaleProvider },
    );

    shouldThrow = false;
    await pressButton("Try again");

    expect(screen.getByText("Recovered")).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});
