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
`;
