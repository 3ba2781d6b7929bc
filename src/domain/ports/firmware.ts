import type { FirmwareRelease } from "@/domain/firmware/firmware-release";

export interface ReleaseSource {
  /** Rejects unless the server answers with a valid record. */
  fetchLatestRelease(signal: AbortSignal): Promise<FirmwareRelease>;
}

export type FileDownloadOptions = {
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
};

/** Holds at most one image, which survives an app restart. */
export interface FirmwareFiles {
  /** Replaces the file. A rejection can leave part of a file. */
  downloadFile(url: string, options: FileDownloadOptions): Promise<void>;
  /** Resolves to null when there is no file. */
  readFile(): Promise<Uint8Array | null>;
  /** Has no effect when there is no file. */
  deleteFile(): Promise<void>;
}

export type BatteryStatus = {
  /** 0..100, or null when the phone does not report it. */
  levelPercent: number | null;
  isCharging: boolean;
};

/** The ports that only firmware updates use. */
export type FirmwareDependencies = {
  releaseSource: ReleaseSource;
  firmwareFiles: FirmwareFiles;
  battery: { getStatus(): Promise<BatteryStatus> };
  /** False does not prove that the server is reachable. */
  network: { isOffline(): Promise<boolean> };
  /** Resolves to lower-case hexadecimal. */
  computeSha256: (bytes: Uint8Array) => Promise<string>;
};
