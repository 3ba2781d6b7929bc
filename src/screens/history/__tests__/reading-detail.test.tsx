import { FakeModule } from "@test/fakes/module/fake-module";
import { installFakeTimers, TEST_START_TIME } from "@test/support/fake-timers";
import {
  advanceTimers,
  applyChange,
  pressButton,
  pressControl,
  renderDashboard,
} from "@test/support/render-app";
import { seedSettings } from "@test/support/seed-installation";
import { storeReadings } from "@test/support/stored-readings";
import { fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { MS_PER_HOUR } from "@/domain/common/time";
import type { Settings } from "@/domain/settings/settings";

installFakeTimers();

const VISITS = [
  { takenAt: TEST_START_TIME - 72 * MS_PER_HOUR, ph: 5.7, tempC: 15 },
  { takenAt: TEST_START_TIME - 20 * MS_PER_HOUR, ph: 6.9, tempC: 25 },
];

async function renderDetail({
  tile = /^pH,/,
  isPowered = true,
  visits = VISITS,
  settings = {} as Partial<Settings>,
} = {}) {
  const module = new FakeModule();
  module.setReadingFrame('{"ph":6.3,"ec":1.8,"t":20,"st":[1,1,1]}');
  if (!isPowered) module.setPowerState("off");
  const { dependencies } = await renderDashboard({
    module,
    prepareData: (dependencies) => {
      seedSettings(dependencies, settings);
      return storeReadings(dependencies.database, module.hardwareId, visits);
    },
  });
  await pressButton(tile);
  return { dependencies, module };
}

const getChart = () => screen.getByRole("img", { name: /chart for/ });

function layOutChart() {
  fireEvent(getChart(), "layout", { nativeEvent: { layout: { width: 354 } } });
}

async function tapChart(x: number) {
  layOutChart();
  await applyChange(() =>
    fireGestureHandler(getByGestureTestId("chart-tap"), [
      { state: State.BEGAN, x },
      { state: State.ACTIVE, x },
      { state: State.END, x },
    ]),
  );
}

it("shows the statistics of the selected period", async () => {
  await renderDetail();

  await pressControl("radio", "7 days");

  expect(screen.getByLabelText("Low, 5.70")).toBeVisible();
  expect(screen.getByLabelText("Average, 6.30")).toBeVisible();
  expect(screen.getByLabelText("High, 6.90")).toBeVisible();
  expect(screen.getByLabelText("In target, 67%")).toBeVisible();
});

it("summarizes the chart for a screen reader in the grower's unit", async () => {
  await renderDetail({ tile: /^Water,/, settings: { tempUnit: "F" } });

  expect(getChart()).toHaveAccessibleName(
    "Water chart for the last 24 hours. From 77.0 °F to 68.0 °F. Lowest 68.0 °F, highest 77.0 °F. 50% of readings in target.",
  );
});

it("shows the change since the last visit", async () => {
  await renderDetail();

  expect(screen.getByText("−0.60 since yesterday")).toBeVisible();
});

it("shows saved history while disconnected, and explains its gaps", async () => {
  await renderDetail({ isPowered: false });

  expect(screen.getByLabelText("High, 6.90")).toBeVisible();
  expect(
    screen.getByText("Nothing is recorded while the app is closed"),
  ).toBeVisible();
});

it("says so when the period has no readings", async () => {
  await renderDetail({ isPowered: false, visits: [] });

  expect(screen.getByText("No readings in the last 24 hours")).toBeVisible();
});

it("charts the last hour from memory while the log is off", async () => {
  await renderDetail({ settings: { logEnabled: false } });

  await pressControl("radio", "1 hour");

  expect(screen.getByLabelText("Average, 6.30")).toBeVisible();
});

it("shows the reading that is nearest to a tap", async () => {
  await renderDetail();

  await tapChart(100);

  expect(screen.getByText(/^yesterday (16|4):00/)).toBeVisible();
});

it("names the dose under a tap", async () => {
  const { dependencies, module } = await renderDetail();
  await dependencies.database.runAsync(
    `INSERT INTO doses (id, module_id, command_id, kind, pump, requested_sec, actual_sec, started_at, result)
     VALUES ('1', ?, 'a1', 'reservoir', 'phDown', 5, 4, ?, 'stopped')`,
    [module.hardwareId, TEST_START_TIME - MS_PER_HOUR],
  );
  await pressControl("radio", "7 days");

  await tapChart(335);

  expect(screen.getByText(/pH Down 4 s, today 11:00/)).toBeVisible();
});

it("updates the live value without rendering the chart again", async () => {
  const { module } = await renderDetail();
  layOutChart();
  const chartProps = getChart().props;

  module.setReadingFrame('{"ph":6.41,"ec":1.8,"t":20,"st":[1,1,1]}');
  await advanceTimers(5000);

  expect(screen.getByText("6.41")).toBeVisible();
  expect(getChart().props.onLayout).toBe(chartProps.onLayout);
});

it("adds a newly logged reading to the open chart", async () => {
  const { module } = await renderDetail();

  module.setReadingFrame('{"ph":7.4,"ec":1.8,"t":20,"st":[1,1,1]}');
  await advanceTimers(62_000);

  expect(screen.getByLabelText("High, 7.40")).toBeVisible();
});

it("loads the chart on Retry after a failed query", async () => {
  const { dependencies } = await renderDetail();
  jest
    .spyOn(dependencies.database, "getAllAsync")
    .mockRejectedValueOnce(new Error("disk I/O error"));
  await pressControl("radio", "7 days");

  await pressButton("Retry");

  expect(screen.getByLabelText("Low, 5.70")).toBeVisible();
});
