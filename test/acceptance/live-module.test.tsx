import { installFakeTimers } from "@test/support/fake-timers";
import {
  advanceTimers,
  applyChange,
  openTab,
  pressControl,
  renderDashboard,
} from "@test/support/render-app";
import { screen, within } from "@testing-library/react-native";

installFakeTimers();

const getPhTile = () => within(screen.getByRole("button", { name: /^pH, / }));

it("AC-4 shows Settling until the module reports stable, then Stable", async () => {
  const { module } = await renderDashboard();

  module.setReadingFrame('{"ph":6.4,"ec":1.8,"t":21,"st":[0,1,1]}');
  await advanceTimers(15_000);
  expect(getPhTile().getByText("Settling")).toBeOnTheScreen();

  module.setReadingFrame('{"ph":6.4,"ec":1.8,"t":21,"st":[1,1,1]}');
  await advanceTimers(1000);
  expect(getPhTile().getByText("Stable")).toBeOnTheScreen();
});

it("AC-7 shows an error after 3 s and leaves the switch off when a relay command gets no ack", async () => {
  const { module } = await renderDashboard();
  await openTab("Relays");
  module.setAckMode("silent");

  await pressControl("switch", "Relay 2");
  await advanceTimers(2800);
  expect(screen.getByLabelText("Relay 2, Switching on…")).toBeOnTheScreen();
  await advanceTimers(200);

  expect(screen.getByText("Module did not respond")).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Relay 2" })).not.toBeChecked();
});

it("AC-12 shows reconnecting, then disconnected after 3 tries, with last values and disabled controls", async () => {
  const { dependencies, module } = await renderDashboard();

  await applyChange(() => module.setPowerState("off"));
  expect(screen.getByText("Reconnecting…")).toBeOnTheScreen();
  await advanceTimers(40_000);

  expect(screen.getByText("Disconnected")).toBeOnTheScreen();
  expect(dependencies.bleCentral.getConnectAttempts().slice(1)).toHaveLength(3);
  expect(getPhTile().getByText("6.12")).toHaveStyle({ color: "#55625B" });
  expect(getPhTile().getByText(/Last seen\stoday 12:00/)).toBeOnTheScreen();
  await openTab("Relays");
  expect(screen.getByRole("switch", { name: "Relay 1" })).toBeDisabled();
  await openTab("Dosing");
  for (const button of screen.getAllByRole("button", {
    name: /^Dose (pH|Nutrient)/,
  })) {
    expect(button).toBeDisabled();
  }
});
