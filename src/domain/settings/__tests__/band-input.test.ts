import fc from "fast-check";
import {
  convertToDisplay,
  getDisplayUnit,
  NUTRIENT_UNITS,
  type UnitPreferences,
} from "@/domain/readings/display-unit";
import type { Sensor } from "@/domain/readings/sensor";
import { DEFAULT_TARGET_BANDS } from "@/domain/readings/target-band";
import { parseBandInput } from "../band-input";
import { DEFAULT_SETTINGS } from "../settings";

function createContext(sensor: Sensor, units: Partial<UnitPreferences> = {}) {
  return {
    sensor,
    unit: getDisplayUnit(sensor, { ...DEFAULT_SETTINGS, ...units }),
    storedBand: DEFAULT_TARGET_BANDS[sensor],
  };
}

it.each([
  ["ph", {}, "5,8", " 6.2 ", { min: 5.8, max: 6.2 }],
  ["ph", {}, "5.804", "6.196", { min: 5.8, max: 6.2 }],
  ["ph", {}, "0", "14", { min: 0, max: 14 }],
  ["ec", {}, "1,100", "2,4", { min: 1.1, max: 2.4 }],
  ["ec", { nutrientUnit: "cf" }, "10", "24", { min: 1, max: 2.4 }],
  ["ec", { nutrientUnit: "ppm500" }, "500", "1,200", { min: 1, max: 2.4 }],
  ["ec", { nutrientUnit: "ppm700" }, "0", "14 000", { min: 0, max: 20 }],
  ["temp", { tempUnit: "F" }, "14", "140", { min: -10, max: 60 }],
] as const)(
  "converts a %s band in %j from %j and %j to stored units",
  (sensor, units, min, max, band) => {
    expect(parseBandInput({ min, max }, createContext(sensor, units))).toEqual({
      isValid: true,
      band,
    });
  },
);

it.each([
  ["6.5", "5.5", { max: "notAboveMin" }],
  ["6", "6", { max: "notAboveMin" }],
  ["6.001", "6.004", { max: "notAboveMin" }],
  ["-0.1", "6", { min: "outOfRange" }],
  ["6", "14.01", { max: "outOfRange" }],
  ["", "six", { min: "empty", max: "notNumber" }],
])("rejects a pH band from %j to %j", (min, max, problems) => {
  expect(parseBandInput({ min, max }, createContext("ph"))).toEqual({
    isValid: false,
    problems,
  });
});

it("rejects a fraction in a ppm field", () => {
  const context = createContext("ec", { nutrientUnit: "ppm500" });

  expect(parseBandInput({ min: "1.2", max: "1000" }, context)).toEqual({
    isValid: false,
    problems: { min: "notWhole" },
  });
});

it.each(NUTRIENT_UNITS)(
  "keeps the stored value of an unchanged limit in %s",
  (nutrientUnit) => {
    const context = createContext("ec", { nutrientUnit });
    const formatLimit = (limit: number) =>
      String(convertToDisplay(limit, context.unit));

    fc.assert(
      fc.property(fc.double({ min: 0, max: 9, noNaN: true }), (min) => {
        const result = parseBandInput(
          { min: formatLimit(min), max: formatLimit(15) },
          { ...context, storedBand: { min, max: 10 } },
        );

        expect(result).toEqual({ isValid: true, band: { min, max: 15 } });
      }),
    );
  },
);
