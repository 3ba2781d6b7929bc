import type {
  TimelineItem,
  TimelineRepository,
} from "@/domain/journal/timeline";
import type { ExportFile, ExportFiles } from "@/domain/ports/export-files";
import type { Reading } from "@/domain/readings/reading";
import {
  BYTE_ORDER_MARK,
  type CsvCell,
  type DecimalSeparator,
  formatCsvRows,
} from "./csv";

/** The most rows that are in memory, and the most work that a command can wait behind. */
const BATCH_SIZE = 500;

export const EXPORT_DATASETS = ["readings", "journal"] as const;
export type ExportDataset = (typeof EXPORT_DATASETS)[number];

export interface ReadingExportRepository {
  /** Oldest first, starting after the time `afterMs`. */
  listReadings(
    moduleId: string,
    afterMs: number,
    limit: number,
  ): Promise<Reading[]>;
  countReadings(moduleId: string): Promise<number>;
}

export type CsvColumn<Row> = { header: string; getCell: (row: Row) => CsvCell };

type ExportRequest<Row> = {
  moduleId: string;
  fileName: string;
  columns: CsvColumn<Row>[];
  decimalSeparator: DecimalSeparator;
  /** Aborting deletes the file and shares nothing. */
  signal: AbortSignal;
  onProgress: (writtenRowCount: number) => void;
};

/** Reads the rows that follow `lastRow`, which is undefined for the first batch. */
type ReadBatch<Row> = (lastRow: Row | undefined) => Promise<Row[]>;

/** Writes a CSV file and opens the share sheet. A failed export rejects and leaves no file. */
export class ExportService {
  private lastExport: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly readings: ReadingExportRepository,
    private readonly timeline: TimelineRepository,
    private readonly files: ExportFiles,
  ) {}

  async countRows(moduleId: string): Promise<Record<ExportDataset, number>> {
    return {
      readings: await this.readings.countReadings(moduleId),
      journal: await this.timeline.countItems(moduleId),
    };
  }

  exportReadings(request: ExportRequest<Reading>): Promise<void> {
    return this.enqueueExport(request, (lastReading) =>
      this.readings.listReadings(
        request.moduleId,
        lastReading?.takenAt ?? Number.MIN_SAFE_INTEGER,
        BATCH_SIZE,
      ),
    );
  }

  exportJournal(request: ExportRequest<TimelineItem>): Promise<void> {
    return this.enqueueExport(request, (lastItem) =>
      this.timeline.listItems({
        moduleId: request.moduleId,
        filter: "all",
        cursor: lastItem ?? null,
        limit: BATCH_SIZE,
      }),
    );
  }

  /** One at a time, or a cancelled export could delete the next one's file of the same name. */
  private enqueueExport<Row>(
    request: ExportRequest<Row>,
    readBatch: ReadBatch<Row>,
  ): Promise<void> {
    const result = this.lastExport.then(() =>
      this.runExport(request, readBatch),
    );
    this.lastExport = Promise.allSettled([result]);
    return result;
  }

  private async runExport<Row>(
    request: ExportRequest<Row>,
    readBatch: ReadBatch<Row>,
  ): Promise<void> {
    const file = await this.files.createFile(request.fileName);
    try {
      await writeRows(file, request, readBatch);
      await (request.signal.aborted ? file.discard() : file.share());
    } catch (error) {
      await file.discard();
      throw error;
    }
  }
}

async function writeRows<Row>(
  file: ExportFile,
  { columns, decimalSeparator, signal, onProgress }: ExportRequest<Row>,
  readBatch: ReadBatch<Row>,
): Promise<void> {
  const headers = columns.map((column) => column.header);
  await file.appendText(
    BYTE_ORDER_MARK + formatCsvRows([headers], decimalSeparator),
  );
  let writtenRowCount = 0;
  let rows = await readBatch(undefined);
  while (rows.length > 0 && !signal.aborted) {
    const cells = rows.map((row) => columns.map(({ getCell }) => getCell(row)));
    await file.appendText(formatCsvRows(cells, decimalSeparator));
    writtenRowCount += rows.length;
    onProgress(writtenRowCount);
    await yieldToEventLoop();
    rows = await readBatch(rows.at(-1));
  }
}

/** Lets touches, acks and timers run, which a chain of resolved promises does not. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
