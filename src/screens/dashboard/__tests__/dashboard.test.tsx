import { FakeModule } from "@test/fakes/module/fake-module";
import { installFakeTimers } from "@test/support/fake-timers";
import { recordRenders } from "@test/support/record-renders";
import {
  advanceTimers,
  applyChange,
  openModule,
  openTab,
  pressButton,
  renderDashboard,
  restartApp,
} from "@test/support/render-app";
import { seedSettings } from "@test/support/seed-installation";
import { screen } from "@testing-library/react-native";

installFakeTimers();

const createFrame = (ph) => `{"ph":${ph},"ec":1.84,"t":21.4,"st":[1,1,1]}`;

function renderFrame(frame, prepareData) {
  const module = new FakeModule();
  module.setReadingFrame(frame);
  return renderDashboard({ module, prepareData });
}

it.each([
  [6.81, "▲ 0.31 above target"],
  [5.4, "▼ 0.10 below target"],
  [6.506, "▲ 0.01 above target"],
  [6.504, "Target 5.5–6.5"],
])("describes pH %p as %s", async (ph, expected) => {
  await renderFrame(createFrame(ph));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it("shows a value that is out of band in amber", async () => {
  await renderFrame(createFrame(6.81), (dependencies) =>
    seedSettings(dependencies, { theme: "dark" }),
  );

  expect(screen.getByText("6.81")).toHaveStyle({ color: "#FFC24D" });
});

it("waits for the first reading", async () => {
  await renderFrame("");

  expect(screen.getAllByText("Waiting for the first reading")).toHaveLength(3);
});

it("shows the last values and their date after a restart", async () => {
  const { dependencies, module } = await renderFrame(createFrame(6.33));
  await applyChange(() => module.setPowerState("off"));
  jest.setSystemTime(new Date(2027, 0, 11, 9));

  await restartApp(dependencies);
  await openModule();

  expect(
    screen.getByRole("button", {
      name: /^pH, 6.33, Last seen\syesterday 12:00/,
    }),
  ).toBeOnTheScreen();
});

it("connects again on Reconnect", async () => {
  const { module } = await renderDashboard();
  await applyChange(() => module.setPowerState("off"));
  await advanceTimers(40_000);
  module.setPowerState("on");

  await pressButton("Reconnect");
  await advanceTimers(500);

  expect(screen.getByText("Connected")).toBeOnTheScreen();
});

describe("a new pH reading", () => {
  async function listRendersForReading(module) {
    module.setReadingFrame(createFrame(6.2));
    return recordRenders(() => advanceTimers(1000));
  }

  it("renders one tile and nothing around it", async () => {
    const { module } = await renderFrame(createFrame(6.1));

    const renders = await listRendersForReading(module);

    expect(renders).toEqual(["LiveSensorTile"]);
  });

  it("renders nothing while the Dashboard is hidden", async () => {
    const { module } = await renderFrame(createFrame(6.1));
    await openTab("Relays");
    await advanceTimers(1000);

    expect(await listRendersForReading(module)).toEqual([]);
  });
});
