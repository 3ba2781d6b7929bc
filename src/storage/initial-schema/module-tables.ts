export const MODULE_TABLES = `
CREATE TABLE modules (
  hardware_id TEXT PRIMARY KEY,
  ble_device_id TEXT,
  nickname TEXT NOT NULL,
  firmware_version TEXT NOT NULL,
  relay_count INTEGER NOT NULL,
  last_seen_at INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  target_bands_json TEXT NOT NULL DEFAULT '{}',
  crop_id TEXT,
  last_reading_json TEXT
);

CREATE TABLE relay_channels (
  module_id TEXT NOT NULL REFERENCES modules ON DELETE CASCADE,
  channel_index INTEGER NOT NULL,
  label TEXT NOT NULL DEFAULT '',
  last_known_on INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (module_id, channel_index)
) WITHOUT ROWID;
`;
