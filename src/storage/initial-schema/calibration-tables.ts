export const CALIBRATION_TABLES = `
CREATE TABLE calibrations (
  id TEXT PRIMARY KEY,
  module_id TEXT NOT NULL REFERENCES modules ON DELETE CASCADE,
  probe TEXT NOT NULL,
  mode TEXT NOT NULL,
  points_json TEXT NOT NULL,
  slope REAL,
  offset_value REAL,
  temp_c REAL,
  slope_percent REAL,
  completed_at INTEGER NOT NULL,
  status TEXT NOT NULL,
  is_new_probe INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX calibrations_by_time ON calibrations (module_id, completed_at, id);
CREATE TABLE calibration_flags (
  module_id TEXT PRIMARY KEY REFERENCES modules ON DELETE CASCADE,
  is_ph_out_of_reservoir INTEGER NOT NULL,
  is_ec_out_of_reservoir INTEGER NOT NULL,
  is_cancel_pending INTEGER NOT NULL
);
`;
