import { createTestDependencies } from "@test/fakes/create-test-dependencies";
import { FakeModule } from "@test/fakes/module/fake-module";
import { installFakeTimers } from "@test/support/fake-timers";
import {
  advanceTimers,
  applyChange,
  pressButton,
  renderApp,
  renderDashboard,
} from "@test/support/render-app";
import { seedSettings } from "@test/support/seed-installation";
import { screen } from "@testing-library/react-native";

installFakeTimers();

it("explains an MTU of 23 and writes no command", async () => {
  const { module } = await renderDashboard({
    module: new FakeModule({ mtu: 23 }),
  });
  await advanceTimers(500);

  expect(
    screen.getByText("The Bluetooth link is too limited"),
  ).toBeOnTheScreen();
  expect([
    module.malformedWriteCount,
    module.getReceivedCommands().length,
  ]).toEqual([0, 0]);
});

it("connects after two connects fail with status 133 and the first ack is lost", async () => {
  await renderDashboard({
    prepareData: ({ bleCentral, modules }) => {
      bleCentral.failNextConnects(2, "gattError");
      modules[0].acks.dropNextAcks(1);
    },
  });

  await advanceTimers(3500);

  expect(screen.getByText("Connected")).toBeOnTheScreen();
});

function visitSystemSettings({ appState, permissions }, status) {
  appState.setForeground(false);
  permissions.status = status;
  appState.setForeground(true);
}

const PROBLEMS = [
  {
    name: "Bluetooth switched off",
    startProblem: ({ bleCentral }) => bleCentral.setState("poweredOff"),
    endProblem: ({ bleCentral }) => bleCentral.setState("poweredOn"),
    cause: "Bluetooth is off",
    remedy: "Turn on",
  },
  {
    name: "permission revoked",
    startProblem: (dependencies) =>
      visitSystemSettings(dependencies, "blocked"),
    endProblem: (dependencies) => visitSystemSettings(dependencies, "granted"),
    cause: "Bluetooth access is needed",
    remedy: "Open settings",
  },
];

/** Leaves the module powered on, whatever state the link is in. */
async function renderAfterPowerLoss(durationMs, finishSetup = async () => {}) {
  const { dependencies, module } = await renderDashboard();
  await applyChange(() => module.setPowerState("off"));
  await advanceTimers(durationMs);
  await finishSetup();
  module.setPowerState("on");
  return dependencies;
}

async function renderScan(modules) {
  const dependencies = createTestDependencies({ modules });
  seedSettings(dependencies, { hasCompletedOnboarding: true });
  await renderApp(dependencies);
  await pressButton("Add module");
  return dependencies;
}

const STATES = [
  ["scanning", () => renderScan([new FakeModule()]), "A41F · Strong signal"],
  [
    "connecting",
    () => renderAfterPowerLoss(40_000, () => pressButton("Reconnect")),
    "Connected",
  ],
  [
    "connected",
    async () => (await renderDashboard()).dependencies,
    "Connected",
  ],
  ["lost", () => renderAfterPowerLoss(500), "Connected"],
  ["reconnecting", () => renderAfterPowerLoss(3000), "Connected"],
  ["disconnected", () => renderAfterPowerLoss(40_000), "Connected"],
];

describe.each(PROBLEMS)(
  "$name",
  ({ startProblem, endProblem, cause, remedy }) => {
    describe.each(STATES)("while %s", (_state, renderState, recoveredText) => {
      async function renderProblem() {
        const dependencies = await renderState();
        await applyChange(() => startProblem(dependencies));
        await advanceTimers(500);
        return dependencies;
      }

      it("shows the cause and the remedy", async () => {
        await renderProblem();

        expect(screen.getByText(cause)).toBeOnTheScreen();
        expect(screen.getByRole("button", { name: remedy })).toBeOnTheScreen();
      });

      it("recovers without a tap", async () => {
        const dependencies = await renderProblem();

        await applyChange(() => endProblem(dependencies));
        await advanceTimers(1000);

        expect(screen.getByText(recoveredText)).toBeOnTheScreen();
      });
    });
  },
);

describe("a sixth scan in 30 s", () => {
  async function scanSixTimes() {
    await renderScan([new FakeModule()]);
    for (let scanCount = 1; scanCount < 6; scanCount += 1) {
      await pressButton("Close");
      await pressButton("Add module");
    }
  }

  it("shows a wait", async () => {
    await scanSixTimes();

    expect(
      screen.getByText("Bluetooth needs a short pause…"),
    ).toBeOnTheScreen();
  });

  it("starts by itself after the wait", async () => {
    await scanSixTimes();

    await advanceTimers(31_000);

    expect(screen.getByText("A41F · Strong signal")).toBeOnTheScreen();
  });
});
