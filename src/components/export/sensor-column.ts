import type { TFunction } from "i18next";
import type { CsvColumn } from "@/domain/export/export-service";
import {
  convertToDisplay,
  type DisplayUnit,
} from "@/domain/readings/display-unit";

/** A column of stored sensor values in `unit`, which its header names. */
export function createSensorColumn<Row>(
  name: string,
  unit: DisplayUnit,
  getStoredValue: (row: Row) => number | null,
  t: TFunction,
): CsvColumn<Row> {
  const unitLabel = t(`readings.unit.${unit.id}`);
  return {
    header: unitLabel
      ? t("dataExport.column.withUnit", { name, unit: unitLabel })
      : name,
    getCell: (row) => {
      const value = getStoredValue(row);
      return value === null ? null : convertToDisplay(value, unit);
    },
  };
}
