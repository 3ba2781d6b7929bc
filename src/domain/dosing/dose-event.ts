export const PUMPS = ["phUp", "phDown", "nutrient"] as const;
export type Pump = (typeof PUMPS)[number];

export const MIN_DOSE_SEC = 1;
export const MAX_DOSE_SEC = 60;

/** The sensor whose reading each pump moves. */
export const PUMP_SENSORS = {
  phUp: "ph",
  phDown: "ph",
  nutrient: "ec",
} as const;

export type DoseResult = "done" | "stopped" | "failed";

export type DoseFailure =
  /** The command was or may have been written, and no ack arrived. */
  | "startNotConfirmed"
  /** The module acknowledged the start, and nothing confirmed the end. */
  | "endNotConfirmed"
  /** The pump ran past its end, or `stop` was not acknowledged. */
  | "stopNotConfirmed";

export type DoseKind =
  | "reservoir"
  /** Priming, or a run into a measuring cup. */
  | "flowMeasurement"
  /** Reported by `info` with a command id that this app did not send. */
  | "external";

export type DoseEvent = {
  id: string;
  /** The module's `hardwareId`. */
  moduleId: string;
  /** The `id` of the `dose` command, which `info` reports while the pump runs. */
  commandId: string;
  kind: DoseKind;
  pump: Pump;
  requestedSec: number;
  actualSec: number;
  /** Epoch milliseconds. */
  startedAt: number;
  result: DoseResult;
  /** Set exactly when `result` is `failed`. */
  failure: DoseFailure | null;
  /** The pump's measured flow when the dose started. */
  flowRateMlPerSec: number | null;
  /** The settled reading of the pump's sensor before the dose, in stored units. */
  valueBefore: number | null;
  /** The first settled reading after the mixing time, in stored units. */
  valueAfter: number | null;
};

/** The run time for totals and limits, where a failed dose counts in full. */
export function getCountedSec(dose: DoseEvent): number {
  return dose.result === "failed" ? dose.requestedSec : dose.actualSec;
}

/** The fields that follow a dose's run. */
export type DoseProgress = Pick<DoseEvent, "actualSec" | "result" | "failure">;

export interface DoseRepository {
  insertDose(dose: DoseEvent): Promise<void>;
  updateProgress(dose: DoseEvent): Promise<void>;
  deleteDose(dose: DoseEvent): Promise<void>;
  /** In reverse order of insertion, which a change of the phone's clock cannot disturb. */
  listLatestDoses(moduleId: string, limit: number): Promise<DoseEvent[]>;
}
