import { MS_PER_DAY } from "@/domain/common/time";
import type { CalibrationRecord, Probe } from "./calibration-record";
import { assessProbeHealth, type ProbeGrade } from "./probe-health";

const CALIBRATION_INTERVAL_MS = 30 * MS_PER_DAY;

export type ProbeSummary = {
  probe: Probe;
  /** The time of the latest successful calibration. */
  calibratedAt: number | null;
  isDue: boolean;
  /** The latest commit got no ack. */
  isUnconfirmed: boolean;
  grade: ProbeGrade | null;
};

export function getDueTime({ completedAt }: CalibrationRecord): number {
  return completedAt + CALIBRATION_INTERVAL_MS;
}

/** `history` holds the module's records, newest first. */
export function summarizeProbe(
  probe: Probe,
  history: CalibrationRecord[],
  nowMs: number,
): ProbeSummary {
  const records = history.filter((record) => record.probe === probe);
  const getGrade = (record: CalibrationRecord): ProbeGrade | null =>
    assessProbeHealth(record, history)?.grade ?? null;
  const lastSuccess = records.find(({ status }) => status === "ok");
  const lastCommit = records.find(
    ({ status }) => status === "ok" || status === "unconfirmed",
  );
  // A probe that measured badly stays bad when the grower keeps the old calibration.
  const lastMeasurement = records.find(
    (record) => record.status === "ok" || getGrade(record) !== null,
  );
  return {
    probe,
    calibratedAt: lastSuccess?.completedAt ?? null,
    isDue: lastSuccess !== undefined && nowMs >= getDueTime(lastSuccess),
    isUnconfirmed: lastCommit?.status === "unconfirmed",
    grade: lastMeasurement ? getGrade(lastMeasurement) : null,
  };
}
