import { formatISO } from "date-fns/formatISO";
import type { TFunction } from "i18next";
import round from "lodash/round";
import type { ActiveDose } from "@/domain/dosing/active-dose";
import { PUMP_SENSORS } from "@/domain/dosing/dose-event";
import type { CsvColumn } from "@/domain/export/export-service";
import {
  getDoseProgress,
  getDoseVolumeMl,
  type TimelineItem,
} from "@/domain/journal/timeline";
import {
  getDisplayUnit,
  type UnitPreferences,
} from "@/domain/readings/display-unit";
import { createSensorColumn } from "./sensor-column";

type Column = CsvColumn<TimelineItem>;

export function createJournalColumns(
  units: UnitPreferences,
  t: TFunction,
  getActiveDose: () => ActiveDose | null,
): Column[] {
  const cellGetters = {
    time: (item) => formatISO(item.occurredAt),
    type: (item) => describeType(item, t),
    subject: (item) => describeSubject(item, t),
    result: (item) => {
      const progress = getDoseProgress(item.id, getActiveDose());
      return progress
        ? t(`journal.status.${progress}`)
        : describeResult(item, t);
    },
    requestedSec: (item) =>
      item.source === "doses" ? item.requestedSec : null,
    actualSec: (item) => (item.source === "doses" ? item.actualSec : null),
    volumeMl: (item) => roundCell(getVolumeMl(item), 2),
    slopePercent: (item) =>
      item.source === "calibrations" && item.status === "ok"
        ? roundCell(item.slopePercent, 1)
        : null,
  } satisfies Record<string, Column["getCell"]>;
  const names = Object.keys(cellGetters) as (keyof typeof cellGetters)[];
  return [
    ...names.map((name) => ({
      header: t(`dataExport.column.${name}`),
      getCell: cellGetters[name],
    })),
    ...createResponseColumns("ph", units, t),
    ...createResponseColumns("ec", units, t),
    {
      header: t("dataExport.column.note"),
      getCell: (item) => (item.source === "journal_entries" ? item.note : null),
    },
  ];
}

function createResponseColumns(
  sensor: "ph" | "ec",
  units: UnitPreferences,
  t: TFunction,
): Column[] {
  return (["valueBefore", "valueAfter"] as const).map((field) =>
    createSensorColumn<TimelineItem>(
      t(`dataExport.column.${field}`, {
        sensor: t(`dataExport.column.sensor.${sensor}`),
      }),
      getDisplayUnit(sensor, units),
      (item) =>
        item.source === "doses" && PUMP_SENSORS[item.pump] === sensor
          ? item[field]
          : null,
      t,
    ),
  );
}

function roundCell(value: number | null, decimalCount: number): number | null {
  return value === null ? null : round(value, decimalCount);
}

function getVolumeMl(item: TimelineItem): number | null {
  if (item.source === "doses") return getDoseVolumeMl(item);
  return item.source === "journal_entries" ? item.volumeMl : null;
}

function describeType(item: TimelineItem, t: TFunction): string {
  switch (item.source) {
    case "doses":
      return t(`dataExport.type.${item.kind}`);
    case "calibrations":
      return t("dataExport.type.calibration");
    case "firmware_updates":
      return t("dataExport.type.firmware");
    case "journal_entries":
      return t(`journal.form.kind.${item.kind}`);
  }
}

function describeSubject(item: TimelineItem, t: TFunction): string | null {
  switch (item.source) {
    case "doses":
      return t(`dosing.pump.${item.pump}`);
    case "calibrations":
      return t(`dataExport.column.sensor.${item.probe}`);
    case "firmware_updates":
      return t("dataExport.versionChange", {
        fromVersion: item.fromVersion,
        toVersion: item.toVersion,
      });
    case "journal_entries":
      return null;
  }
}

function describeResult(item: TimelineItem, t: TFunction): string | null {
  switch (item.source) {
    case "doses":
      return item.failure
        ? t("dataExport.failedDose", {
            reason: t(`journal.dose.failure.${item.failure}`),
          })
        : t(`journal.status.${item.result}`);
    case "calibrations":
      return t(`journal.status.${item.status === "ok" ? "done" : item.status}`);
    case "firmware_updates":
      return t(
        `journal.status.${item.result === "installed" ? "done" : item.result}`,
      );
    case "journal_entries":
      return null;
  }
}
