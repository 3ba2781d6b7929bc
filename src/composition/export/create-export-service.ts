import type { AppCore } from "@/composition/core";
import { ExportService } from "@/domain/export/export-service";
import { SqlReadingExportRepository } from "@/storage/export/sql-reading-export-repository";
import { SqlTimelineRepository } from "@/storage/journal/sql-timeline-repository";

export function createExportService({
  repositoryContext: { database },
  dependencies,
}: AppCore): ExportService {
  return new ExportService(
    new SqlReadingExportRepository(database),
    new SqlTimelineRepository(database),
    dependencies.exportFiles,
  );
}
