import round from "lodash/round";
import {
  type NumberProblem,
  parseNumberInput,
} from "@/domain/common/number-input";
import { isInRange, type ValueRange } from "@/domain/readings/sensor";

export const ENTRY_KINDS = [
  "note",
  "topUp",
  "reservoirChange",
  "nutrientAdjusted",
  "phAdjusted",
] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const MAX_NOTE_LENGTH = 2000;

/** The fields that the grower edits. */
export type EntryFields = {
  kind: EntryKind;
  /** Epoch milliseconds. */
  occurredAt: number;
  note: string;
  volumeMl: number | null;
};

export type JournalEntry = EntryFields & { id: string; moduleId: string };

export interface JournalEntryRepository {
  findEntry(id: string): Promise<JournalEntry | null>;
  upsertEntry(entry: JournalEntry): Promise<void>;
  deleteEntry(entry: JournalEntry): Promise<void>;
}

type VolumeUnit = "L" | "mL";

/** Null for a kind that has no volume. */
export const VOLUME_UNITS: Record<EntryKind, VolumeUnit | null> = {
  note: null,
  topUp: "L",
  reservoirChange: "L",
  nutrientAdjusted: "mL",
  phAdjusted: "mL",
};

export const ML_PER_UNIT: Record<VolumeUnit, number> = { L: 1000, mL: 1 };
export const VOLUME_DECIMAL_COUNT = 2;
/** In the unit of the entry's kind. */
export const VOLUME_RANGE: ValueRange = { min: 0.01, max: 100_000 };

export type ParsedVolume =
  { volumeMl: number | null } | { problem: NumberProblem | "outOfRange" };

/** The volume is optional, so empty `input` is valid. */
export function parseVolumeInput(input: string, kind: EntryKind): ParsedVolume {
  const unit = VOLUME_UNITS[kind];
  if (unit === null || input.trim() === "") return { volumeMl: null };
  const parsed = parseNumberInput(input, "either");
  if (!parsed.isValid) return { problem: parsed.problem };
  if (!isInRange(parsed.value, VOLUME_RANGE)) return { problem: "outOfRange" };
  const volume = round(parsed.value, VOLUME_DECIMAL_COUNT);
  // The second rounding removes the floating-point error of the product.
  return { volumeMl: round(volume * ML_PER_UNIT[unit], VOLUME_DECIMAL_COUNT) };
}
