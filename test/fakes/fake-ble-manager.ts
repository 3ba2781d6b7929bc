import {
  BleError,
  BleErrorCode,
  type BleErrorCodeMessageMapping,
  type Characteristic,
  type ConnectionOptions,
  type Device,
  type ScanOptions,
  State,
} from "react-native-ble-plx";
import { Emitter } from "@/domain/common/emitter";
import type { PlxManager } from "@/infrastructure/ble/plx-manager";

type Listener<Value> = (error: BleError | null, value: Value | null) => void;

const DEFAULT_MTU = 23;
const MAX_VALUE_BYTES = 512;
/** The time from a cancel to the system's disconnect event. */
const DISCONNECT_EVENT_DELAY_MS = 50;

function createBleError(errorCode: BleErrorCode): BleError {
  return new BleError(
    {
      errorCode,
      attErrorCode: null,
      iosErrorCode: null,
      androidErrorCode: null,
      reason: null,
    },
    {} as BleErrorCodeMessageMapping,
  );
}

/** react-native-ble-plx 3.5.1 on one platform, with one device. */
export class FakeBleManager implements PlxManager {
  readonly deviceId = "D4:8A:FC:11:7F:3A";
  isInRange = true;
  isConnected = false;
  /** The MTU that negotiation yields, whatever the app requests. */
  negotiatedMtu = 247;
  connectErrorCode: BleErrorCode | null = null;
  discoveryOutcome: "success" | "failure" | "pending" = "success";
  isCancelConfirmed = true;
  connectOptions: ConnectionOptions | undefined;
  priority: number | undefined;
  readonly writes: { uuid: string; value: string; withResponse: boolean }[] =
    [];
  /** Like the library, a second start leaves the first scan running. */
  readonly scans: {
    serviceUuids: string[] | null;
    options: ScanOptions | null;
    listener: Listener<Device>;
  }[] = [];

  private state = State.PoweredOn;
  private isDiscovered = false;
  private rejectConnect: ((error: BleError) => void) | undefined;
  private readonly monitors = new Map<string, Listener<Characteristic>>();
  private readonly stateEvents = new Emitter<State>();
  private readonly disconnectEvents = new Emitter<void>();

  constructor(private readonly platform: string) {}

  get isConnectPending() {
    return this.rejectConnect !== undefined;
  }

  setState(state: State) {
    this.state = state;
    this.stateEvents.emit(state);
  }

  emitScanResult(fields: Partial<Device>) {
    for (const scan of this.scans)
      scan.listener(null, this.createDevice(fields));
  }

  emitScanError(errorCode: BleErrorCode) {
    for (const scan of this.scans)
      scan.listener(createBleError(errorCode), null);
  }

  emitNotification(uuid: string, value: string) {
    this.monitors.get(uuid)?.(null, { value } as Characteristic);
  }

  emitMonitorError(uuid: string, errorCode: BleErrorCode) {
    this.monitors.get(uuid)?.(createBleError(errorCode), null);
  }

  emitDisconnectEvent() {
    this.disconnectEvents.emit();
  }

  dropConnection() {
    this.endConnection();
    this.emitDisconnectEvent();
  }

  onStateChange(listener: (state: State) => void, emitCurrentState = false) {
    let isRemoved = false;
    const removeListener = this.stateEvents.addListener(listener);
    if (emitCurrentState) {
      void Promise.resolve().then(() => isRemoved || listener(this.state));
    }
    return {
      remove: () => {
        isRemoved = true;
        removeListener();
      },
    };
  }

  async startDeviceScan(
    serviceUuids: string[] | null,
    options: ScanOptions | null,
    listener: Listener<Device>,
  ) {
    this.scans.push({ serviceUuids, options, listener });
    if (this.state === State.Unknown) {
      this.emitScanError(BleErrorCode.BluetoothInUnknownState);
    }
  }

  async stopDeviceScan() {
    this.scans.pop();
  }

  async connectToDevice(deviceId: string, options?: ConnectionOptions) {
    if (this.platform === "android") {
      // The library first awaits a native `isDeviceConnected` call.
      await Promise.resolve();
      if (this.isConnected) this.dropConnection();
    }
    this.connectOptions = options;
    if (deviceId !== this.deviceId) {
      throw createBleError(BleErrorCode.DeviceNotFound);
    }
    if (this.connectErrorCode !== null) {
      this.emitDisconnectEvent();
      throw createBleError(this.connectErrorCode);
    }
    if (!this.isInRange) {
      await new Promise((_, reject) => {
        this.rejectConnect = reject;
      });
    }
    this.isConnected = true;
    return this.createDevice({ mtu: DEFAULT_MTU });
  }

  async cancelDeviceConnection() {
    if (!this.isConnected && !this.isConnectPending) {
      throw createBleError(BleErrorCode.DeviceNotConnected);
    }
    this.rejectConnect?.(createBleError(BleErrorCode.OperationCancelled));
    this.rejectConnect = undefined;
    this.endConnection();
    setTimeout(() => this.dropConnection(), DISCONNECT_EVENT_DELAY_MS);
    if (!this.isCancelConfirmed) await new Promise(() => {});
    return this.createDevice({});
  }

  onDeviceDisconnected(_deviceId: string, listener: Listener<Device>) {
    return {
      remove: this.disconnectEvents.addListener(() =>
        listener(null, this.createDevice({})),
      ),
    };
  }

  async discoverAllServicesAndCharacteristicsForDevice() {
    this.requireConnected();
    if (this.discoveryOutcome === "pending") await new Promise(() => {});
    if (this.discoveryOutcome === "failure") {
      throw createBleError(BleErrorCode.ServicesDiscoveryFailed);
    }
    this.isDiscovered = true;
    return this.createDevice({ mtu: DEFAULT_MTU });
  }

  async requestMTUForDevice() {
    this.requireConnected();
    return this.createDevice({ mtu: this.negotiatedMtu });
  }

  async requestConnectionPriorityForDevice(_id: string, priority: number) {
    this.requireConnected();
    this.priority = priority;
    return this.createDevice({});
  }

  monitorCharacteristicForDevice(
    _deviceId: string,
    _serviceUuid: string,
    uuid: string,
    listener: Listener<Characteristic>,
  ) {
    if (this.isDiscovered) this.monitors.set(uuid, listener);
    else listener(createBleError(BleErrorCode.ServicesNotDiscovered), null);
    return {
      remove: () =>
        this.emitMonitorError(uuid, BleErrorCode.OperationCancelled),
    };
  }

  readonly writeCharacteristicWithResponseForDevice = this.createWriter(true);
  readonly writeCharacteristicWithoutResponseForDevice =
    this.createWriter(false);

  private createWriter(
    withResponse: boolean,
  ): PlxManager["writeCharacteristicWithResponseForDevice"] {
    return async (_deviceId, _serviceUuid, uuid, value) => {
      this.requireConnected();
      if (atob(value).length > MAX_VALUE_BYTES) {
        throw createBleError(BleErrorCode.CharacteristicWriteFailed);
      }
      this.writes.push({ uuid, value, withResponse });
      return { value } as Characteristic;
    };
  }

  private endConnection() {
    this.isConnected = false;
    this.isDiscovered = false;
    const listeners = [...this.monitors.values()];
    this.monitors.clear();
    for (const listener of listeners) {
      listener(createBleError(BleErrorCode.DeviceDisconnected), null);
      listener(createBleError(BleErrorCode.OperationCancelled), null);
    }
  }

  private requireConnected() {
    if (!this.isConnected) {
      throw createBleError(BleErrorCode.DeviceNotConnected);
    }
  }

  private createDevice(fields: Partial<Device>) {
    const defaults = { name: null, localName: null, rssi: null };
    return { id: this.deviceId, ...defaults, ...fields } as Device;
  }
}
