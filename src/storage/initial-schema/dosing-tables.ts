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
  value_after REAL,
  -- Set on the last of back-to-back runs, for all of them, while the pump learns from it.
  measured_run_sec INTEGER,
  measured_from INTEGER,
  measured_at INTEGER
);
CREATE INDEX doses_by_time ON doses (module_id, started_at, id);
CREATE INDEX doses_by_insertion ON doses (module_id);
CREATE INDEX doses_by_pump ON doses (module_id, pump);

CREATE TABLE dosing_settings (
  module_id TEXT PRIMARY KEY REFERENCES modules ON DELETE CASCADE,
  settings_json TEXT NOT NULL
);
`;
