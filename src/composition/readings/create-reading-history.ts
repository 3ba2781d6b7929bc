import type { AppCore, FeatureService } from "@/composition/core";
import { ChartLoader } from "@/domain/history/chart-loader";
import { ReadingRetention } from "@/domain/history/reading-retention";
import { SqlChartRepository } from "@/storage/history/sql-chart-repository";
import { SqlReadingLogRepository } from "@/storage/history/sql-reading-log-repository";

type ReadingHistory = FeatureService & {
  charts: ChartLoader;
  retention: ReadingRetention;
};

export function createReadingHistory({
  repositoryContext,
  settings,
  savedModules,
}: AppCore): ReadingHistory {
  const retention = new ReadingRetention(
    new SqlReadingLogRepository(repositoryContext),
    settings,
    savedModules,
  );
  return {
    charts: new ChartLoader(new SqlChartRepository(repositoryContext.database)),
    retention,
    loadState: async () => retention.schedulePurge(),
    dispose: () => retention.dispose(),
  };
}
