import { useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { createExportFileName } from "@/components/export/export-file-name";
import { createJournalColumns } from "@/components/export/journal-columns";
import { createReadingColumns } from "@/components/export/reading-columns";
import {
  useAppServices,
  useModuleServices,
} from "@/composition/services-context";
import type { ExportDataset } from "@/domain/export/export-service";
import { useFormatters } from "@/i18n/locale-provider";
import { useKeepAwake } from "@/screens/hooks/use-keep-awake";
import { useSavedModule } from "@/screens/hooks/use-saved-module";
import { useSettings } from "@/screens/hooks/use-settings";

type ExportState =
  | { status: "idle" | "shared" | "failed" }
  | { status: "running"; writtenRowCount: number };

type CsvExport = {
  state: ExportState;
  columns: Record<ExportDataset, { header: string }[]>;
  startExport: (dataset: ExportDataset) => Promise<void>;
  /** Cancels a running export, or clears the result of the last one. */
  resetExport: () => void;
};

/** Runs one export of the enclosing module at a time. Unmounting cancels it. */
export function useCsvExport(): CsvExport {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { exporter } = useAppServices();
  const { dosing } = useModuleServices();
  const { hardwareId, nickname } = useSavedModule();
  const units = useSettings(({ tempUnit, nutrientUnit }) => ({
    tempUnit,
    nutrientUnit,
  }));
  const columns = useMemo(
    () => ({
      readings: createReadingColumns(units, t),
      journal: createJournalColumns(
        units,
        t,
        () => dosing.store.getState().activeDose,
      ),
    }),
    [units, t, dosing],
  );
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
        await exporter.exportReadings({
          ...request,
          columns: columns.readings,
        });
      } else {
        await exporter.exportJournal({ ...request, columns: columns.journal });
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

  return { state, columns, startExport, resetExport };
}
