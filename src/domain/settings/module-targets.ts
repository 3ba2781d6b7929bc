import isEqual from "lodash/isEqual";
import omit from "lodash/omit";
import type { Module } from "@/domain/modules/module";
import type { Sensor } from "@/domain/readings/sensor";
import { type Crop, findCrop } from "./crops";

export type ModuleTargets = Pick<Module, "targetBands" | "cropId">;

export type BandSource = "default" | "crop" | "custom";

export function getBandSource(
  { targetBands, cropId }: ModuleTargets,
  sensor: Sensor,
): BandSource {
  const band = targetBands[sensor];
  if (!band) return "default";
  const isCropBand = sensor === "ec" && isEqual(band, findCrop(cropId)?.ecBand);
  return isCropBand ? "crop" : "custom";
}

/** A crop sets the EC band only. `undefined` removes a crop's band and keeps a custom one. */
export function applyCrop(
  targets: ModuleTargets,
  crop: Crop | undefined,
): ModuleTargets {
  const { targetBands } = targets;
  if (crop) {
    return {
      cropId: crop.id,
      targetBands: { ...targetBands, ec: crop.ecBand },
    };
  }
  const hasCropBand = getBandSource(targets, "ec") === "crop";
  return {
    cropId: null,
    targetBands: hasCropBand ? omit(targetBands, "ec") : targetBands,
  };
}
