import type { ValueRange } from "@/domain/readings/sensor";
import type { TargetBand } from "@/domain/readings/target-band";

/** Oklahoma State University Extension, fact sheet HLA-6722, table 2: id, EC limits in mS/cm, pH limits. */
const CROP_TABLE = [
  ["asparagus", 1.4, 1.8, 6.0, 6.8],
  ["basil", 1.0, 1.6, 5.5, 6.0],
  ["bean", 2.0, 4.0, 6.0, 6.0],
  ["broccoli", 2.8, 3.5, 6.0, 6.8],
  ["cabbage", 2.5, 3.0, 6.5, 7.0],
  ["celery", 1.8, 2.4, 6.5, 6.5],
  ["courgette", 1.8, 2.4, 6.0, 6.0],
  ["cucumber", 1.7, 2.0, 5.0, 5.5],
  ["eggplant", 2.5, 3.5, 6.0, 6.0],
  ["leek", 1.4, 1.8, 6.5, 7.0],
  ["lettuce", 1.2, 1.8, 6.0, 7.0],
  ["okra", 2.0, 2.4, 6.5, 6.5],
  ["pakChoi", 1.5, 2.0, 7.0, 7.0],
  ["parsley", 1.8, 2.2, 6.0, 6.5],
  ["peppers", 0.8, 1.8, 5.5, 6.0],
  ["rhubarb", 1.6, 2.0, 5.5, 6.0],
  ["sage", 1.0, 1.6, 5.5, 6.5],
  ["spinach", 1.8, 2.3, 6.0, 7.0],
  ["strawberry", 1.8, 2.2, 6.0, 6.0],
  ["tomato", 2.0, 4.0, 6.0, 6.5],
] as const;

export type Crop = {
  id: (typeof CROP_TABLE)[number][0];
  ecBand: TargetBand;
  /** A hint only, because sources disagree on pH. `min` equals `max` for a single figure. */
  publishedPh: ValueRange;
};

export const CROPS: readonly Crop[] = CROP_TABLE.map(
  ([id, ecMin, ecMax, phMin, phMax]) => ({
    id,
    ecBand: { min: ecMin, max: ecMax },
    publishedPh: { min: phMin, max: phMax },
  }),
);

export function findCrop(cropId: string | null): Crop | undefined {
  return CROPS.find((crop) => crop.id === cropId);
}
