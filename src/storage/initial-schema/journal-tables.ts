export const JOURNAL_TABLES = `
CREATE TABLE journal_entries (
  id TEXT PRIMARY KEY,
  module_id TEXT NOT NULL REFERENCES modules ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (
    kind IN ('note', 'topUp', 'reservoirChange', 'nutrientAdjusted', 'phAdjusted')
  ),
  occurred_at INTEGER NOT NULL,
  note TEXT NOT NULL DEFAULT '',
  volume_ml REAL
);
CREATE INDEX journal_entries_by_time ON journal_entries (module_id, occurred_at, id);
`;
