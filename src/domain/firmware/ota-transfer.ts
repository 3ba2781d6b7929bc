import noop from "lodash/noop";
import type { TimerHandle } from "@/domain/common/time";
import type { BleConnection } from "@/domain/ports/ble-central";
import { CHARACTERISTIC_UUIDS } from "@/domain/protocol/gatt";
import {
  encodeOtaChunk,
  getOtaChunkSize,
  OTA_MAX_RESEND_COUNT,
  OTA_SILENCE_TIMEOUT_MS,
  OTA_WINDOW_BYTES,
  type OtaStatus,
} from "@/domain/protocol/ota-frames";

export type TransferOutcome = "completed" | "transferStalled" | "linkLost";

type TransferOptions = {
  connection: BleConnection;
  image: Uint8Array;
  resumeOffset: number;
  onConfirmed: (confirmedBytes: number) => void;
  onEnd: (outcome: TransferOutcome) => void;
};

/** Writes one image over one connection with a sliding window (go-back-N). */
export class OtaTransfer {
  private confirmedOffset: number;
  private nextOffset: number;
  private resendCount = 0;
  private silenceTimer: TimerHandle | undefined;
  private pendingWrite: Promise<void> | null = null;
  private isEnded = false;

  constructor(private readonly options: TransferOptions) {
    this.confirmedOffset = options.resumeOffset;
    this.nextOffset = options.resumeOffset;
  }

  startTransfer(): void {
    this.confirmOffset(this.confirmedOffset);
    this.writeNextChunk();
  }

  handleStatus({ expectedOffset, isGap }: OtaStatus): void {
    const isInRange =
      expectedOffset >= this.confirmedOffset &&
      expectedOffset <= this.options.image.length;
    if (this.isEnded || !isInRange) return;
    if (expectedOffset > this.confirmedOffset) {
      this.confirmOffset(expectedOffset);
    }
    if (isGap) this.resendUnconfirmed();
    else this.writeNextChunk();
  }

  endTransfer(outcome: TransferOutcome): void {
    if (this.isEnded) return;
    this.isEnded = true;
    clearTimeout(this.silenceTimer);
    this.options.onEnd(outcome);
  }

  private confirmOffset(offset: number): void {
    this.confirmedOffset = offset;
    this.nextOffset = Math.max(this.nextOffset, offset);
    this.resendCount = 0;
    this.restartSilenceTimer();
    this.options.onConfirmed(offset);
    if (offset === this.options.image.length) this.endTransfer("completed");
  }

  private resendUnconfirmed(): void {
    if (this.resendCount === OTA_MAX_RESEND_COUNT) {
      this.endTransfer("transferStalled");
    }
    if (this.isEnded) return;
    this.resendCount += 1;
    this.nextOffset = this.confirmedOffset;
    this.restartSilenceTimer();
    this.writeNextChunk();
  }

  private restartSilenceTimer(): void {
    clearTimeout(this.silenceTimer);
    this.silenceTimer = setTimeout(() => {
      // On iOS a write without response can stay pending forever.
      this.pendingWrite = null;
      this.resendUnconfirmed();
    }, OTA_SILENCE_TIMEOUT_MS);
  }

  private writeNextChunk(): void {
    if (this.isEnded || this.pendingWrite) return;
    const { connection, image } = this.options;
    const offset = this.nextOffset;
    const chunk = image.subarray(
      offset,
      offset + getOtaChunkSize(connection.mtu),
    );
    const unconfirmedBytes = offset + chunk.length - this.confirmedOffset;
    if (chunk.length === 0 || unconfirmedBytes > OTA_WINDOW_BYTES) return;

    this.nextOffset += chunk.length;
    const write: Promise<void> = connection
      .writeWithoutResponse(
        CHARACTERISTIC_UUIDS.ota,
        encodeOtaChunk(offset, chunk),
      )
      // A rejected write is a lost chunk, which a gap or the silence timer recovers.
      .catch(noop)
      .then(() => {
        if (this.pendingWrite !== write) return;
        this.pendingWrite = null;
        this.writeNextChunk();
      });
    this.pendingWrite = write;
  }
}
