import {
  FILTER_SOURCES,
  type TimelineCursor,
  type TimelineItem,
  type TimelineQuery,
  type TimelineRepository,
  type TimelineSource,
} from "@/domain/journal/timeline";
import type { Database } from "@/domain/ports/storage";

/** Each table has an index on `(module_id, timeColumn, id)`. `fields` are `json_object` arguments. */
const SOURCES: Record<TimelineSource, { timeColumn: string; fields: string }> =
  {
    doses: {
      timeColumn: "started_at",
      fields: `'moduleId', module_id, 'commandId', command_id,
        'kind', kind, 'pump', pump, 'startedAt', started_at,
        'requestedSec', requested_sec, 'actualSec', actual_sec,
        'result', result, 'failure', failure, 'flowRateMlPerSec', flow_rate_ml_per_sec,
        'valueBefore', value_before, 'valueAfter', value_after`,
    },
    calibrations: {
      timeColumn: "completed_at",
      fields: "'probe', probe, 'status', status, 'slopePercent', slope_percent",
    },
    firmware_updates: {
      timeColumn: "completed_at",
      fields:
        "'fromVersion', from_version, 'toVersion', to_version, 'result', result",
    },
    journal_entries: {
      timeColumn: "occurred_at",
      fields: "'kind', kind, 'note', note, 'volumeMl', volume_ml",
    },
  };

const FIRST_PAGE_CURSOR: TimelineCursor = {
  occurredAt: Number.MAX_SAFE_INTEGER,
  id: "",
};

type TimelineRow = TimelineCursor & {
  source: TimelineSource;
  fieldsJson: string;
};

function buildSourceSelect(source: TimelineSource): string {
  const { timeColumn, fields } = SOURCES[source];
  return `SELECT '${source}' AS source, ${timeColumn} AS occurredAt, id,
                 json_object(${fields}) AS fieldsJson
          FROM ${source} WHERE module_id = ?1 AND (${timeColumn}, id) < (?2, ?3)`;
}

export class SqlTimelineRepository implements TimelineRepository {
  constructor(private readonly database: Database) {}

  /** SQLite merges the tables' index scans and stops at `limit`, so no page sorts or skips rows. */
  async listItems({
    moduleId,
    filter,
    cursor,
    limit,
  }: TimelineQuery): Promise<TimelineItem[]> {
    const { occurredAt, id } = cursor ?? FIRST_PAGE_CURSOR;
    const rows = await this.database.getAllAsync<TimelineRow>(
      `${FILTER_SOURCES[filter].map(buildSourceSelect).join(" UNION ALL ")}
       ORDER BY occurredAt DESC, id DESC LIMIT ?4`,
      [moduleId, occurredAt, id, limit],
    );
    return rows.map(({ fieldsJson, ...keys }) => ({
      ...JSON.parse(fieldsJson),
      ...keys,
    }));
  }

  async countItems(moduleId: string): Promise<number> {
    const counts = FILTER_SOURCES.all.map(
      (source) => `(SELECT count(*) FROM ${source} WHERE module_id = ?1)`,
    );
    const [row] = await this.database.getAllAsync<{ itemCount: number }>(
      `SELECT ${counts.join(" + ")} AS itemCount`,
      [moduleId],
    );
    return row?.itemCount ?? 0;
  }
}
