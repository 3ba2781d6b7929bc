import type { AppCore, ModuleCore } from "@/composition/core";
import { ReadingLogger } from "@/domain/history/reading-logger";
import { SqlReadingLogRepository } from "@/storage/history/sql-reading-log-repository";

export function createReadingLogger(
  { settings, repositoryContext }: AppCore,
  { hardwareId, link, liveReadings }: ModuleCore,
): ReadingLogger {
  return new ReadingLogger({
    hardwareId,
    link,
    liveReadings,
    settings,
    repository: new SqlReadingLogRepository(repositoryContext),
  });
}
