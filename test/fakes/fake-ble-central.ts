import { Emitter, type RemoveListener } from "@/domain/common/emitter";
import {
  type Advertisement,
  type BleCentral,
  BleCentralError,
  type BleConnection,
  type BleConnectOptions,
  type BleFailureCode,
  type BluetoothState,
} from "@/domain/ports/ble-central";
import { BoundedHistory, DEFAULT_HISTORY_LIMIT } from "./bounded-history";
import type { FakeGattConnection } from "./module/fake-gatt-connection";
import type { FakeModule } from "./module/fake-module";
import { FIRMWARE_UUIDS } from "./module/firmware-messages";

const ADVERTISING_INTERVAL_MS = 250;
const MAX_SCANS_PER_WINDOW = 5;
const SCAN_WINDOW_MS = 30_000;

const STATE_FAILURES: Record<BluetoothState, BleFailureCode | null> = {
  poweredOn: null,
  poweredOff: "bluetoothOff",
  unknown: "bluetoothOff",
  unauthorized: "permissionDenied",
  unsupported: "unsupported",
};

export type ConnectAttempt = {
  bleDeviceId: string;
  timeoutMs: number;
  refreshGatt: boolean;
  /** Epoch milliseconds. */
  startedAt: number;
};

function createError(code: BleFailureCode): BleCentralError {
  return new BleCentralError(code, `Simulated failure with code ${code}`);
}

/** The phone's radio, with `modules` in range. */
export class FakeBleCentral implements BleCentral {
  /** True after any port method was called, which on iOS raises the permission prompt. */
  hasBeenUsed = false;
  isLocationEnabled = true;
  connectLatencyMs = 100;
  activeScanCount = 0;
  readonly modules: FakeModule[];

  private state: BluetoothState = "poweredOn";
  private scanStartTimesMs: number[] = [];
  private connectFailures: BleFailureCode[] = [];
  private readonly stateChanges = new Emitter<BluetoothState>();
  private readonly connections = new Set<FakeGattConnection>();
  private readonly connectAttempts: BoundedHistory<ConnectAttempt>;

  constructor(modules: FakeModule[], historyLimit = DEFAULT_HISTORY_LIMIT) {
    this.modules = modules;
    this.connectAttempts = new BoundedHistory(historyLimit);
  }

  get openConnectionCount(): number {
    return this.connections.size;
  }

  getState(): BluetoothState {
    return this.state;
  }

  /** Any state but `poweredOn` drops every connection, and fails scans and pending connects. */
  setState(state: BluetoothState): void {
    if (state === this.state) return;
    this.state = state;
    this.stateChanges.emit(state);
    if (state === "poweredOn") return;
    for (const connection of this.connections) connection.closeLink(true);
  }

  failNextConnects(count: number, code: BleFailureCode): void {
    this.connectFailures = new Array(count).fill(code);
  }

  getConnectAttempts(): ConnectAttempt[] {
    return this.connectAttempts.getEntries();
  }

  subscribeToState(listener: (state: BluetoothState) => void): RemoveListener {
    this.hasBeenUsed = true;
    let isSubscribed = true;
    void Promise.resolve().then(() => {
      if (isSubscribed) listener(this.state);
    });
    const removeListener = this.stateChanges.addListener(listener);
    return () => {
      isSubscribed = false;
      removeListener();
    };
  }

  startScan(
    serviceUuid: string,
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: BleCentralError) => void,
  ): () => void {
    this.hasBeenUsed = true;
    this.activeScanCount += 1;
    let isScanning = true;
    const stopScan = (): void => {
      if (isScanning) this.activeScanCount -= 1;
      isScanning = false;
      clearInterval(timer);
    };
    const failScan = (code: BleFailureCode): void => {
      if (!isScanning) return;
      stopScan();
      onError(createError(code));
    };
    const timer = setInterval(() => {
      const failure = STATE_FAILURES[this.state];
      if (failure) return failScan(failure);
      for (const module of this.findAdvertisers(serviceUuid)) {
        const { bleDeviceId, name, rssiDbm } = module;
        if (isScanning) onAdvertisement({ bleDeviceId, name, rssiDbm });
      }
    }, ADVERTISING_INTERVAL_MS);

    const failure = this.admitScan();
    if (failure) void Promise.resolve(failure).then(failScan);
    return stopScan;
  }

  async connect(
    bleDeviceId: string,
    options: BleConnectOptions,
  ): Promise<BleConnection> {
    this.hasBeenUsed = true;
    const { timeoutMs, refreshGatt, signal } = options;
    const startedAt = Date.now();
    this.connectAttempts.addEntry({
      bleDeviceId,
      timeoutMs,
      refreshGatt,
      startedAt,
    });
    const failure = signal.aborted ? "cancelled" : STATE_FAILURES[this.state];
    if (failure) throw createError(failure);
    return this.waitForConnection(bleDeviceId, options);
  }

  /** Polls, so that a module that powers on during the attempt is still connected. */
  private waitForConnection(
    bleDeviceId: string,
    { serviceUuid, timeoutMs, signal, onConnectionLost }: BleConnectOptions,
  ): Promise<BleConnection> {
    const injectedFailure = this.connectFailures.shift();
    return new Promise((resolve, reject) => {
      const endAttempt = (): void => {
        clearInterval(pollTimer);
        clearTimeout(timeoutTimer);
        signal.removeEventListener("abort", cancelAttempt);
      };
      const failAttempt = (code: BleFailureCode): void => {
        endAttempt();
        reject(createError(code));
      };
      const cancelAttempt = (): void => failAttempt("cancelled");
      const timeoutTimer = setTimeout(() => failAttempt("timeout"), timeoutMs);
      const pollTimer = setInterval(() => {
        const failure = STATE_FAILURES[this.state] ?? injectedFailure;
        if (failure) return failAttempt(failure);
        const module = this.findAdvertisers(serviceUuid).find(
          (candidate) => candidate.bleDeviceId === bleDeviceId,
        );
        if (!module) return;
        endAttempt();
        resolve(this.openConnection(module, onConnectionLost));
      }, this.connectLatencyMs);
      signal.addEventListener("abort", cancelAttempt);
    });
  }

  private openConnection(
    module: FakeModule,
    onConnectionLost: () => void,
  ): FakeGattConnection {
    const connection = module.acceptConnection((wasLost) => {
      this.connections.delete(connection);
      if (wasLost) onConnectionLost();
    });
    this.connections.add(connection);
    return connection;
  }

  private findAdvertisers(serviceUuid: string): FakeModule[] {
    if (serviceUuid !== FIRMWARE_UUIDS.service) return [];
    return this.modules.filter((module) => module.getPowerState() === "on");
  }

  /** Records the scan against Android's rate limit, or returns why it cannot start. */
  private admitScan(): BleFailureCode | null {
    const failure = STATE_FAILURES[this.state];
    if (failure) return failure;
    if (!this.isLocationEnabled) return "locationOff";
    const nowMs = performance.now();
    this.scanStartTimesMs = this.scanStartTimesMs.filter(
      (startMs) => nowMs - startMs < SCAN_WINDOW_MS,
    );
    if (this.scanStartTimesMs.length >= MAX_SCANS_PER_WINDOW) {
      return "scanThrottled";
    }
    this.scanStartTimesMs.push(nowMs);
    return null;
  }
}
