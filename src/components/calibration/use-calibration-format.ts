import round from "lodash/round";
import { useTranslation } from "react-i18next";
import { REFERENCE_DECIMAL_COUNTS } from "@/domain/calibration/calibration-plan";
import type { Probe } from "@/domain/calibration/calibration-record";
import { useFormatters } from "@/i18n/locale-provider";

const MIN_REFERENCE_DECIMAL_COUNT = 2;

type CalibrationFormat = {
  /** "pH" or "EC" */
  probeLabel: string;
  /** "7.00" or "1.413" */
  formatReferenceNumber(reference: number): string;
  /** "pH 7.00" or "1.413 mS/cm" */
  formatReference(reference: number): string;
  /** "pH 7.00 buffer" or "1.413 mS/cm standard" */
  formatSolution(reference: number): string;
  /** "171.6" */
  formatTenths(value: number): string;
  /** "171.6 mV" */
  formatVoltage(mv: number): string;
  /** "97%" */
  formatPercent(percent: number): string;
};

/** EC standards stay in mS/cm, whichever nutrient unit the grower displays. */
export function useCalibrationFormat(probe: Probe): CalibrationFormat {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const formatReferenceNumber = (reference: number): string =>
    formatNumber(
      reference,
      REFERENCE_DECIMAL_COUNTS[probe],
      MIN_REFERENCE_DECIMAL_COUNT,
    );
  const formatReference = (reference: number): string =>
    t(`calibration.reference.${probe}`, {
      value: formatReferenceNumber(reference),
    });
  // Adding 0 turns −0 into 0.
  const formatTenths = (value: number): string =>
    formatNumber(round(value, 1) + 0, 1);

  return {
    probeLabel: t(`readings.sensor.${probe}`),
    formatReferenceNumber,
    formatReference,
    formatTenths,
    formatSolution: (reference) =>
      t(`calibration.solution.${probe}`, {
        reference: formatReference(reference),
      }),
    formatVoltage: (mv) =>
      t("calibration.millivolts", { value: formatTenths(mv) }),
    formatPercent: (percent) =>
      t("calibration.percent", { value: formatNumber(percent) }),
  };
}
