import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { createExportFileName } from "@/components/export/export-file-name";
import { createJournalColumns } from "@/components/export/journal-columns";
import { createReadingColumns } from "@/components/export/reading-columns";
import { useAppServices } from "@/composition/services-context";
import type { ExportDataset } from "@/domain/export/export-service";
import { useFormatters } from "@/i18n/locale-provider";
import { useKeepAwake } from "@/screens/hooks/use-keep-awake";
import { useSavedModule } from "@/screens/hooks/use-saved-module";

type ExportState =
  | { status: "idle" | "shared" | "failed" }
  | { status: "running"; writtenRowCount: number };

type CsvExport = {
  state: ExportState;
  startExport: (dataset: ExportDataset) => Promise<void>;
  /** Cancels a running export, or clears the result of the last one. */
  resetExport: () => void;
};

/** Runs one export of the enclosing module at a time. Unmounting cancels it. */
export function useCsvExport(): CsvExport {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { exporter, settings } = useAppServices();
  const { hardwareId, nickname } = useSavedModule();
  const [state, setState] = useState<ExportState>({ status: "idle" });
  const controller = useRef<AbortController>(null);
  useKeepAwake(state.status === "running");
  useEffect(() => () => controller.current?.abort(), []);

  const startExport = async (dataset: ExportDataset): Promise<void> => {
    controller.current = new AbortController();
    const { signal } = controller.current;
    const updateState = (nextState: ExportState): void => {
      if (!signal.aborted) setState(nextState);
    };
    const units = settings.store.getState();
    const datasetName = t(`dataExport.dataset.${dataset}`);
    const request = {
      moduleId: hardwareId,
      fileName: createExportFileName(nickname, datasetName, Date.now()),
      decimalSeparator: formatNumber(0.5, 1).includes(",") ? "," : ".",
      signal,
      onProgress: (writtenRowCount: number) =>
        updateState({ status: "running", writtenRowCount }),
    } as const;

    request.onProgress(0);
    try {
      if (dataset === "readings") {
        const columns = createReadingColumns(units, t);
        await exporter.exportReadings({ ...request, columns });
      } else {
        const columns = createJournalColumns(units, t);
        await exporter.exportJournal({ ...request, columns });
      }
      updateState({ status: "shared" });
    } catch {
      updateState({ status: "failed" });
    }
  };

  const resetExport = (): void => {
    controller.current?.abort();
    setState({ status: "idle" });
  };

  return { state, startExport, resetExport };
}
