import { FakeModule } from "@test/fakes/module/fake-module";
import { installFakeTimers } from "@test/support/fake-timers";
import { listCommands } from "@test/support/module-commands";
import {
  advanceTimers,
  applyChange,
  enterText,
  openModule,
  openTab,
  pressButton,
  pressControl,
  renderDashboard,
  restartApp,
} from "@test/support/render-app";
import { screen } from "@testing-library/react-native";

installFakeTimers();

async function renderRelays(relayCount = 4) {
  const context = await renderDashboard({
    module: new FakeModule({ relayCount }),
  });
  await openTab("Relays");
  return context;
}

async function saveLabel(label) {
  await pressButton("Rename Relay 1");
  enterText("Label", label);
  await pressButton("Save");
}

it("shows a switch for each of eight channels", async () => {
  await renderRelays(8);

  expect(screen.getAllByRole("switch")).toHaveLength(8);
});

it("says when the module has no relays", async () => {
  await renderRelays(0);

  expect(screen.getByText("No relays")).toBeOnTheScreen();
});

it("switches the tapped relay on", async () => {
  const { module } = await renderRelays();

  await pressControl("switch", "Relay 2");

  expect(module.getRelayStates()).toEqual([false, true, false, false]);
  expect(screen.getByRole("switch", { name: "Relay 2" })).toBeChecked();
});

it("shows a change on the module within 10 s", async () => {
  const { module } = await renderRelays(1);

  module.setRelayStates([true]);
  await advanceTimers(10_100);

  expect(screen.getByRole("switch")).toBeChecked();
});

it("stops reading info when the screen is hidden", async () => {
  const { module } = await renderRelays();
  await openTab("Dashboard");
  const infoCount = listCommands(module, "info").length;

  await advanceTimers(30_000);

  expect(listCommands(module, "info")).toHaveLength(infoCount);
});

it("blocks a label of 25 characters", async () => {
  await renderRelays();

  await saveLabel("x".repeat(25));

  expect(
    screen.getByText("Use 24 characters or fewer. This has 25."),
  ).toBeOnTheScreen();
});

it("shows the label and the last known state after a restart without the module", async () => {
  const { dependencies, module } = await renderRelays(1);
  await saveLabel("Water pump");
  await pressControl("switch", "Water pump");
  await applyChange(() => module.setPowerState("off"));

  await restartApp(dependencies);
  await openModule();
  await openTab("Relays");

  expect(screen.getByText("Water pump")).toBeOnTheScreen();
  expect(screen.getByText("Relay 1 · Last known: on")).toBeOnTheScreen();
});
