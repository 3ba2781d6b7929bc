import type { AppCore } from "@/composition/core";
import { JournalService } from "@/domain/journal/journal-service";
import { SqlJournalEntryRepository } from "@/storage/journal/sql-journal-entry-repository";
import { SqlTimelineRepository } from "@/storage/journal/sql-timeline-repository";

export function createJournalService({
  repositoryContext,
  dependencies,
}: AppCore): JournalService {
  return new JournalService(
    new SqlTimelineRepository(repositoryContext.database),
    new SqlJournalEntryRepository(repositoryContext),
    dependencies.createId,
  );
}
