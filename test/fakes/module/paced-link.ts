import type { FakeGattConnection } from "./fake-gatt-connection";

const INTERVAL_MS = 15;
const PACKETS_PER_INTERVAL = 4;
const NOTIFICATION_DELAY_INTERVALS = 3;
const ATT_HEADER_BYTES = 3;

/** A lossless link that carries 4 writes in each 15 ms connection interval. */
export class PacedLink {
  readonly notificationDelayMs = NOTIFICATION_DELAY_INTERVALS * INTERVAL_MS;
  private intervalIndex = -1;
  private freeSlotCount = 0;

  getCapacityBytesPerSec(mtu: number): number {
    return (
      (PACKETS_PER_INTERVAL * (mtu - ATT_HEADER_BYTES) * 1000) / INTERVAL_MS
    );
  }

  /** A write leaves in the current interval if that has room, or else in the next. */
  async waitForPacketSlot(connection: FakeGattConnection): Promise<void> {
    while (!this.takeSlot()) await waitForNextInterval(connection);
  }

  /** The response occupies the next interval, so the following write leaves in the one after. */
  async waitForResponse(connection: FakeGattConnection): Promise<void> {
    await waitForNextInterval(connection);
    this.intervalIndex = getIntervalIndex();
    this.freeSlotCount = 0;
  }

  private takeSlot(): boolean {
    if (this.intervalIndex !== getIntervalIndex()) {
      this.intervalIndex = getIntervalIndex();
      this.freeSlotCount = PACKETS_PER_INTERVAL;
    }
    this.freeSlotCount -= 1;
    return this.freeSlotCount >= 0;
  }
}

function getIntervalIndex(): number {
  return Math.floor(performance.now() / INTERVAL_MS);
}

function waitForNextInterval(connection: FakeGattConnection): Promise<void> {
  const delayMs = INTERVAL_MS - (Math.floor(performance.now()) % INTERVAL_MS);
  return new Promise((resolve) =>
    connection.scheduleCallback(resolve, delayMs),
  );
}
