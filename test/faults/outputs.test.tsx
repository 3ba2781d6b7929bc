import { installFakeTimers } from "@test/support/fake-timers";
import { listCommands } from "@test/support/module-commands";
import {
  advanceTimers,
  applyChange,
  enterText,
  openTab,
  pressButton,
  renderDashboard,
} from "@test/support/render-app";
import { screen } from "@testing-library/react-native";

installFakeTimers();

async function renderDosing() {
  const context = await renderDashboard();
  await openTab("Dosing");
  return context;
}

async function startTenSecondDose() {
  const context = await renderDosing();
  for (let runSec = 1; runSec < 10; runSec += 1)
    await pressButton("Longer pH Up dose");
  await pressButton("Dose pH Up");
  return context;
}

describe("a dose tapped while the module is off and the link looks up", () => {
  async function tapDose() {
    const { module } = await renderDosing();
    module.setPowerState("off", 5000);
    await pressButton("Dose pH Up");
    await advanceTimers(3000);
    return module;
  }

  it("times out", async () => {
    await tapDose();

    expect(screen.getByText("Module did not respond")).toBeOnTheScreen();
  });

  it("is logged as May have run", async () => {
    await tapDose();

    await pressButton("Dose log");

    expect(screen.getByText(/May have run/)).toBeOnTheScreen();
  });

  it("is not resent when the module is back", async () => {
    const module = await tapDose();

    await applyChange(() => module.setPowerState("on"));
    await advanceTimers(30_000);

    expect(screen.getByText("Connected")).toBeOnTheScreen();
    expect(listCommands(module, "dose")).toEqual([]);
  });
});

describe("a module that reboots", () => {
  async function rebootWithRelays(module, relayStates) {
    await applyChange(() => {
      module.setRelayStates(relayStates);
      module.reboot();
    });
    await advanceTimers(3000);
  }

  it("mid-dose is shown with no pump running, and the dose as unconfirmed", async () => {
    const { module } = await startTenSecondDose();

    await rebootWithRelays(module, []);

    expect(screen.queryByRole("button", { name: /^Stop/ })).toBeNull();
    await pressButton("Dose log");
    expect(screen.getByText(/Started, end not confirmed/)).toBeOnTheScreen();
  });

  it("is shown with its new relay count and states", async () => {
    const { module } = await renderDashboard();
    await openTab("Relays");

    await rebootWithRelays(module, [false, true]);

    expect(screen.getAllByRole("switch")).toHaveLength(2);
    expect(screen.getByRole("switch", { name: "Relay 2" })).toBeChecked();
  });

  it("keeps the label of a relay that disappears and returns", async () => {
    const { module } = await renderDashboard();
    await openTab("Relays");
    await pressButton("Rename Relay 4");
    enterText("Label", "Chiller");
    await pressButton("Save");

    await rebootWithRelays(module, [false]);
    await rebootWithRelays(module, Array(6).fill(false));

    expect(screen.getByRole("switch", { name: "Chiller" })).toBeOnTheScreen();
  });
});

it("sends stop and shows an alert when a 1 s dose never stops", async () => {
  const { module } = await renderDosing();
  module.pumps.setFault("ignoresStop");

  await pressButton("Dose pH Up");
  await advanceTimers(4200);

  expect(listCommands(module, "stop")).toHaveLength(1);
  expect(
    screen.getByText("Unplug the pump if it is still running."),
  ).toBeOnTheScreen();
});

describe.each([-86_400_000, -3_600_000, 3_600_000])(
  "a clock jump of %i ms",
  (jumpMs) => {
    it("leaves a dose's countdown right", async () => {
      await startTenSecondDose();

      jest.setSystemTime(Date.now() + jumpMs);
      await advanceTimers(4250);

      expect(screen.getByText("6 s left of 10")).toBeOnTheScreen();
    });

    it("does not extend the mixing time past its 5 minutes", async () => {
      await renderDosing();
      await pressButton("Dose pH Up");
      await advanceTimers(2000);

      jest.setSystemTime(Date.now() + jumpMs);
      await advanceTimers(5 * 60_000 + 2000);

      expect(screen.queryByText(/^Mixing ·/)).toBeNull();
    });
  },
);

describe.each([
  ["starts", "2027-03-14T07:00:00Z"],
  ["ends", "2027-11-07T06:00:00Z"],
])("when daylight saving time %s", (_description, changeTime) => {
  async function startDoseBeforeChange(marginMs) {
    jest.setSystemTime(Date.parse(changeTime) - marginMs);
    await startTenSecondDose();
    return new Date().getTimezoneOffset();
  }

  it("mid-dose, the countdown stays right", async () => {
    const offsetAtStart = await startDoseBeforeChange(4000);

    await advanceTimers(4250);

    expect(new Date().getTimezoneOffset()).not.toBe(offsetAtStart);
    expect(screen.getByText("6 s left of 10")).toBeOnTheScreen();
  });

  it("mid-mixing, the time to go stays right", async () => {
    await startDoseBeforeChange(60_000);

    await advanceTimers(10_000 + 150_000);

    expect(screen.getByText(/^Mixing · 2:[23]\d to go/)).toBeOnTheScreen();
  });
});

describe("a full disk", () => {
  it("is reported to the grower", async () => {
    const { dependencies } = await renderDashboard();

    dependencies.database.isDiskFull = true;
    await advanceTimers(11_000);

    expect(screen.getByText("Can't save to your phone")).toBeOnTheScreen();
  });

  it("does not keep Stop from working", async () => {
    const { dependencies, module } = await startTenSecondDose();
    dependencies.database.isDiskFull = true;
    await advanceTimers(2000);

    await pressButton(/^Stop/);

    expect(module.pumps.isRunning).toBe(false);
    expect(screen.queryByRole("button", { name: /^Stop/ })).toBeNull();
  });
});
