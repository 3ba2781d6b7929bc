import findLast from "lodash/findLast";
import findLastIndex from "lodash/findLastIndex";
import maxBy from "lodash/maxBy";
import { MS_PER_MINUTE, MS_PER_SECOND } from "@/domain/common/time";
import {
  type DoseEvent,
  getCountedSec,
  type Pump,
} from "@/domain/dosing/dose-event";
import type { DosedSensor, HistoryContext } from "./advice-context";
import type { Disturbance, HistoryDose } from "./dose-history";

/** Nutrient concentrate is acidic, so it moves pH as well as EC. */
const MIXING_SOURCES: Record<DosedSensor, (Pump | Disturbance["kind"])[]> = {
  ph: ["phUp", "phDown", "nutrient", "phAdjusted", "nutrientAdjusted"],
  ec: ["nutrient", "nutrientAdjusted"],
};

export type Mixing = {
  /** Null for a hand adjustment. */
  dose: DoseEvent | null;
  /** Epoch milliseconds of the dose's end, or of the adjustment. */
  addedAt: number;
  /** Never more than the mixing time, also after the clock was set back. */
  remainingMs: number;
};

export function getDoseEndMs(dose: HistoryDose): number {
  const runMs = getCountedSec(dose) * MS_PER_SECOND + (dose.overrunMs ?? 0);
  return dose.startedAt + runMs;
}

export function getMixingDurationMs({ settings }: HistoryContext): number {
  return settings.mixingMinutes * MS_PER_MINUTE;
}

/** The latest addition that `sensor` may not show in full yet. Every addition affects `ph`. */
export function findMixing(
  context: HistoryContext,
  sensor: DosedSensor,
): Mixing | null {
  const { doses, disturbances } = context.history;
  const sources = MIXING_SOURCES[sensor];
  const dose = findLast(doses, ({ pump }) => sources.includes(pump));
  const additions: Omit<Mixing, "remainingMs">[] = disturbances
    .filter(({ kind }) => sources.includes(kind))
    .map(({ occurredAt }) => ({ dose: null, addedAt: occurredAt }));
  if (dose) additions.push({ dose, addedAt: getDoseEndMs(dose) });

  const latest = maxBy(additions, "addedAt");
  if (!latest) return null;
  const elapsedMs = Math.max(0, context.nowMs - latest.addedAt);
  const remainingMs = getMixingDurationMs(context) - elapsedMs;
  return remainingMs > 0 ? { ...latest, remainingMs } : null;
}

/**
 * The back-to-back runs that end `doses`, oldest first: each is of the same pump and started
 * while the one before was mixing.
 */
export function getLatestSeries(
  doses: DoseEvent[],
  mixingDurationMs: number,
): DoseEvent[] {
  const firstIndex = findLastIndex(doses, (dose, index) => {
    const previous = doses[index - 1];
    return (
      previous?.pump !== dose.pump ||
      previous.valueAfter !== null ||
      dose.startedAt >= getDoseEndMs(previous) + mixingDurationMs
    );
  });
  return doses.slice(firstIndex);
}

/** The latest back-to-back runs of `pump`, while they are still mixing. */
export function getMixingSeries(
  context: HistoryContext,
  pump: Pump,
): DoseEvent[] {
  const durationMs = getMixingDurationMs(context);
  const doses = context.history.doses.filter((dose) => dose.pump === pump);
  const last = doses.at(-1);
  const isMixing = last && context.nowMs < getDoseEndMs(last) + durationMs;
  return isMixing ? getLatestSeries(doses, durationMs) : [];
}
