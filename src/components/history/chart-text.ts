import type { TFunction } from "i18next";
import type { SensorFormat } from "@/components/readings/sensor-format";
import type { ChartData } from "@/domain/history/chart-loader";
import {
  getInTargetPercent,
  mergeBuckets,
  type ReadingBucket,
} from "@/domain/history/reading-bucket";
import type { ChartDose } from "@/domain/history/reading-repository";
import type { Sensor } from "@/domain/readings/sensor";
import type { Formatters } from "@/i18n/formatters";

/** For a screen reader. Empty when `data` has no readings. */
export function describeChart(
  { period, buckets, doses }: ChartData,
  sensor: Sensor,
  format: SensorFormat,
  t: TFunction,
): string {
  const [first] = buckets;
  const last = buckets.at(-1);
  if (!first || !last) return "";
  const total = mergeBuckets(buckets);
  const formatValue = (value: number): string =>
    format.appendUnit(format.formatValue(value));
  const summary = t("history.chart.summary", {
    sensor: t(`readings.sensor.${sensor}`),
    span: t(`history.period.${period}.span`),
    first: formatValue(first.average),
    last: formatValue(last.average),
    low: formatValue(total.low),
    high: formatValue(total.high),
    percent: getInTargetPercent(total),
  });
  if (doses.length === 0) return summary;
  return `${summary} ${t("history.chart.summaryDoses", { count: doses.length })}`;
}

/** The readout's lines under the value: the time with any range, then the doses. */
export function listReadoutDetails(
  bucket: ReadingBucket,
  doses: ChartDose[],
  format: SensorFormat,
  t: TFunction,
  { formatMoment }: Formatters,
  nowMs: number,
): string[] {
  const low = format.formatValue(bucket.low);
  const high = format.formatValue(bucket.high);
  const moment = formatMoment(bucket.firstAt, nowMs);
  const details = [
    low === high ? moment : t("history.readout.range", { moment, low, high }),
  ];
  const dose = doses.at(-1);
  if (!dose) return details;
  const pump = t(`dosing.pump.${dose.pump}`);
  const time = formatMoment(dose.startedAt, nowMs);
  details.push(
    dose.result === "failed"
      ? t("history.readout.failedDose", { pump, time })
      : t("history.readout.dose", { pump, time, seconds: dose.actualSec }),
  );
  if (doses.length > 1) {
    details.push(
      t("history.readout.earlierDoses", { count: doses.length - 1 }),
    );
  }
  return details;
}
