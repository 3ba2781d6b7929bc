import type { Database } from "@/domain/ports/storage";

type StoredReading = {
  takenAt: number;
  ph?: number | null;
  ecMsCm?: number | null;
  tempC?: number | null;
};

/** A value that a reading leaves out is stored as null. */
export async function storeReadings(
  database: Database,
  moduleId: string,
  readings: StoredReading[],
): Promise<void> {
  await database.runAsync(
    `INSERT INTO readings (module_id, taken_at, ph, ec_ms_cm, temp_c)
     SELECT ?, value ->> 'takenAt', value ->> 'ph', value ->> 'ecMsCm', value ->> 'tempC'
     FROM json_each(?)`,
    [moduleId, JSON.stringify(readings)],
  );
}

/** Of every module, oldest first. */
export function listStoredReadings(
  database: Database,
): Promise<Required<StoredReading>[]> {
  return database.getAllAsync(
    `SELECT taken_at AS takenAt, ph, ec_ms_cm AS ecMsCm, temp_c AS tempC
     FROM readings ORDER BY taken_at`,
    [],
  );
}
