import { createTestDependencies } from "@test/fakes/create-test-dependencies";
import { FakeModule } from "@test/fakes/module/fake-module";
import { installFakeTimers } from "@test/support/fake-timers";
import {
  advanceTimers,
  applyChange,
  enterText,
  pressButton,
  renderApp,
  restartApp,
} from "@test/support/render-app";
import {
  seedSavedModules,
  seedSettings,
} from "@test/support/seed-installation";
import { screen } from "@testing-library/react-native";
import { BleCentralError } from "@/domain/ports/ble-central";

installFakeTimers();

describe("onboarding", () => {
  async function answerPrompt(answer) {
    const dependencies = createTestDependencies();
    dependencies.permissions.status = "denied";
    dependencies.permissions.nextRequestResult = answer;
    await renderApp(dependencies);
    await pressButton("Allow Bluetooth");
    return dependencies;
  }

  it("touches no Bluetooth API before the grower has read why", async () => {
    const dependencies = createTestDependencies();
    await renderApp(dependencies);

    await applyChange(() => dependencies.appState.setForeground(false));
    await applyChange(() => dependencies.appState.setForeground(true));

    expect([
      dependencies.bleCentral.hasBeenUsed,
      dependencies.permissions.hasBeenUsed,
    ]).toEqual([false, false]);
  });

  it("is not shown again after permission is granted", async () => {
    await restartApp(await answerPrompt("granted"));

    expect(screen.getByText("No modules yet")).toBeOnTheScreen();
  });

  it("offers no second prompt after a permanent denial", async () => {
    await answerPrompt("blocked");

    expect(screen.getByText(/won't ask again/)).toBeOnTheScreen();
    expect(
      screen.queryByRole("button", { name: "Allow Bluetooth" }),
    ).toBeNull();
  });

  it("opens the system settings", async () => {
    const dependencies = await answerPrompt("blocked");

    await pressButton("Open settings");

    expect(dependencies.systemSettings.calls).toEqual(["openAppSettings"]);
  });

  it("continues when permission is granted in the system settings", async () => {
    const { appState, permissions } = await answerPrompt("blocked");

    await applyChange(() => appState.setForeground(false));
    permissions.status = "granted";
    await applyChange(() => appState.setForeground(true));
    await advanceTimers(100);

    expect(screen.getByText("No modules yet")).toBeOnTheScreen();
  });

  it("says that a phone has no Bluetooth LE", async () => {
    const dependencies = createTestDependencies();
    dependencies.bleCentral.setState("unsupported");
    await renderApp(dependencies);

    await pressButton("Allow Bluetooth");

    expect(
      screen.getByText("This phone has no Bluetooth LE"),
    ).toBeOnTheScreen();
  });
});

describe("Add module", () => {
  async function openScan(
    preparePhone = () => {},
    modules = [new FakeModule()],
  ) {
    const dependencies = createTestDependencies({ modules });
    seedSettings(dependencies, { hasCompletedOnboarding: true });
    await preparePhone(dependencies);
    await renderApp(dependencies);
    await pressButton("Add module");
    await advanceTimers(500);
    return dependencies;
  }

  async function selectResult(name = /A41F/) {
    await pressButton(name);
    await advanceTimers(500);
  }

  it("lists a result once, with its short ID and signal", async () => {
    await openScan();
    await advanceTimers(2000);

    expect(screen.getAllByText("A41F · Strong signal")).toHaveLength(1);
  });

  it("stops after 15 s and says that nothing was found", async () => {
    const { bleCentral } = await openScan(undefined, []);

    await advanceTimers(15_000);

    expect(screen.getByText("No modules found")).toBeOnTheScreen();
    expect(bleCentral.activeScanCount).toBe(0);
  });

  it("offers to turn Bluetooth on", async () => {
    const { systemSettings } = await openScan(({ bleCentral }) =>
      bleCentral.setState("poweredOff"),
    );

    await pressButton("Turn on");

    expect(systemSettings.calls).toEqual(["enableBluetooth"]);
  });

  it("gives instructions where an app cannot turn Bluetooth on", async () => {
    await openScan(({ bleCentral, systemSettings }) => {
      bleCentral.setState("poweredOff");
      systemSettings.canEnableBluetooth = false;
    });

    expect(screen.getByText(/open Settings on your phone/)).toBeOnTheScreen();
  });

  it("says that location services are off", async () => {
    await openScan(({ bleCentral }) => {
      bleCentral.isLocationEnabled = false;
    });

    expect(screen.getByText("Location is off")).toBeOnTheScreen();
  });

  it("explains a failed connect", async () => {
    await openScan(({ bleCentral }) =>
      bleCentral.failNextConnects(1, "timeout"),
    );

    await selectResult();

    expect(screen.getByText("Couldn't reach the module")).toBeOnTheScreen();
  });

  it("asks for a name when the nickname is only spaces", async () => {
    await openScan();
    await selectResult();

    enterText("Name", "   ");
    await pressButton("Save module");

    expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
  });

  it("accepts 32 characters after trimming", async () => {
    const { database } = await openScan();
    await selectResult();

    enterText("Name", ` ${"🍅".repeat(32)} `);
    await pressButton("Save module");

    expect(await database.getAllAsync("SELECT nickname FROM modules")).toEqual([
      { nickname: "🍅".repeat(32) },
    ]);
  });

  it("saves on a second try after a failed write", async () => {
    const { database } = await openScan();
    await selectResult();
    enterText("Name", "Tent A");
    database.isDiskFull = true;
    await pressButton("Save module");

    database.isDiskFull = false;
    await pressButton("Save module");

    expect(screen.getByText("Connected")).toBeOnTheScreen();
  });

  it("disconnects when the grower leaves before saving", async () => {
    const { bleCentral } = await openScan();
    await selectResult();

    await pressButton("Close");

    expect(bleCentral.openConnectionCount).toBe(0);
  });

  it("opens a module that is already added", async () => {
    await openScan(seedSavedModules);

    await selectResult(/Already added/);

    expect(screen.getByRole("heading", { name: "Tent A" })).toBeOnTheScreen();
  });

  it("offers another module that answers at a saved BLE id as new", async () => {
    await openScan(async (dependencies) => {
      await seedSavedModules(dependencies);
      const [{ bleDeviceId }] = dependencies.modules;
      dependencies.modules[0] = new FakeModule({
        hardwareId: "HC-NEW",
        bleDeviceId,
      });
    });

    await selectResult();

    expect(screen.getByText("Name your module")).toBeOnTheScreen();
  });

  it("reports a scan that fails to start again after one wait", async () => {
    await openScan(({ bleCentral }) => {
      bleCentral.startScan = (_uuid, _onAdvertisement, onError) => {
        setTimeout(
          () =>
            onError(
              new BleCentralError("scanThrottled", "Cannot start scanning"),
            ),
          0,
        );
        return () => {};
      };
    });

    await advanceTimers(32_000);

    expect(screen.getByText("The search didn't start")).toBeOnTheScreen();
  });

  it("updates a saved module whose BLE id has changed", async () => {
    const { database } = await openScan(async (dependencies) => {
      await seedSavedModules(dependencies);
      dependencies.modules[0].bleDeviceId = "AA:BB:CC:DD:12:34";
    });

    await selectResult(/1234/);

    expect(screen.getByText("Connected")).toBeOnTheScreen();
    expect(
      await database.getAllAsync("SELECT nickname, ble_device_id FROM modules"),
    ).toEqual([{ nickname: "Tent A", ble_device_id: "AA:BB:CC:DD:12:34" }]);
  });
});
