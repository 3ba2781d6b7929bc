import type { CalibrationStatus } from "@/domain/calibration/calibration-record";
import type { ActiveDose } from "@/domain/dosing/active-dose";
import { type DoseEvent, getCountedSec } from "@/domain/dosing/dose-event";
import type { EntryFields } from "./journal-entry";

/** The sort key of the timeline. `id` orders items of the same millisecond. */
export type TimelineCursor = { occurredAt: number; id: string };

export type DoseItem = TimelineCursor & { source: "doses" } & DoseEvent;

export type CalibrationItem = TimelineCursor & {
  source: "calibrations";
  probe: "ph" | "ec";
  status: CalibrationStatus;
  slopePercent: number | null;
};

export type FirmwareItem = TimelineCursor & {
  source: "firmware_updates";
  fromVersion: string;
  toVersion: string;
  result: "installed" | "failed" | "unconfirmed";
};

export type EntryItem = TimelineCursor & {
  source: "journal_entries";
} & EntryFields;

export type TimelineItem =
  DoseItem | CalibrationItem | FirmwareItem | EntryItem;
export type TimelineSource = TimelineItem["source"];

export const TIMELINE_FILTERS = ["all", "doses", "probes", "notes"] as const;
export type TimelineFilter = (typeof TIMELINE_FILTERS)[number];

export const FILTER_SOURCES: Record<TimelineFilter, TimelineSource[]> = {
  all: ["doses", "calibrations", "firmware_updates", "journal_entries"],
  doses: ["doses"],
  probes: ["calibrations"],
  notes: ["journal_entries"],
};

export type TimelineQuery = {
  moduleId: string;
  filter: TimelineFilter;
  /** The last item of the previous page, or null for the first page. */
  cursor: TimelineCursor | null;
  limit: number;
};

export interface TimelineRepository {
  /** Newest first. */
  listItems(query: TimelineQuery): Promise<TimelineItem[]>;
  countItems(moduleId: string): Promise<number>;
}

export type DoseProgress = "starting" | "running";

/** Null unless the dose is in progress. Such a dose is stored as `failed` until it ends. */
export function getDoseProgress(
  doseId: string,
  activeDose: ActiveDose | null,
): DoseProgress | null {
  if (activeDose?.dose.id !== doseId) return null;
  const { phase } = activeDose;
  return phase === "starting" || phase === "running" ? phase : null;
}

/** Null when the pump's flow was not measured. For a failed dose it is the requested volume. */
export function getDoseVolumeMl(dose: DoseEvent): number | null {
  if (dose.flowRateMlPerSec === null) return null;
  return dose.flowRateMlPerSec * getCountedSec(dose);
}
