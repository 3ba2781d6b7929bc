import { compare, validate, validateStrict } from "compare-versions";
import * as v from "valibot";

const MAX_IMAGE_BYTES = 16 * 1024 * 1024;

const releaseSchema = v.object({
  version: v.pipe(v.string(), v.check(validateStrict)),
  url: v.pipe(v.string(), v.regex(/^https:\/\/\S+$/i)),
  sizeBytes: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(1),
    v.maxValue(MAX_IMAGE_BYTES),
  ),
  sha256: v.pipe(v.string(), v.toLowerCase(), v.regex(/^[0-9a-f]{64}$/)),
  notes: v.pipe(v.nullish(v.string(), ""), v.trim()),
  /** Epoch milliseconds, from the server's ISO 8601 text. */
  publishedAt: v.pipe(v.string(), v.transform(Date.parse), v.finite()),
});

export type FirmwareRelease = v.InferOutput<typeof releaseSchema>;

export type CachedRelease = {
  release: FirmwareRelease;
  /** Epoch milliseconds of the last successful check. */
  checkedAt: number;
  /** The phone holds this release's file, and it passed verification. */
  isDownloaded: boolean;
};

export interface ReleaseRepository {
  findRelease(): Promise<CachedRelease | null>;
  saveRelease(cached: CachedRelease): Promise<void>;
}

/** Throws unless `record` is a release that the app may install. */
export function parseFirmwareRelease(record: unknown): FirmwareRelease {
  return v.parse(releaseSchema, record);
}

/** False when `installedVersion` is not a version number, since that could be a downgrade. */
export function isUpgrade(installedVersion: string, version: string): boolean {
  return validate(installedVersion) && compare(version, installedVersion, ">");
}

/** True when `installedVersion` is `version` or a later one. */
export function isUpToDate(installedVersion: string, version: string): boolean {
  return validate(installedVersion) && compare(version, installedVersion, "<=");
}
