import { installFakeTimers } from "@test/support/fake-timers";
import { listOtaCommands } from "@test/support/firmware-update";
import {
  advanceTimers,
  openTab,
  pressButton,
  renderDashboard,
} from "@test/support/render-app";
import { screen } from "@testing-library/react-native";

installFakeTimers();

it("AC-10 says that it cannot check for updates while offline, and dosing still works", async () => {
  const { dependencies, module } = await renderDashboard();
  dependencies.network.isConnected = false;

  await pressButton(/^Firmware,/);

  expect(screen.getByText("Can't check for updates")).toBeOnTheScreen();
  await pressButton("Back");
  await openTab("Dosing");
  await pressButton("Dose pH Up");
  expect(module.pumps.getStatus()).toMatchObject({ name: "phUp" });
});

it("AC-11 aborts at verify when the file is corrupted, and writes nothing to the module", async () => {
  const { dependencies, module } = await renderDashboard();
  dependencies.releaseSource.fileMode = "corrupted";
  await pressButton(/^Firmware,/);

  await pressButton("Update");
  await advanceTimers(1000);

  expect(screen.getByText("The file is damaged")).toBeOnTheScreen();
  expect(screen.getByLabelText("Verify the file, failed")).toBeOnTheScreen();
  expect(listOtaCommands(module)).toEqual([]);
  expect(module.ota.writeCount).toBe(0);
  expect(dependencies.firmwareFiles.file).toBeNull();
});
