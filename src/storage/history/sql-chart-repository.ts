import type { ChartWindow } from "@/domain/history/chart-period";
import type {
  ReadingBucket,
  TimedValue,
} from "@/domain/history/reading-bucket";
import {
  type ChartDose,
  type ChartRepository,
  LOG_INTERVAL_MS,
} from "@/domain/history/reading-repository";
import type { Database } from "@/domain/ports/storage";
import type { Sensor, ValueRange } from "@/domain/readings/sensor";

const VALUE_COLUMNS: Record<Sensor, string> = {
  ph: "ph",
  ec: "ec_ms_cm",
  temp: "temp_c",
};

export class SqlChartRepository implements ChartRepository {
  constructor(private readonly database: Database) {}

  /**
   * Each bucket is one range scan of the primary key, whereas GROUP BY would sort every row.
   * The result is one JSON text, because reading a row costs more than aggregating a bucket.
   */
  async listBuckets(
    moduleId: string,
    sensor: Sensor,
    { startMs, endMs, bucketMs }: ChartWindow,
    targetLimits: ValueRange,
  ): Promise<ReadingBucket[]> {
    const column = VALUE_COLUMNS[sensor];
    const firstBucketEndMs =
      (Math.floor(startMs / bucketMs) + 1) * bucketMs - 1;
    const [row] = await this.database.getAllAsync<{ json: string | null }>(
      `WITH RECURSIVE buckets (start_at, end_at) AS (
         SELECT ?2, MIN(?3, ?4)
         UNION ALL
         SELECT end_at + 1, MIN(end_at + ?5, ?4) FROM buckets WHERE end_at < ?4
       )
       SELECT group_concat((
         SELECT json_object(
           'firstAt', MIN(taken_at),
           'lastAt', MAX(taken_at),
           'low', MIN(${column}),
           'average', AVG(${column}),
           'high', MAX(${column}),
           'sampledMs', COUNT(*) * ${LOG_INTERVAL_MS},
           'inTargetMs', SUM(${column} BETWEEN ?6 AND ?7) * ${LOG_INTERVAL_MS}
         )
         FROM readings
         WHERE module_id = ?1 AND taken_at BETWEEN start_at AND end_at AND ${column} IS NOT NULL
         HAVING COUNT(*) > 0
       ) ORDER BY start_at) AS json
       FROM buckets`,
      [
        moduleId,
        startMs,
        firstBucketEndMs,
        endMs,
        bucketMs,
        targetLimits.min,
        targetLimits.max,
      ],
    );
    return JSON.parse(`[${row?.json ?? ""}]`);
  }

  listDoses(
    moduleId: string,
    { startMs, endMs }: ChartWindow,
  ): Promise<ChartDose[]> {
    return this.database.getAllAsync<ChartDose>(
      `SELECT pump, started_at AS startedAt, actual_sec AS actualSec, result FROM doses
       WHERE module_id = ? AND started_at BETWEEN ? AND ? AND kind != 'flowMeasurement'
       ORDER BY started_at`,
      [moduleId, startMs, endMs],
    );
  }

  async findValueBefore(
    moduleId: string,
    sensor: Sensor,
    timeMs: number,
  ): Promise<TimedValue | null> {
    const column = VALUE_COLUMNS[sensor];
    const [row] = await this.database.getAllAsync<TimedValue>(
      `SELECT taken_at AS takenAt, ${column} AS value FROM readings
       WHERE module_id = ? AND taken_at < ? AND ${column} IS NOT NULL
       ORDER BY taken_at DESC LIMIT 1`,
      [moduleId, timeMs],
    );
    return row ?? null;
  }
}
