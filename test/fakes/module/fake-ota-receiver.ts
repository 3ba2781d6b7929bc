import type { FakeGattConnection, GattWrite } from "./fake-gatt-connection";
import {
  type CommandReply,
  createRefusal,
  FIRMWARE_UUIDS,
  type ReceivedCommand,
} from "./firmware-messages";
import { computeImageHash } from "./image-hash";
import { PacedLink } from "./paced-link";

const OFFSET_BYTES = 4;
const PROGRESS_INTERVAL_BYTES = 4096;
const MAX_IMAGE_BYTES = 16 * 1024 * 1024;
const PROGRESS_FLAG = 0;
const GAP_FLAG = 1;

type Transfer = { sha256: string; image: Uint8Array; nextOffset: number };

/** The OTA characteristic and the `ota_*` commands. */
export class FakeOtaReceiver {
  /** The version that the module reports after it installs an image. */
  nextFirmwareVersion = "1.4.2";
  /** The last image that `ota_end` verified. */
  installedImage: Uint8Array | null = null;
  /** Counts every write to the OTA characteristic. */
  writeCount = 0;
  /** True from `ota_begin` until the transfer ends or its link closes. */
  isReceiving = false;
  /** Each is asked once per write or notification; true loses it. */
  isChunkLost: () => boolean = () => false;
  isStatusLost: () => boolean = () => false;
  /** The link drops once, when the module holds this many bytes. */
  dropLinkAtOffset: number | null = null;
  readonly pacing = new PacedLink();

  private transfer: Transfer | null = null;
  private isGapReported = false;
  private readonly onImageInstalled: (firmwareVersion: string) => void;

  constructor(onImageInstalled: (firmwareVersion: string) => void) {
    this.onImageInstalled = onImageInstalled;
  }

  executeCommand(command: ReceivedCommand): CommandReply {
    switch (command.cmd) {
      case "ota_begin":
        return this.beginTransfer(command);
      case "ota_end":
        return this.endTransfer();
      case "ota_abort":
        this.transfer = null;
        this.isReceiving = false;
        return { ok: true };
      default:
        return createRefusal("unknown_cmd");
    }
  }

  /** The phone's write settles with the returned promise. */
  async receiveWrite(
    { bytes, withResponse }: GattWrite,
    connection: FakeGattConnection,
  ): Promise<void> {
    this.writeCount += 1;
    await this.pacing.waitForPacketSlot(connection);
    if (!this.isChunkLost()) this.storeChunk(bytes, connection);
    if (withResponse) await this.pacing.waitForResponse(connection);
  }

  /** The partial image stays, so that `ota_begin` with the same hash resumes. */
  suspendTransfer(): void {
    this.isReceiving = false;
  }

  private beginTransfer({ sizeBytes, sha256 }: ReceivedCommand): CommandReply {
    if (typeof sha256 !== "string") return createRefusal("bad_hash");
    if (
      typeof sizeBytes !== "number" ||
      sizeBytes < 1 ||
      sizeBytes > MAX_IMAGE_BYTES
    ) {
      return createRefusal("bad_size");
    }
    if (this.transfer?.sha256 !== sha256) {
      const image = new Uint8Array(sizeBytes);
      this.transfer = { sha256, image, nextOffset: 0 };
    }
    this.isReceiving = true;
    this.isGapReported = false;
    return { ok: true, resumeOffset: this.transfer.nextOffset };
  }

  private endTransfer(): CommandReply {
    const { transfer } = this;
    if (!transfer) return createRefusal("not_updating");
    if (transfer.nextOffset < transfer.image.length) {
      return createRefusal("incomplete");
    }
    this.transfer = null;
    this.isReceiving = false;
    if (computeImageHash(transfer.image) !== transfer.sha256) {
      return createRefusal("bad_hash");
    }
    this.installedImage = transfer.image;
    this.onImageInstalled(this.nextFirmwareVersion);
    return { ok: true };
  }

  private storeChunk(bytes: Uint8Array, connection: FakeGattConnection): void {
    const { transfer } = this;
    if (!transfer || !this.isReceiving || bytes.length <= OFFSET_BYTES) return;
    const offset = new DataView(bytes.buffer, bytes.byteOffset).getUint32(
      0,
      true,
    );
    if (offset < transfer.nextOffset) {
      this.sendStatus(connection, transfer.nextOffset, PROGRESS_FLAG);
      return;
    }
    if (offset > transfer.nextOffset) {
      if (!this.isGapReported) {
        this.sendStatus(connection, transfer.nextOffset, GAP_FLAG);
      }
      this.isGapReported = true;
      return;
    }

    const chunk = bytes
      .subarray(OFFSET_BYTES)
      .subarray(0, transfer.image.length - offset);
    transfer.image.set(chunk, offset);
    transfer.nextOffset += chunk.length;
    this.isGapReported = false;
    if (transfer.nextOffset >= (this.dropLinkAtOffset ?? Infinity)) {
      this.dropLinkAtOffset = null;
      connection.closeLink(true);
      return;
    }
    const hasCrossedInterval =
      Math.floor(transfer.nextOffset / PROGRESS_INTERVAL_BYTES) >
      Math.floor(offset / PROGRESS_INTERVAL_BYTES);
    if (hasCrossedInterval || transfer.nextOffset === transfer.image.length) {
      this.sendStatus(connection, transfer.nextOffset, PROGRESS_FLAG);
    }
  }

  private sendStatus(
    connection: FakeGattConnection,
    nextOffset: number,
    flag: number,
  ): void {
    if (this.isStatusLost()) return;
    const bytes = new Uint8Array(OFFSET_BYTES + 1);
    new DataView(bytes.buffer).setUint32(0, nextOffset, true);
    bytes[OFFSET_BYTES] = flag;
    connection.scheduleCallback(
      () => connection.sendNotification(FIRMWARE_UUIDS.ota, bytes),
      this.pacing.notificationDelayMs,
    );
  }
}
