import { formatISO } from "date-fns/formatISO";
import type { TFunction } from "i18next";
import type { CsvColumn } from "@/domain/export/export-service";
import {
  getDisplayUnit,
  type UnitPreferences,
} from "@/domain/readings/display-unit";
import {
  getSensorValue,
  isSensorStable,
  type Reading,
} from "@/domain/readings/reading";
import { SENSORS } from "@/domain/readings/sensor";
import { createSensorColumn } from "./sensor-column";

/** A probe error is an empty cell. */
export function createReadingColumns(
  units: UnitPreferences,
  t: TFunction,
): CsvColumn<Reading>[] {
  const yes = t("dataExport.yes");
  const no = t("dataExport.no");
  const valueColumns = SENSORS.map((sensor) =>
    createSensorColumn<Reading>(
      t(`dataExport.column.sensor.${sensor}`),
      getDisplayUnit(sensor, units),
      (reading) => getSensorValue(reading, sensor),
      t,
    ),
  );
  const stabilityColumns = SENSORS.map(
    (sensor): CsvColumn<Reading> => ({
      header: t("dataExport.column.stable", {
        sensor: t(`dataExport.column.sensor.${sensor}`),
      }),
      getCell: (reading) => (isSensorStable(reading, sensor) ? yes : no),
    }),
  );
  const voltageColumns = (["ph", "ec"] as const).map(
    (sensor): CsvColumn<Reading> => ({
      header: t("dataExport.column.voltage", {
        sensor: t(`dataExport.column.sensor.${sensor}`),
      }),
      getCell: (reading) => reading[`${sensor}Mv`],
    }),
  );
  return [
    {
      header: t("dataExport.column.time"),
      getCell: (reading) => formatISO(reading.takenAt),
    },
    ...valueColumns,
    ...stabilityColumns,
    ...voltageColumns,
  ];
}
