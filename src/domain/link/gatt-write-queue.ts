import type { TimerHandle } from "@/domain/common/time";

/** Longer than a supervision timeout, so it fires only when the radio stack itself hangs. */
const WRITE_STALL_TIMEOUT_MS = 10_000;

export type QueuedWrite = {
  bytes: Uint8Array;
  /** Called just before the bytes are handed to the radio. */
  onWriteStart: () => void;
};

/** Runs writes one at a time and in order, because iOS matches responses by characteristic only. */
export class GattWriteQueue {
  private readonly queuedWrites = new Set<QueuedWrite>();
  private stallTimer: TimerHandle | undefined;
  private isWriting = false;

  constructor(
    private readonly writeBytes: (bytes: Uint8Array) => Promise<void>,
    private readonly onStall: () => void,
  ) {}

  enqueueWrite(write: QueuedWrite): void {
    this.queuedWrites.add(write);
    void this.flushWrites();
  }

  /** Has no effect on a write that has started. */
  discardWrite(write: QueuedWrite): void {
    this.queuedWrites.delete(write);
  }

  dispose(): void {
    this.queuedWrites.clear();
    clearTimeout(this.stallTimer);
  }

  private async flushWrites(): Promise<void> {
    if (this.isWriting) return;
    this.isWriting = true;
    for (const write of this.queuedWrites) {
      this.queuedWrites.delete(write);
      this.stallTimer = setTimeout(this.onStall, WRITE_STALL_TIMEOUT_MS);
      write.onWriteStart();
      try {
        await this.writeBytes(write.bytes);
      } catch {
        // The bytes may still have arrived, so the ack or its timeout decides the outcome.
      }
      clearTimeout(this.stallTimer);
    }
    this.isWriting = false;
  }
}
