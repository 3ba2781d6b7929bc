export const PROBES = ["ph", "ec"] as const;
export type Probe = (typeof PROBES)[number];

/** `reference` is in pH or mS/cm. */
export type CalibrationPoint = { reference: number; mv: number };

export type CalibrationStatus =
  | "ok"
  | "failed"
  | "cancelled"
  /** `cal_commit` got no ack, so the module may hold either calibration. */
  | "unconfirmed";

export type CalibrationRecord = {
  id: string;
  moduleId: string;
  probe: Probe;
  mode: "single" | "multi";
  points: CalibrationPoint[];
  /** As the module returned them; null unless `status` is `ok`. */
  slope: number | null;
  offset: number | null;
  /** The water temperature at the latest capture. */
  tempC: number | null;
  /** The probe was replaced, so earlier calibrations are no baseline for it. */
  isNewProbe: boolean;
  /** Epoch milliseconds. */
  completedAt: number;
  status: CalibrationStatus;
};

/** What a calibration leaves to be undone, also after a restart. */
export type CalibrationFlags = {
  isOutOfReservoir: Record<Probe, boolean>;
  /** The module may still be in calibration mode. */
  isCancelPending: boolean;
};

export interface CalibrationRepository {
  /** Newest first. */
  listRecords(moduleId: string): Promise<CalibrationRecord[]>;
  saveRecord(
    record: CalibrationRecord,
    slopePercent: number | null,
  ): Promise<void>;
  loadFlags(moduleId: string): Promise<CalibrationFlags>;
  saveFlags(moduleId: string, flags: CalibrationFlags): Promise<void>;
}
