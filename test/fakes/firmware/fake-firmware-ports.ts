import type {
  BatteryStatus,
  FileDownloadOptions,
  FirmwareFiles,
} from "@/domain/ports/firmware";
import { FakeReleaseServer } from "./fake-release-server";

type FetchFile = (
  url: string,
  options: FileDownloadOptions,
) => Promise<Uint8Array>;

export class FakeFirmwareFiles implements FirmwareFiles {
  file: Uint8Array | null = null;

  constructor(private readonly fetchFile: FetchFile) {}

  async downloadFile(url: string, options: FileDownloadOptions): Promise<void> {
    // As on Android, a failed download leaves a partial file.
    this.file = new Uint8Array(0);
    this.file = await this.fetchFile(url, options);
  }

  async readFile(): Promise<Uint8Array | null> {
    return this.file;
  }

  async deleteFile(): Promise<void> {
    this.file = null;
  }
}

class FakeBattery {
  status: BatteryStatus = { levelPercent: 80, isCharging: false };

  async getStatus(): Promise<BatteryStatus> {
    return this.status;
  }
}

class FakeNetwork {
  isConnected = true;

  async isOffline(): Promise<boolean> {
    return !this.isConnected;
  }
}

export type FakeFirmwarePorts = {
  releaseSource: FakeReleaseServer;
  firmwareFiles: FakeFirmwareFiles;
  battery: FakeBattery;
  network: FakeNetwork;
};

/** An online phone at 80% battery, and a server that offers version 1.4.2. */
export function createFakeFirmwarePorts(
  imageSizeBytes: number,
): FakeFirmwarePorts {
  const network = new FakeNetwork();
  const releaseSource = new FakeReleaseServer(imageSizeBytes, network);
  return {
    releaseSource,
    firmwareFiles: new FakeFirmwareFiles((_url, options) =>
      releaseSource.fetchFile(options),
    ),
    battery: new FakeBattery(),
    network,
  };
}
