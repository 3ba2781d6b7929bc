export const DEFAULT_HISTORY_LIMIT = 1000;

/** Keeps the latest `limit` entries, so that a long run uses constant memory. */
export class BoundedHistory<Entry> {
  private readonly entries: Entry[] = [];
  private readonly limit: number;

  constructor(limit: number) {
    this.limit = limit;
  }

  addEntry(entry: Entry): void {
    this.entries.push(entry);
    if (this.entries.length > this.limit) this.entries.shift();
  }

  /** Oldest first. */
  getEntries(): Entry[] {
    return [...this.entries];
  }
}
