import * as v from "valibot";
import { NUTRIENT_UNITS, TEMP_UNITS } from "@/domain/readings/display-unit";
import {
  isInRange,
  PHYSICAL_RANGES,
  type Sensor,
} from "@/domain/readings/sensor";
import {
  DEFAULT_TARGET_BANDS,
  type TargetBand,
  type TargetBands,
} from "@/domain/readings/target-band";

export const THEMES = ["system", "light", "dark"] as const;
export const RETENTION_DAYS_RANGE = { min: 1, max: 90 };

function createBandSchema(
  sensor: Sensor,
): v.GenericSchema<unknown, TargetBand> {
  const range = PHYSICAL_RANGES[sensor];
  return v.pipe(
    v.object({ min: v.number(), max: v.number() }),
    v.check(
      ({ min, max }) =>
        min < max && isInRange(min, range) && isInRange(max, range),
    ),
  );
}

/** Each setting is stored under its own key, so that one unreadable value falls back alone. */
export const SETTING_SCHEMAS = {
  hasCompletedOnboarding: v.boolean(),
  theme: v.picklist(THEMES),
  tempUnit: v.picklist(TEMP_UNITS),
  nutrientUnit: v.picklist(NUTRIENT_UNITS),
  phBand: createBandSchema("ph"),
  ecBand: createBandSchema("ec"),
  tempBand: createBandSchema("temp"),
  logEnabled: v.boolean(),
  retentionDays: v.pipe(
    v.number(),
    v.integer(),
    v.check((dayCount) => isInRange(dayCount, RETENTION_DAYS_RANGE)),
  ),
};

export type SettingName = keyof typeof SETTING_SCHEMAS;
export type Settings = {
  [Name in SettingName]: v.InferOutput<(typeof SETTING_SCHEMAS)[Name]>;
};

export const DEFAULT_SETTINGS: Settings = {
  hasCompletedOnboarding: false,
  theme: "system",
  tempUnit: "C",
  nutrientUnit: "mScm",
  phBand: DEFAULT_TARGET_BANDS.ph,
  ecBand: DEFAULT_TARGET_BANDS.ec,
  tempBand: DEFAULT_TARGET_BANDS.temp,
  logEnabled: true,
  retentionDays: RETENTION_DAYS_RANGE.max,
};

export function getDefaultBands(settings: Settings): TargetBands {
  return { ph: settings.phBand, ec: settings.ecBand, temp: settings.tempBand };
}
