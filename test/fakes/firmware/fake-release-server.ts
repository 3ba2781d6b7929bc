import type { FirmwareRelease } from "@/domain/firmware/firmware-release";
import type {
  FileDownloadOptions,
  ReleaseSource,
} from "@/domain/ports/firmware";
import { computeImageHash } from "../module/image-hash";
import { createSeededRandom } from "../seeded-random";

/** `silent` never answers. */
type CheckMode = "normal" | "failing" | "silent";
type FileMode = CheckMode | "corrupted" | "truncated" | "oversized";

const DOWNLOAD_STEP_COUNT = 10;

export function createFirmwareImage(sizeBytes: number, seed = 1): Uint8Array {
  const random = createSeededRandom(seed);
  return new Uint8Array(sizeBytes).map(() => random() * 256);
}

/** The maker's server, in memory: one record and one file. */
export class FakeReleaseServer implements ReleaseSource {
  checkMode: CheckMode = "normal";
  fileMode: FileMode = "normal";
  checkDurationMs = 50;
  downloadDurationMs = 200;
  checkCount = 0;
  downloadCount = 0;
  image: Uint8Array;
  release: FirmwareRelease;

  constructor(
    sizeBytes: number,
    private readonly network: { isConnected: boolean },
  ) {
    this.image = createFirmwareImage(sizeBytes);
    this.release = describeImage("1.4.2", this.image);
  }

  publishRelease(version: string, image = this.image): void {
    this.image = image;
    this.release = describeImage(version, image);
  }

  async fetchLatestRelease(signal: AbortSignal): Promise<FirmwareRelease> {
    this.checkCount += 1;
    await this.waitForResponse(this.checkMode, this.checkDurationMs, signal);
    return this.release;
  }

  async fetchFile({
    signal,
    onProgress,
  }: FileDownloadOptions): Promise<Uint8Array> {
    this.downloadCount += 1;
    const file = this.createFile();
    const stepMs = this.downloadDurationMs / DOWNLOAD_STEP_COUNT;
    for (let step = 1; step <= DOWNLOAD_STEP_COUNT; step++) {
      await this.waitForResponse(this.fileMode, stepMs, signal);
      onProgress(Math.floor((file.length * step) / DOWNLOAD_STEP_COUNT));
    }
    return file;
  }

  private createFile(): Uint8Array {
    switch (this.fileMode) {
      case "corrupted":
        return this.image.map((byte, index) => (index === 0 ? ~byte : byte));
      case "truncated":
        return this.image.slice(0, -1);
      case "oversized":
        return new Uint8Array(this.image.length * 2);
      default:
        return this.image.slice();
    }
  }

  private async waitForResponse(
    mode: FileMode,
    durationMs: number,
    signal: AbortSignal,
  ): Promise<void> {
    await new Promise((resolve) => {
      if (mode !== "silent") setTimeout(resolve, durationMs);
    });
    if (signal.aborted || mode === "failing" || !this.network.isConnected) {
      throw new Error(`Simulated request failure in mode ${mode}`);
    }
  }
}

function describeImage(version: string, image: Uint8Array): FirmwareRelease {
  return {
    version,
    url: `https://firmware.invalid/fw-${version}.bin`,
    sizeBytes: image.length,
    sha256: computeImageHash(image),
    notes: "Faster EC settling",
    publishedAt: Date.UTC(2024, 4, 2, 9),
  };
}
