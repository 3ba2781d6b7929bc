import meanBy from "lodash/meanBy";
import round from "lodash/round";
import { isInRange, type ValueRange } from "@/domain/readings/sensor";
import type { CalibrationRecord } from "./calibration-record";
import { getIdealMv, getIdealSlope, NEUTRAL_PH } from "./ph-electrode";

/** From best to worst. */
const GRADES = ["good", "clean", "replace"] as const;
export type ProbeGrade = (typeof GRADES)[number];

type HealthBasis =
  /** A raw pH electrode, compared with the ideal one. */
  | "idealElectrode"
  /** A raw pH electrode at one point, which shows no slope. */
  | "offsetOnly"
  /** An EC probe or an amplified pH board, compared with its first calibration. */
  | "baseline"
  /** That first calibration itself. */
  | "noBaseline"
  /** An EC probe or an amplified pH board at one point. */
  | "singlePoint";

type ProbeHealth = {
  basis: HealthBasis;
  /** Null when the points cannot show it. A good offset alone does not show a good probe. */
  grade: ProbeGrade | null;
  slopePercent: number | null;
  /** The voltage at pH 7 of a raw electrode. */
  offsetMv: number | null;
};

type GradeLimits = { good: ValueRange; clean: ValueRange };

const SLOPE_PERCENT_LIMITS = {
  ph: { good: { min: 90, max: 105 }, clean: { min: 85, max: 110 } },
  // Wider, because conductivity changes by 2% per °C between two calibrations.
  ec: { good: { min: 85, max: 115 }, clean: { min: 70, max: 130 } },
} satisfies Record<string, GradeLimits>;
const OFFSET_MV_LIMITS: GradeLimits = {
  good: { min: -30, max: 30 },
  clean: { min: -60, max: 60 },
};
const MAX_RAW_NEUTRAL_MV = 200;
const UNGRADED = { grade: null, slopePercent: null, offsetMv: null };

/**
 * Grades the probe from the points of `record`, rounded as they are displayed. Returns null
 * when too few were captured. `history` holds the module's records, newest first.
 */
export function assessProbeHealth(
  record: CalibrationRecord,
  history: CalibrationRecord[],
): ProbeHealth | null {
  const isSingle = record.mode === "single";
  if (record.points.length < (isSingle ? 1 : 2)) return null;
  if (isRawPhElectrode(record)) {
    return isSingle ? assessOffset(record) : assessRawElectrode(record);
  }
  if (isSingle) return { ...UNGRADED, basis: "singlePoint" };

  const baseline = findBaseline(record, history);
  if (!baseline) return { ...UNGRADED, basis: "noBaseline" };
  const slopePercent = convertToPercent(
    getSensitivity(record) / getSensitivity(baseline),
  );
  const grade = gradeValue(slopePercent, SLOPE_PERCENT_LIMITS[record.probe]);
  return { basis: "baseline", grade, slopePercent, offsetMv: null };
}

/** The successful calibrations of the same physical probe before `record`, newest first. */
export function listEarlierCalibrations(
  record: CalibrationRecord,
  history: CalibrationRecord[],
): CalibrationRecord[] {
  if (record.isNewProbe) return [];
  const earlierRecords = history.filter(
    ({ probe, status, completedAt }) =>
      probe === record.probe &&
      status === "ok" &&
      completedAt < record.completedAt,
  );
  const firstIndex = earlierRecords.findIndex(({ isNewProbe }) => isNewProbe);
  return firstIndex === -1
    ? earlierRecords
    : earlierRecords.slice(0, firstIndex + 1);
}

function findBaseline(
  record: CalibrationRecord,
  history: CalibrationRecord[],
): CalibrationRecord | undefined {
  return listEarlierCalibrations(record, history)
    .filter((earlier) => earlier.mode === "multi" && !isRawPhElectrode(earlier))
    .at(-1);
}

function isRawPhElectrode({ probe, points }: CalibrationRecord): boolean {
  const neutralMv = points[0]?.mv ?? 0;
  return probe === "ph" && Math.abs(neutralMv) <= MAX_RAW_NEUTRAL_MV;
}

function assessOffset({ points, tempC }: CalibrationRecord): ProbeHealth {
  const offsetMv = round(
    meanBy(points, ({ reference, mv }) => mv - getIdealMv(reference, tempC)),
    1,
  );
  const grade = gradeValue(offsetMv, OFFSET_MV_LIMITS);
  return {
    basis: "offsetOnly",
    grade: grade === "good" ? null : grade,
    slopePercent: null,
    offsetMv,
  };
}

function assessRawElectrode(record: CalibrationRecord): ProbeHealth {
  const { slope, intercept } = fitLine(record);
  const slopePercent = convertToPercent(getSensitivity(record));
  const offsetMv = round(intercept + slope * NEUTRAL_PH, 1);
  const slopeGrade = gradeValue(slopePercent, SLOPE_PERCENT_LIMITS.ph);
  const offsetGrade = gradeValue(offsetMv, OFFSET_MV_LIMITS);
  const grade =
    GRADES.indexOf(slopeGrade) > GRADES.indexOf(offsetGrade)
      ? slopeGrade
      : offsetGrade;
  return { basis: "idealElectrode", grade, slopePercent, offsetMv };
}

/** The slope; for pH, as a ratio of the ideal slope at the record's temperature. */
function getSensitivity(record: CalibrationRecord): number {
  const { slope } = fitLine(record);
  return record.probe === "ph" ? slope / getIdealSlope(record.tempC) : slope;
}

/** The least-squares line of mV against the reference value. */
function fitLine({ points }: CalibrationRecord): {
  slope: number;
  intercept: number;
} {
  const meanX = meanBy(points, ({ reference }) => reference);
  const meanY = meanBy(points, ({ mv }) => mv);
  const slope =
    meanBy(points, ({ reference, mv }) => (reference - meanX) * (mv - meanY)) /
    meanBy(points, ({ reference }) => (reference - meanX) ** 2);
  return { slope, intercept: meanY - slope * meanX };
}

/** A slope in the wrong direction is 0%. */
function convertToPercent(ratio: number): number {
  return Math.max(0, Math.round(100 * ratio));
}

function gradeValue(value: number, limits: GradeLimits): ProbeGrade {
  if (isInRange(value, limits.good)) return "good";
  return isInRange(value, limits.clean) ? "clean" : "replace";
}
