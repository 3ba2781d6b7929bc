import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OptionList, RowGroup } from "@/design-system";
import {
  EXPORT_DATASETS,
  type ExportDataset,
} from "@/domain/export/export-service";

type DatasetPickerProps = {
  rowCounts: Record<ExportDataset, number>;
  value: ExportDataset;
  onChange: (dataset: ExportDataset) => void;
};

export function DatasetPicker({
  rowCounts,
  value,
  onChange,
}: DatasetPickerProps): ReactElement {
  const { t } = useTranslation();
  const options = EXPORT_DATASETS.map((dataset) => ({
    value: dataset,
    label: t(`dataExport.dataset.${dataset}`),
    detail:
      rowCounts[dataset] > 0
        ? t(`dataExport.rowCount.${dataset}`, { count: rowCounts[dataset] })
        : t("dataExport.noRows"),
  }));
  return (
    <RowGroup label={t("dataExport.datasetLabel")}>
      <OptionList
        accessibilityLabel={t("dataExport.datasetLabel")}
        options={options}
        value={value}
        onChange={onChange}
      />
    </RowGroup>
  );
}
