export const DOSING_TABLES = `
CREATE TABLE doses (
  id TEXT PRIMARY KEY,
  module_id TEXT NOT NULL REFERENCES modules ON DELETE CASCADE,
  command_id TEXT NOT NULL,
  kind TEXT NOT NULL,
  pump TEXT NOT NULL,
  requested_sec INTEGER NOT NULL,
  actual_sec INTEGER NOT NULL,
  started_at INTEGER NOT NULL,
  result TEXT NOT NULL,
  failure TEXT,
  flow_rate_ml_per_sec REAL,
  value_before REAL,
  value_after REAL
);
CREATE INDEX doses_by_time ON doses (module_id, started_at, id);
CREATE INDEX doses_by_insertion ON doses (module_id);
`;
