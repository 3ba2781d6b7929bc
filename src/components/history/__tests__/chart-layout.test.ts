import { TEST_START_TIME } from "@test/support/fake-timers";
import range from "lodash/range";
import { createSensorFormat } from "@/components/readings/sensor-format";
import { MS_PER_MINUTE } from "@/domain/common/time";
import type { ChartData } from "@/domain/history/chart-loader";
import {
  CHART_PERIODS,
  type ChartPeriod,
  getChartWindow,
} from "@/domain/history/chart-period";
import { groupIntoBuckets } from "@/domain/history/reading-bucket";
import { getDisplayUnit } from "@/domain/readings/display-unit";
import type { Sensor } from "@/domain/readings/sensor";
import { createTranslator } from "@/i18n/create-translator";
import { createFormatters } from "@/i18n/formatters";
import { getMaxLabelWidth } from "../chart-axes";
import { createChartLayout } from "../chart-layout";
import { hasGaps } from "../chart-series";

const { t } = createTranslator();
const formatters = createFormatters(
  { languageTag: "en-US", uses24HourClock: false },
  t,
);
const PH_BAND = { min: 5.5, max: 6.5 };

const getPastTime = (ageMinutes: number) =>
  TEST_START_TIME - ageMinutes * MS_PER_MINUTE;

function createData(
  period: ChartPeriod,
  agesMinutes: number[],
  getValue = (_ageMinutes: number) => 6,
): ChartData {
  const window = getChartWindow(period, TEST_START_TIME);
  const buckets = groupIntoBuckets(
    agesMinutes.map((age) => ({
      takenAt: getPastTime(age),
      value: getValue(age),
    })),
    { ...window, intervalMs: MS_PER_MINUTE, targetLimits: PH_BAND },
  );
  return { period, window, buckets, doses: [] };
}

function createLayout(data: ChartData, sensor: Sensor = "ph", band = PH_BAND) {
  const unit = getDisplayUnit(sensor, {
    tempUnit: "F",
    nutrientUnit: "ppm500",
  });
  const format = createSensorFormat(unit, formatters, t);
  const nowLabel = "Now";
  return createChartLayout({
    data,
    band,
    format,
    formatters,
    nowLabel,
    width: 284,
  });
}

const countSubpaths = (path: string) => path.split("M").length - 1;

it("draws continuous history as one line", () => {
  const data = createData("24h", range(1440, -1));

  const { linePath, gapPath } = createLayout(data);

  expect([countSubpaths(linePath), gapPath, hasGaps(data)]).toEqual([
    1,
    "",
    false,
  ]);
});

it("breaks the line at one missing reading in the last hour", () => {
  const ages = range(60, -1).filter((age) => age !== 30);

  const { linePath, gapPath } = createLayout(createData("1h", ages));

  expect([countSubpaths(linePath), countSubpaths(gapPath)]).toEqual([2, 1]);
});

it("draws each short visit as one dot, with no solid line", () => {
  const ages = [4000, 2500, 1000].flatMap((age) => range(age, age - 20));

  const { dots, linePath } = createLayout(createData("7d", ages));

  expect([dots.length, linePath]).toEqual([3, ""]);
});

it("reports a gap when history covers only the end of the period", () => {
  expect(hasGaps(createData("24h", range(60, -1)))).toBe(true);
});

it("keeps a spike inside the plot, above the band", () => {
  const data = createData("90d", range(9000, -1), (age) =>
    age === 99 ? 9 : 6,
  );

  const { points, plot, bandTop } = createLayout(data);

  const spikeY = Math.min(...points.map(({ highY }) => highY));
  expect(spikeY).toBeGreaterThanOrEqual(plot.top);
  expect(spikeY).toBeLessThan(bandTop);
});

it.each([
  ["temp", { min: 18, max: 24 }, 20, ["65", "70", "75"]],
  ["ec", { min: 1.2, max: 2 }, 1.5, ["600", "700", "800", "900", "1000"]],
] as const)(
  "labels the %s axis in the grower's unit",
  (sensor, band, value, expected) => {
    const data = createData("24h", [1], () => value);

    const { valueLabels } = createLayout(data, sensor, band);

    expect(valueLabels.map(({ text }) => text)).toEqual(expected);
  },
);

it.each(CHART_PERIODS)("keeps the time labels of %s apart", (period) => {
  const { timeLabels } = createLayout(createData(period, [1]));

  const distances = timeLabels
    .slice(1)
    .map(
      ({ position }, index) => position - (timeLabels[index]?.position ?? 0),
    );
  expect(distances).not.toHaveLength(0);
  expect(Math.min(...distances)).toBeGreaterThan(getMaxLabelWidth(timeLabels));
});

it("gives doses that would overlap one marker", () => {
  const doses = [1000, 990, 100].map((age) => ({
    pump: "phDown" as const,
    startedAt: getPastTime(age),
    actualSec: 4,
    result: "done" as const,
  }));

  const { doseMarkers } = createLayout({ ...createData("24h", [1]), doses });

  expect(doseMarkers.map((marker) => marker.doses.length)).toEqual([2, 1]);
});
