export const READING_TABLES = `
CREATE TABLE readings (
  module_id TEXT NOT NULL REFERENCES modules ON DELETE CASCADE,
  taken_at INTEGER NOT NULL,
  ph REAL,
  ec_ms_cm REAL,
  temp_c REAL,
  ph_stable INTEGER NOT NULL DEFAULT 0,
  ec_stable INTEGER NOT NULL DEFAULT 0,
  temp_stable INTEGER NOT NULL DEFAULT 0,
  ph_mv REAL,
  ec_mv REAL,
  PRIMARY KEY (module_id, taken_at)
) WITHOUT ROWID;
`;
