import type {
  CachedRelease,
  FirmwareRelease,
  ReleaseRepository,
} from "@/domain/firmware/firmware-release";
import type { Database } from "@/domain/ports/storage";

type ReleaseRow = FirmwareRelease & { checkedAt: number; isDownloaded: number };

export class SqlReleaseRepository implements ReleaseRepository {
  constructor(private readonly database: Database) {}

  async findRelease(): Promise<CachedRelease | null> {
    const [row] = await this.database.getAllAsync<ReleaseRow>(
      `SELECT version, url, size_bytes AS sizeBytes, sha256, notes,
         published_at AS publishedAt, checked_at AS checkedAt, is_downloaded AS isDownloaded
       FROM firmware_release WHERE id = 1`,
      [],
    );
    if (!row) return null;
    const { checkedAt, isDownloaded, ...release } = row;
    return { release, checkedAt, isDownloaded: isDownloaded === 1 };
  }

  async saveRelease({
    release,
    checkedAt,
    isDownloaded,
  }: CachedRelease): Promise<void> {
    await this.database.runAsync(
      `REPLACE INTO firmware_release
         (id, version, url, size_bytes, sha256, notes, published_at, checked_at, is_downloaded)
       VALUES (1, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        release.version,
        release.url,
        release.sizeBytes,
        release.sha256,
        release.notes,
        release.publishedAt,
        checkedAt,
        Number(isDownloaded),
      ],
    );
  }
}
