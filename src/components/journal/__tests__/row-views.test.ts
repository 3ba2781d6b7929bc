import { createSensorFormat } from "@/components/readings/sensor-format";
import type { ActiveDose } from "@/domain/dosing/active-dose";
import { type DoseItem, getDoseProgress } from "@/domain/journal/timeline";
import { getDisplayUnit } from "@/domain/readings/display-unit";
import { createTranslator } from "@/i18n/create-translator";
import { createFormatters } from "@/i18n/formatters";
import { createDoseRowView } from "../dose-row-view";
import {
  createCalibrationRowView,
  createEntryRowView,
  createFirmwareRowView,
} from "../record-row-views";
import type { RowView } from "../row-view";

const { t } = createTranslator();
const formatters = createFormatters(
  { languageTag: "en-GB", uses24HourClock: true },
  t,
);
const createFormat = (sensor: "ph" | "ec") =>
  createSensorFormat(
    getDisplayUnit(sensor, { tempUnit: "C", nutrientUnit: "ppm500" }),
    formatters,
    t,
  );
const format = {
  t,
  formatters,
  sensorFormats: { ph: createFormat("ph"), ec: createFormat("ec") },
};
const KEY = { id: "a", occurredAt: 0 };

function joinRowText({ title, details, remark, status }: RowView) {
  const parts = [title, ...details, remark, status].filter(Boolean);
  return parts.join(" | ").replaceAll("\u00a0", " ");
}

function getDoseText(
  overrides: Partial<DoseItem>,
  activePhase: ActiveDose["phase"] | null = null,
) {
  const dose: DoseItem = {
    ...KEY,
    source: "doses",
    moduleId: "m",
    commandId: "c",
    kind: "reservoir",
    pump: "nutrient",
    requestedSec: 20,
    actualSec: 20,
    startedAt: 0,
    result: "done",
    failure: null,
    flowRateMlPerSec: null,
    valueBefore: null,
    valueAfter: null,
    ...overrides,
  };
  const activeDose = activePhase && { dose, phase: activePhase };
  const progress = getDoseProgress(dose.id, activeDose);
  return joinRowText(createDoseRowView(dose, progress, format));
}

it.each([
  ["Nutrient · 20 s | done", {}],
  ["Nutrient · 12 of 20 s | stopped", { result: "stopped", actualSec: 12 }],
  [
    "Nutrient · 12 of 20 s (14 mL) | stopped",
    { result: "stopped", actualSec: 12, flowRateMlPerSec: 1.2 },
  ],
  [
    "Nutrient · 20 s | Stop not confirmed | failed",
    { result: "failed", failure: "stopNotConfirmed", flowRateMlPerSec: 1.2 },
  ],
  [
    "Nutrient · 20 s (up to 24 mL) | May have run | failed",
    {
      result: "failed",
      failure: "startNotConfirmed",
      actualSec: 0,
      flowRateMlPerSec: 1.2,
    },
  ],
  [
    "Nutrient · 20 s | Started, end not confirmed | failed",
    { result: "failed", failure: "endNotConfirmed" },
  ],
  [
    "Nutrient · 20 s | Stop not confirmed | failed",
    { result: "failed", failure: "stopNotConfirmed" },
  ],
  [
    "pH Down · 20 s | pH 6.63 → 6.21 | done",
    { pump: "phDown", valueBefore: 6.63, valueAfter: 6.21 },
  ],
  [
    "Nutrient · 20 s | EC 810 → 920 ppm 500 | done",
    { valueBefore: 1.62, valueAfter: 1.84 },
  ],
  ["Nutrient · 20 s | Flow measurement | done", { kind: "flowMeasurement" }],
  ["Nutrient · 20 s | Started elsewhere | done", { kind: "external" }],
] as const)("describes a dose as %s", (expectedText, overrides) => {
  expect(getDoseText(overrides)).toBe(expectedText);
});

it.each([
  ["starting", "Nutrient · 20 s | starting"],
  ["running", "Nutrient · 20 s | running"],
  ["unconfirmed", "Nutrient · 20 s | May have run | failed"],
] as const)("describes the active dose in phase %s", (phase, expectedText) => {
  const stored = { result: "failed", failure: "startNotConfirmed" } as const;

  expect(getDoseText(stored, phase)).toBe(expectedText);
});

it.each([
  ["ok", "pH calibrated | Slope 97%"],
  ["failed", "pH calibration | failed"],
  ["cancelled", "pH calibration | cancelled"],
  ["unconfirmed", "pH calibration | unconfirmed"],
] as const)(
  "describes a calibration with status %s",
  (status, expectedText) => {
    const view = createCalibrationRowView(
      {
        ...KEY,
        source: "calibrations",
        probe: "ph",
        slopePercent: 97.2,
        status,
      },
      format,
    );

    expect(joinRowText(view)).toBe(expectedText);
  },
);

it.each([
  ["installed", "Firmware updated | 1.4.1 → 1.4.2"],
  ["failed", "Firmware update | 1.4.1 → 1.4.2 | failed"],
  ["unconfirmed", "Firmware update | 1.4.1 → 1.4.2 | unconfirmed"],
] as const)("describes an update with result %s", (result, expectedText) => {
  const versions = { fromVersion: "1.4.1", toVersion: "1.4.2" };
  const view = createFirmwareRowView(
    { ...KEY, source: "firmware_updates", ...versions, result },
    format,
  );

  expect(joinRowText(view)).toBe(expectedText);
});

it.each([
  ["note", "Roots\nlook white", null, "Roots look white"],
  ["note", "x".repeat(2000), null, `${"x".repeat(63)}…`],
  ["reservoirChange", "", 40_000, "Reservoir changed | 40 L"],
  ["phAdjusted", "Syringe", 2.5, "pH adjusted by hand | 2.5 mL | Syringe"],
] as const)("describes %s entry %#", (kind, note, volumeMl, expectedText) => {
  const view = createEntryRowView(
    { ...KEY, source: "journal_entries", kind, note, volumeMl },
    format,
  );

  expect(joinRowText(view)).toBe(expectedText);
});
