import {
  type FirmwareRelease,
  parseFirmwareRelease,
} from "@/domain/firmware/firmware-release";
import type { ReleaseSource } from "@/domain/ports/firmware";

/** One GET with no parameter, cookie or identifier. */
export class HttpReleaseSource implements ReleaseSource {
  constructor(private readonly releaseUrl: string | undefined) {}

  async fetchLatestRelease(signal: AbortSignal): Promise<FirmwareRelease> {
    if (!this.releaseUrl) {
      throw new Error("EXPO_PUBLIC_FIRMWARE_RELEASE_URL is not set");
    }
    const response = await fetch(this.releaseUrl, {
      signal,
      credentials: "omit",
      headers: { Accept: "application/json" },
    });
    if (!response.ok) {
      throw new Error(`Release endpoint returned status ${response.status}`);
    }
    return parseFirmwareRelease(await response.json());
  }
}
