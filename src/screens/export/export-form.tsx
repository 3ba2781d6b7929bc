import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ColumnPreview } from "@/components/export/column-preview";
import { DatasetPicker } from "@/components/export/dataset-picker";
import { ExportProgress } from "@/components/export/export-progress";
import { Button, Notice, ScreenLayout } from "@/design-system";
import type { ExportDataset } from "@/domain/export/export-service";
import { useCsvExport } from "./use-csv-export";

type ExportFormProps = {
  rowCounts: Record<ExportDataset, number>;
  header: ReactElement;
};

export function ExportForm({
  rowCounts,
  header,
}: ExportFormProps): ReactElement {
  const { t } = useTranslation();
  const [dataset, setDataset] = useState<ExportDataset>(
    rowCounts.readings > 0 ? "readings" : "journal",
  );
  const { state, columns, startExport, resetExport } = useCsvExport();

  if (state.status === "running") {
    return (
      <ScreenLayout
        header={header}
        footer={
          <Button
            label={t("common.cancel")}
            variant="secondary"
            onPress={resetExport}
          />
        }
      >
        <ExportProgress
          writtenRowCount={state.writtenRowCount}
          rowCount={rowCounts[dataset]}
        />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      header={header}
      footer={
        <Button
          label={t("dataExport.start")}
          icon="ios-share"
          disabled={rowCounts[dataset] === 0}
          onPress={() => startExport(dataset)}
        />
      }
    >
      {state.status === "shared" && (
        <Notice
          tone="positive"
          icon="check"
          title={t("dataExport.readyTitle")}
          body={t("dataExport.readyBody")}
        />
      )}
      {state.status === "failed" && (
        <Notice
          tone="error"
          icon="error-outline"
          title={t("dataExport.failedTitle")}
          body={t("dataExport.failedBody")}
        />
      )}
      <DatasetPicker
        rowCounts={rowCounts}
        value={dataset}
        onChange={(nextDataset) => {
          setDataset(nextDataset);
          resetExport();
        }}
      />
      <ColumnPreview columns={columns[dataset]} />
    </ScreenLayout>
  );
}
