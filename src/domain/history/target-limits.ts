import {
  type DisplayUnit,
  getBandDeviation,
} from "@/domain/readings/display-unit";
import type { ValueRange } from "@/domain/readings/sensor";
import type { TargetBand } from "@/domain/readings/target-band";

/**
 * The stored values that are inside `band` once they are rounded for display. The limits are
 * found by bisection, so that a comparison in SQL agrees exactly with `getBandDeviation`.
 */
export function getTargetLimits(
  band: TargetBand,
  unit: DisplayUnit,
): ValueRange {
  const findLimit = (inside: number, outside: number): number => {
    const middle = (inside + outside) / 2;
    if (middle === inside || middle === outside) return inside;
    return getBandDeviation(middle, band, unit).position === "inside"
      ? findLimit(middle, outside)
      : findLimit(inside, middle);
  };
  // One stored unit is more than the rounding step of every display unit.
  return {
    min: findLimit(band.min, band.min - 1),
    max: findLimit(band.max, band.max + 1),
  };
}
