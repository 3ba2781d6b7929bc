import {
  BleCentralError,
  type BleConnection,
} from "@/domain/ports/ble-central";

const ATT_HEADER_BYTES = 3;
const MAX_ATTRIBUTE_BYTES = 512;
const WRITE_RESPONSE_LATENCY_MS = 10;

export type GattWrite = {
  characteristicUuid: string;
  /** Already truncated to the connection's payload size. */
  bytes: Uint8Array;
  withResponse: boolean;
};

type ConnectionOptions = {
  mtu: number;
  /** The phone's write settles like the returned promise, or rejects when the link closes. */
  onWrite: (write: GattWrite) => Promise<void>;
  onSubscribe: (characteristicUuid: string) => void;
  onClose: (wasLost: boolean) => void;
};

/** One link: `BleConnection` is the phone's end, and the other methods are the module's. */
export class FakeGattConnection implements BleConnection {
  readonly mtu: number;
  priority: "high" | "balanced" = "balanced";

  private isOpen = true;
  private readonly options: ConnectionOptions;
  private readonly listeners = new Map<string, (bytes: Uint8Array) => void>();
  private readonly timers = new Set<ReturnType<typeof setTimeout>>();
  private readonly pendingWriteRejections = new Set<(error: Error) => void>();

  constructor(options: ConnectionOptions) {
    this.options = options;
    this.mtu = options.mtu;
  }

  subscribe(
    characteristicUuid: string,
    listener: (bytes: Uint8Array) => void,
  ): void {
    if (!this.isOpen) return;
    const isFirstSubscription = !this.listeners.has(characteristicUuid);
    this.listeners.set(characteristicUuid, listener);
    if (isFirstSubscription) this.options.onSubscribe(characteristicUuid);
  }

  writeWithResponse(
    characteristicUuid: string,
    bytes: Uint8Array,
  ): Promise<void> {
    return this.deliverWrite({ characteristicUuid, bytes, withResponse: true });
  }

  writeWithoutResponse(
    characteristicUuid: string,
    bytes: Uint8Array,
  ): Promise<void> {
    return this.deliverWrite({
      characteristicUuid,
      bytes,
      withResponse: false,
    });
  }

  async requestPriority(priority: "high" | "balanced"): Promise<void> {
    this.priority = priority;
  }

  async disconnect(): Promise<void> {
    this.closeLink(false);
  }

  /** Delivers synchronously, truncated to the MTU; dropped without a subscriber. */
  sendNotification(characteristicUuid: string, bytes: Uint8Array): void {
    this.listeners.get(characteristicUuid)?.(this.truncatePayload(bytes));
  }

  /** A timer that is cancelled when the link closes. */
  scheduleCallback(callback: () => void, delayMs: number): void {
    if (!this.isOpen) return;
    const timer = setTimeout(() => {
      this.timers.delete(timer);
      callback();
    }, delayMs);
    this.timers.add(timer);
  }

  waitForWriteResponse(): Promise<void> {
    return new Promise((resolve) =>
      this.scheduleCallback(resolve, WRITE_RESPONSE_LATENCY_MS),
    );
  }

  closeLink(wasLost: boolean): void {
    if (!this.isOpen) return;
    this.isOpen = false;
    this.listeners.clear();
    for (const timer of this.timers) clearTimeout(timer);
    for (const reject of this.pendingWriteRejections) {
      reject(new BleCentralError("gattError", "Link closed during a write"));
    }
    this.options.onClose(wasLost);
  }

  private async deliverWrite(write: GattWrite): Promise<void> {
    if (!this.isOpen) {
      throw new BleCentralError("gattError", "Write on a closed link");
    }
    if (write.bytes.length > MAX_ATTRIBUTE_BYTES) {
      throw new BleCentralError(
        "gattError",
        `bytes.length must be at most ${MAX_ATTRIBUTE_BYTES}, got ${write.bytes.length}`,
      );
    }
    return new Promise((resolve, reject) => {
      this.pendingWriteRejections.add(reject);
      this.options
        .onWrite({ ...write, bytes: this.truncatePayload(write.bytes) })
        .then(resolve, reject)
        .finally(() => this.pendingWriteRejections.delete(reject));
    });
  }

  private truncatePayload(bytes: Uint8Array): Uint8Array {
    return bytes.slice(
      0,
      Math.min(this.mtu - ATT_HEADER_BYTES, MAX_ATTRIBUTE_BYTES),
    );
  }
}
