import type { RemoveListener } from "@/domain/common/emitter";

export type BluetoothState =
  "unknown" | "poweredOn" | "poweredOff" | "unauthorized" | "unsupported";

export type BleFailureCode =
  | "bluetoothOff"
  | "permissionDenied"
  | "unsupported"
  | "locationOff"
  | "scanThrottled"
  | "timeout"
  | "cancelled"
  /** The phone does not know the device id; only a scan can find it again. */
  | "unknownDevice"
  /** A GATT-level failure, such as Android status 133, that a retry often clears. */
  | "gattError";

export class BleCentralError extends Error {
  readonly code: BleFailureCode;

  constructor(code: BleFailureCode, message: string) {
    super(message);
    this.code = code;
  }
}

export type Advertisement = {
  bleDeviceId: string;
  name: string | null;
  rssiDbm: number | null;
};

export type BleConnectOptions = {
  serviceUuid: string;
  /** Covers connection, discovery and MTU negotiation together, but not the wait for earlier connects. */
  timeoutMs: number;
  /** Aborting a pending connect rejects it with `cancelled`. */
  signal: AbortSignal;
  /** Discards Android's cached attribute table, which a firmware update can outdate. */
  refreshGatt: boolean;
  /** Called at most once, after `connect` resolved, and never for `disconnect()`. */
  onConnectionLost: () => void;
};

/** One GATT connection, with its services discovered and its MTU negotiated. */
export interface BleConnection {
  readonly mtu: number;
  /** The subscription ends with the connection. Nothing signals when it becomes active. */
  subscribe(
    characteristicUuid: string,
    listener: (bytes: Uint8Array) => void,
  ): void;
  /** The caller serializes writes. */
  writeWithResponse(
    characteristicUuid: string,
    bytes: Uint8Array,
  ): Promise<void>;
  /** Never proves delivery, and can stay pending forever on iOS. */
  writeWithoutResponse(
    characteristicUuid: string,
    bytes: Uint8Array,
  ): Promise<void>;
  /** A hint that only Android applies. Never rejects. */
  requestPriority(priority: "high" | "balanced"): Promise<void>;
  /** Never rejects. */
  disconnect(): Promise<void>;
}

/** The phone's radio, in bytes. The first call of any method raises the iOS permission prompt. */
export interface BleCentral {
  /** Reports the current state asynchronously, then every change. */
  subscribeToState(listener: (state: BluetoothState) => void): RemoveListener;
  /** Scans until the returned function is called or `onError` fires. Results can repeat. */
  startScan(
    serviceUuid: string,
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: BleCentralError) => void,
  ): () => void;
  /** Rejects with a `BleCentralError`, and then leaves no connection open. */
  connect(
    bleDeviceId: string,
    options: BleConnectOptions,
  ): Promise<BleConnection>;
}
