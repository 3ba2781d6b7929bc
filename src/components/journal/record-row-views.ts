import truncate from "lodash/truncate";
import {
  ML_PER_UNIT,
  VOLUME_DECIMAL_COUNT,
  VOLUME_UNITS,
} from "@/domain/journal/journal-entry";
import type {
  CalibrationItem,
  EntryItem,
  FirmwareItem,
} from "@/domain/journal/timeline";
import type { Formatters } from "@/i18n/formatters";
import { ENTRY_APPEARANCES } from "./entry-appearance";
import type { RowFormat, RowView } from "./row-view";

const MAX_EXCERPT_LENGTH = 64;

export function createCalibrationRowView(
  { probe, status, slopePercent }: CalibrationItem,
  { t, formatters }: RowFormat,
): RowView {
  const isSuccess = status === "ok";
  const slope =
    isSuccess && slopePercent !== null
      ? t("journal.calibration.slope", {
          percent: formatters.formatNumber(slopePercent),
        })
      : null;
  return {
    icon: "science",
    tone: "neutral",
    title: t(`journal.calibration.${isSuccess ? "succeeded" : "attempted"}`, {
      probe: t(`readings.sensor.${probe}`),
    }),
    details: [slope],
    status: isSuccess ? null : status,
  };
}

export function createFirmwareRowView(
  { fromVersion, toVersion, result }: FirmwareItem,
  { t }: RowFormat,
): RowView {
  const isSuccess = result === "installed";
  return {
    icon: "system-update-alt",
    tone: "neutral",
    title: t(`journal.firmware.${isSuccess ? "succeeded" : "attempted"}`),
    details: [`${fromVersion}\u00a0→\u00a0${toVersion}`],
    status: isSuccess ? null : result,
  };
}

export function createEntryRowView(
  entry: EntryItem,
  { t, formatters }: RowFormat,
): RowView {
  const { kind, note } = entry;
  const excerpt = truncate(note.replace(/\s+/g, " "), {
    length: MAX_EXCERPT_LENGTH,
    omission: "…",
    separator: " ",
  });
  const unit = VOLUME_UNITS[kind];
  const volume = formatEntryVolume(entry, formatters);
  const isNote = kind === "note";
  return {
    ...ENTRY_APPEARANCES[kind],
    title: isNote ? excerpt : t(`journal.entryTitle.${kind}`),
    details: [unit && volume && t(`journal.volume.${unit}`, { volume })],
    remark: isNote ? undefined : excerpt,
    status: null,
  };
}

/** The number alone, in the unit of the entry's kind. Empty when there is no volume. */
export function formatEntryVolume(
  { kind, volumeMl }: Pick<EntryItem, "kind" | "volumeMl">,
  { formatNumber }: Formatters,
): string {
  const unit = VOLUME_UNITS[kind];
  if (unit === null || volumeMl === null) return "";
  return formatNumber(volumeMl / ML_PER_UNIT[unit], VOLUME_DECIMAL_COUNT, 0);
}
