import { scaleSparkline } from "../sparkline-points";

const createPoints = (values) =>
  values.map((value, index) => ({ takenAt: index * 5000, value }));

function getHeightUsed(values) {
  const heights = scaleSparkline(createPoints(values), "ph").map(({ y }) => y);
  return Math.max(...heights) - Math.min(...heights);
}

it("draws noise of 0.02 pH in under a tenth of the height", () => {
  expect(getHeightUsed([6.11, 6.13, 6.12])).toBeLessThan(0.1);
});

it("draws a swing of 1 pH in over half of the height", () => {
  expect(getHeightUsed([5.5, 6.5, 6])).toBeGreaterThan(0.5);
});

it("breaks the edge line across a minute with no readings", () => {
  const points = [0, 5000, 65_000].map((takenAt) => ({ takenAt, value: 6 }));

  expect(
    scaleSparkline(points, "ph").map(({ isAfterGap }) => isAfterGap),
  ).toEqual([false, false, true]);
});
