import fc from "fast-check";
import {
  getBandDeviation,
  getDisplayUnit,
  NUTRIENT_UNITS,
} from "@/domain/readings/display-unit";
import { isInRange } from "@/domain/readings/sensor";
import { getTargetLimits } from "../target-limits";

it.each([
  [5.494, false],
  [5.495, true],
  [6.504, true],
  [6.505, false],
])("judges pH %d against 5.5–6.5 as displayed", (value, expected) => {
  const unit = getDisplayUnit("ph", { tempUnit: "C", nutrientUnit: "mScm" });

  const limits = getTargetLimits({ min: 5.5, max: 6.5 }, unit);

  expect(isInRange(value, limits)).toBe(expected);
});

it.each(NUTRIENT_UNITS)(
  "agrees with the Dashboard near a limit in %s",
  (nutrientUnit) => {
    const unit = getDisplayUnit("ec", { tempUnit: "C", nutrientUnit });
    fc.assert(
      fc.property(
        fc.integer({ min: 10, max: 2000 }),
        fc.integer({ min: -10, max: 10 }),
        (maxHundredths, offsetThousandths) => {
          const band = { min: 0, max: maxHundredths / 100 };
          const value = (maxHundredths * 10 + offsetThousandths) / 1000;

          expect(isInRange(value, getTargetLimits(band, unit))).toBe(
            getBandDeviation(value, band, unit).position === "inside",
          );
        },
      ),
      { seed: 1 },
    );
  },
);
