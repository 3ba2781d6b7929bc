import type { TFunction } from "i18next";
import { parseLimitedText } from "@/components/common/limited-text";
import {
  type EntryFields,
  MAX_NOTE_LENGTH,
  type ParsedVolume,
  parseVolumeInput,
  VOLUME_DECIMAL_COUNT,
  VOLUME_RANGE,
} from "@/domain/journal/journal-entry";
import type { Formatters } from "@/i18n/formatters";
import { formatEntryVolume } from "./record-row-views";

/** The form's values as typed. */
export type EntryDraft = Omit<EntryFields, "volumeMl"> & { volumeText: string };
export type DraftErrors = { note?: string; volumeText?: string };
type ParsedDraft = { fields: EntryFields } | { errors: DraftErrors };

export function createEntryDraft(
  entry: EntryFields | null,
  nowMs: number,
  formatters: Formatters,
): EntryDraft {
  if (!entry) {
    return { kind: "note", occurredAt: nowMs, note: "", volumeText: "" };
  }
  const { kind, occurredAt, note } = entry;
  const volumeText = formatEntryVolume(entry, formatters);
  return { kind, occurredAt, note, volumeText };
}

export function parseEntryDraft(
  draft: EntryDraft,
  t: TFunction,
  formatters: Formatters,
): ParsedDraft {
  const { kind, occurredAt } = draft;
  const note =
    kind === "note" && draft.note.trim() === ""
      ? { error: t("journal.form.noteRequired") }
      : parseLimitedText(draft.note, MAX_NOTE_LENGTH, t);
  const volume = parseVolumeInput(draft.volumeText, kind);
  if ("value" in note && "volumeMl" in volume) {
    return { fields: { kind, occurredAt, note: note.value, ...volume } };
  }
  return {
    errors: {
      note: "error" in note ? note.error : undefined,
      volumeText: describeVolumeProblem(volume, t, formatters),
    },
  };
}

function describeVolumeProblem(
  volume: ParsedVolume,
  t: TFunction,
  { formatNumber }: Formatters,
): string | undefined {
  if (!("problem" in volume)) return undefined;
  if (volume.problem !== "outOfRange") {
    return t(`common.numberProblem.${volume.problem}`);
  }
  return t("journal.form.volumeOutOfRange", {
    min: formatNumber(VOLUME_RANGE.min, VOLUME_DECIMAL_COUNT),
    max: formatNumber(VOLUME_RANGE.max),
  });
}
