export const FIRMWARE_TABLES = `
CREATE TABLE firmware_updates (
  id TEXT PRIMARY KEY,
  module_id TEXT NOT NULL REFERENCES modules ON DELETE CASCADE,
  from_version TEXT NOT NULL,
  to_version TEXT NOT NULL,
  completed_at INTEGER NOT NULL,
  result TEXT NOT NULL CHECK (result IN ('installed', 'failed', 'unconfirmed'))
);
CREATE INDEX firmware_updates_by_time ON firmware_updates (module_id, completed_at, id);

CREATE TABLE firmware_release (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  version TEXT NOT NULL,
  url TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  sha256 TEXT NOT NULL,
  notes TEXT NOT NULL,
  published_at INTEGER NOT NULL,
  checked_at INTEGER NOT NULL,
  is_downloaded INTEGER NOT NULL
);
`;
