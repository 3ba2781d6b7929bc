import { FakeModule } from "@test/fakes/module/fake-module";
import { installFakeTimers } from "@test/support/fake-timers";
import {
  advanceTimers,
  applyChange,
  openTab,
  pressButton,
  renderDashboard,
} from "@test/support/render-app";
import { screen } from "@testing-library/react-native";

installFakeTimers();

const GOOD_FRAME = '{"ph":6.12,"ec":1.84,"t":21.4,"st":[1,1,1]}';

function renderFrame(frame) {
  const module = new FakeModule();
  module.setReadingFrame(frame);
  return renderDashboard({ module });
}

describe.each([
  ['{"ph":6.12,"ec":1.84,"t":-127}', "Water", { ph: 6.12, ec: 1.84, t: null }],
  ['{"ph":6.12,"ec":1.84,"t":85}', "Water", { ph: 6.12, ec: 1.84, t: null }],
  ['{"ph":null,"ec":1.84,"t":21.4}', "pH", { ph: null, ec: 1.84, t: 21.4 }],
  ['{"ph":6.12,"ec":"1.8","t":21.4}', "EC", { ph: 6.12, ec: null, t: 21.4 }],
  ['{"ph":1e999,"ec":1.84,"t":21.4}', "pH", { ph: null, ec: 1.84, t: 21.4 }],
])("the frame %s", (frame, sensorName, expectedRow) => {
  it(`shows Probe error on the ${sensorName} tile alone`, async () => {
    await renderFrame(frame);

    expect(screen.getAllByText("Probe error")).toHaveLength(1);
    expect(
      screen.getByLabelText(new RegExp(`^${sensorName}, Probe error`)),
    ).toBeOnTheScreen();
  });

  it("logs only the other sensors", async () => {
    const { dependencies } = await renderFrame(frame);

    expect(
      await dependencies.database.getAllAsync(
        "SELECT ph, ec_ms_cm AS ec, temp_c AS t FROM readings",
      ),
    ).toEqual([expectedRow]);
  });
});

describe.each([
  ["nan", '{"ph":7.5,"ec":nan,"t":21.4}'],
  ["a cut at 20 bytes", '{"ph":7.5,"ec":1.84,"t":21.4}'.slice(0, 20)],
  ["no bytes", ""],
  ["an array", "[]"],
  [
    "invalid UTF-8",
    Uint8Array.from([
      ...new TextEncoder().encode('{"ph":7.5,"x":"'),
      0xff,
      0x22,
      0x7d,
    ]),
  ],
])("a frame with %s", (_description, frame) => {
  async function sendBadFrames(durationMs) {
    const { module } = await renderFrame(GOOD_FRAME);
    module.setReadingFrame(frame);
    await advanceTimers(durationMs);
    return module;
  }

  it("leaves the last good value, which is stale after 5 s", async () => {
    await sendBadFrames(4000);
    expect(screen.getByLabelText(/^pH, 6.12, Stable/)).toBeOnTheScreen();

    await advanceTimers(1000);

    expect(screen.getByLabelText(/^pH, 6.12, Last seen/)).toBeOnTheScreen();
  });

  it("is followed by recovery on the next good frame", async () => {
    const module = await sendBadFrames(6000);

    await applyChange(() => module.sendReadingFrame(GOOD_FRAME));

    expect(screen.getByLabelText(/^pH, 6.12, Stable/)).toBeOnTheScreen();
  });
});

describe("unplugged probes", () => {
  async function renderDosing() {
    const { module } = await renderFrame('{"ph":7.0,"ec":0,"t":-1023}');
    await openTab("Dosing");
    await advanceTimers(12_000);
    return module;
  }

  it("get no suggestion", async () => {
    await renderDosing();

    expect(screen.queryByText(/^Try /)).toBeNull();
  });

  it.each(["pH Up", "pH Down", "Nutrient"])(
    "make %s ask for confirmation",
    async (pumpName) => {
      const module = await renderDosing();

      await pressButton(`Dose ${pumpName}`);

      expect(
        screen.getByText("The probes may be out of the water"),
      ).toBeOnTheScreen();
      expect(module.getPumpRuns()).toEqual([]);
    },
  );
});

it("shows the last of 5 minutes of queued frames", async () => {
  const { dependencies, module } = await renderFrame("");
  await applyChange(() => dependencies.appState.setForeground(false));

  await applyChange(() => {
    dependencies.appState.setForeground(true);
    for (let count = 1; count <= 300; count += 1) {
      module.sendReadingFrame(`{"ph":${4 + count / 100},"ec":1.84,"t":21.4}`);
    }
  });
  await advanceTimers(500);

  expect(screen.getByText("7.00")).toBeOnTheScreen();
});
