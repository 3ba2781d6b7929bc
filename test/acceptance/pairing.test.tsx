import { createTestDependencies } from "@test/fakes/create-test-dependencies";
import { installFakeTimers } from "@test/support/fake-timers";
import {
  advanceTimers,
  enterText,
  pressButton,
  renderApp,
} from "@test/support/render-app";
import { screen } from "@testing-library/react-native";

installFakeTimers();

async function connectNearbyModule() {
  const dependencies = createTestDependencies();
  await renderApp(dependencies);
  await pressButton("Allow Bluetooth");
  await pressButton("Add module");
  await advanceTimers(500);
  await pressButton(/A41F/);
  await advanceTimers(500);
  return dependencies.modules[0];
}

it("AC-1 explains a denied permission, offers settings and leads to the empty Devices screen", async () => {
  const dependencies = createTestDependencies();
  dependencies.permissions.status = "denied";
  dependencies.permissions.nextRequestResult = "denied";
  await renderApp(dependencies);

  await pressButton("Allow Bluetooth");

  expect(screen.getByText("Bluetooth access is needed")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Open settings" })).toBeEnabled();
  await pressButton("Continue without Bluetooth");
  expect(screen.getByText("No modules yet")).toBeOnTheScreen();
});

it("AC-2 adds a module, shows its readings every second and lists it in Devices", async () => {
  const module = await connectNearbyModule();

  enterText("Name", "Tent A");
  await pressButton("Save module");

  for (const [ph, ec, t] of [
    ["6.12", "1.84", "21.4"],
    ["6.15", "1.86", "21.6"],
  ]) {
    module.setReadingFrame(`{"ph":${ph},"ec":${ec},"t":${t}}`);
    await advanceTimers(1000);
    expect(screen.getByText(ph)).toBeOnTheScreen();
    expect(screen.getByText(`${ec} mS/cm`)).toBeOnTheScreen();
    expect(screen.getByText(`${t} °C`)).toBeOnTheScreen();
  }
  await pressButton("Back");
  expect(screen.getByRole("heading", { name: "Devices" })).toBeOnTheScreen();
  expect(screen.getByText("Tent A")).toBeOnTheScreen();
});

it("AC-3 blocks a nickname of 33 characters with a length message", async () => {
  await connectNearbyModule();

  enterText("Name", "x".repeat(33));
  await pressButton("Save module");

  expect(
    screen.getByText("Use 32 characters or fewer. This has 33."),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue("x".repeat(33))).toBeOnTheScreen();
});
