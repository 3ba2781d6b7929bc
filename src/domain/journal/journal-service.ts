import type {
  EntryFields,
  JournalEntry,
  JournalEntryRepository,
} from "./journal-entry";
import type {
  TimelineCursor,
  TimelineItem,
  TimelineQuery,
  TimelineRepository,
} from "./timeline";

const PAGE_SIZE = 50;

type TimelinePage = {
  items: TimelineItem[];
  /** Null on the last page. */
  nextCursor: TimelineCursor | null;
};

export class JournalService {
  constructor(
    private readonly timeline: TimelineRepository,
    private readonly entries: JournalEntryRepository,
    private readonly createId: () => string,
  ) {}

  async loadPage(query: Omit<TimelineQuery, "limit">): Promise<TimelinePage> {
    const items = await this.timeline.listItems({ ...query, limit: PAGE_SIZE });
    const lastItem = items[PAGE_SIZE - 1];
    return {
      items,
      nextCursor: lastItem
        ? { occurredAt: lastItem.occurredAt, id: lastItem.id }
        : null,
    };
  }

  findEntry(id: string): Promise<JournalEntry | null> {
    return this.entries.findEntry(id);
  }

  /** Adds an entry, or replaces the one with `id`. A future `occurredAt` becomes the present. */
  saveEntry(
    moduleId: string,
    fields: EntryFields,
    id = this.createId(),
  ): Promise<void> {
    const occurredAt = Math.min(fields.occurredAt, Date.now());
    return this.entries.upsertEntry({ ...fields, id, moduleId, occurredAt });
  }

  deleteEntry(entry: JournalEntry): Promise<void> {
    return this.entries.deleteEntry(entry);
  }
}
