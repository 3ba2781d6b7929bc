import type { TestDependencies } from "@test/fakes/create-test-dependencies";
import type { AdviceContext } from "@/domain/dosing/advice/advice-context";
import type { DoseHistory } from "@/domain/dosing/advice/dose-history";
import { DEFAULT_DOSING_SETTINGS } from "@/domain/dosing/advice/dosing-settings";
import type { DoseEvent, Pump } from "@/domain/dosing/dose-event";
import type { Reading } from "@/domain/readings/reading";
import { DEFAULT_TARGET_BANDS } from "@/domain/readings/target-band";
import { TEST_START_TIME } from "./fake-timers";

/** Stable and inside the default bands, unless `values` says otherwise. */
export function createReading(values: Partial<Reading> = {}): Reading {
  return {
    takenAt: TEST_START_TIME,
    ph: 6,
    ecMsCm: 1.6,
    tempC: 21,
    phStable: true,
    ecStable: true,
    tempStable: true,
    phMv: null,
    ecMv: null,
    ...values,
  };
}

/** A finished dose that ended `ageSec` before `TEST_START_TIME`. */
export function createPastDose(
  pump: Pump,
  runSec: number,
  ageSec: number,
  fields: Partial<DoseEvent> = {},
): DoseEvent {
  const id = `${pump}-${ageSec}`;
  return {
    id,
    moduleId: "module",
    commandId: id,
    kind: "reservoir",
    pump,
    requestedSec: runSec,
    actualSec: runSec,
    startedAt: TEST_START_TIME - (ageSec + runSec) * 1000,
    result: "done",
    failure: null,
    flowRateMlPerSec: null,
    valueBefore: null,
    valueAfter: null,
    ...fields,
  };
}

export type AdviceOverrides = Partial<
  Omit<AdviceContext, "history"> & DoseHistory
>;

/** Default settings, no history and an in-band reading, at `TEST_START_TIME`. */
export function createAdviceContext({
  doses = [],
  responses = [],
  disturbances = [],
  ...overrides
}: AdviceOverrides = {}): AdviceContext {
  return {
    nowMs: TEST_START_TIME,
    history: { doses, responses, disturbances },
    settings: DEFAULT_DOSING_SETTINGS,
    reading: createReading(),
    excludedSensors: { ph: false, ec: false, temp: false },
    bands: DEFAULT_TARGET_BANDS,
    units: { tempUnit: "C", nutrientUnit: "mScm" },
    nutrientConfirmation: null,
    ...overrides,
  };
}

/** Moves `Date.now()` but not `performance.now()` while the app is in the background, as sleep does. */
export function moveClockInBackground(
  { appState }: TestDependencies,
  durationMs: number,
): void {
  appState.setForeground(false);
  jest.setSystemTime(Date.now() + durationMs);
  appState.setForeground(true);
}
