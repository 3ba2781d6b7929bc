import {
  convertToDisplay,
  convertToStored,
  getBandDeviation,
  getDisplayUnit,
} from "../display-unit";

const METRIC = { tempUnit: "C", nutrientUnit: "mScm" } as const;
const FAHRENHEIT = getDisplayUnit("temp", { ...METRIC, tempUnit: "F" });

describe.each([
  ["mScm", 2.4],
  ["cf", 24],
  ["ppm500", 1200],
  ["ppm640", 1536],
  ["ppm700", 1680],
] as const)("nutrient unit %s", (nutrientUnit, displayValue) => {
  const unit = getDisplayUnit("ec", { ...METRIC, nutrientUnit });

  it(`displays 2.4 mS/cm as ${displayValue}`, () => {
    expect(convertToDisplay(2.4, unit)).toBe(displayValue);
  });

  it(`stores ${displayValue} as 2.4 mS/cm`, () => {
    expect(convertToStored(displayValue, unit)).toBeCloseTo(2.4, 10);
  });
});

it.each([
  [-10, 14],
  [0, 32],
  [21.4, 70.5],
  [60, 140],
])("displays %d °C as %d °F", (tempC, expected) => {
  expect(convertToDisplay(tempC, FAHRENHEIT)).toBe(expected);
});

it("stores 68 °F as 20 °C", () => {
  expect(convertToStored(68, FAHRENHEIT)).toBeCloseTo(20, 10);
});

it("displays a value that rounds to zero without a sign", () => {
  expect(convertToDisplay(-0.04, getDisplayUnit("temp", METRIC))).toBe(0);
});

describe("getBandDeviation", () => {
  it.each([
    [5.3, "below", 0.2],
    [5.5, "inside", 0],
    [6.504, "inside", 0],
    [6.51, "above", 0.01],
  ])("reports pH %d as %s the band 5.5–6.5", (ph, position, distance) => {
    const unit = getDisplayUnit("ph", METRIC);

    expect(getBandDeviation(ph, { min: 5.5, max: 6.5 }, unit)).toEqual({
      position,
      distance: expect.closeTo(distance),
    });
  });

  it("reports the distance in the display unit", () => {
    const { distance } = getBandDeviation(29, { min: 18, max: 24 }, FAHRENHEIT);

    expect(distance).toBeCloseTo(9);
  });
});
