import type { FakeModule } from "@test/fakes/module/fake-module";
import { MS_PER_HOUR } from "@/domain/common/time";

export const HISTORY_HOURS = 30 * 24;
export const HERB_SHELF_LAST_SEEN_HOURS = 3 * 24;

export type DemoContext = {
  nowMs: number;
  /** Continuous history, with doses, journal entries and calibrations. */
  tent: FakeModule;
  /** Its own EC band, pH above the band, and history from short visits. */
  tomatoes: FakeModule;
  /** Powered off. */
  herbShelf: FakeModule;
};

/** Epoch milliseconds, `ageHours` before the scenario was loaded. */
export function getPastTime({ nowMs }: DemoContext, ageHours: number): number {
  return Math.round(nowMs - ageHours * MS_PER_HOUR);
}
