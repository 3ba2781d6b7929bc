import noop from "lodash/noop";
import once from "lodash/once";
import { Platform } from "react-native";
import { State } from "react-native-ble-plx";
import type { RemoveListener } from "@/domain/common/emitter";
import {
  type Advertisement,
  type BleCentral,
  BleCentralError,
  type BleConnection,
  type BleConnectOptions,
  type BluetoothState,
} from "@/domain/ports/ble-central";
import { requirePoweredOn } from "./bluetooth-state";
import { PlxConnection } from "./plx-connection";
import type { PlxManager } from "./plx-manager";
import { startPlxScan } from "./start-plx-scan";

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  [State.Unknown]: "unknown",
  // Android reports this while the radio turns on or off.
  [State.Resetting]: "unknown",
  [State.Unsupported]: "unsupported",
  [State.Unauthorized]: "unauthorized",
  [State.PoweredOff]: "poweredOff",
  [State.PoweredOn]: "poweredOn",
};

export class PlxBleCentral implements BleCentral {
  private readonly getManager: () => PlxManager;
  /** The most recent connection of each device, open or closed. */
  private readonly connections = new Map<string, PlxConnection>();
  private earlierAttempts: Promise<void> = Promise.resolve();
  private stopPreviousScan: (() => void) | undefined;

  /** `createManager` raises the iOS permission prompt, so it runs on first use. */
  constructor(createManager: () => PlxManager) {
    this.getManager = once(createManager);
  }

  subscribeToState(listener: (state: BluetoothState) => void): RemoveListener {
    const emitCurrentState = true;
    const subscription = this.getManager().onStateChange(
      (state) => listener(BLUETOOTH_STATES[state]),
      emitCurrentState,
    );
    return () => subscription.remove();
  }

  startScan(
    serviceUuid: string,
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: BleCentralError) => void,
  ): () => void {
    // The library tracks one scan, and leaks the previous one on a second start.
    this.stopPreviousScan?.();
    this.stopPreviousScan = startPlxScan(this.getManager(), {
      serviceUuid,
      precondition: requirePoweredOn(this),
      onAdvertisement,
      onError,
    });
    return this.stopPreviousScan;
  }

  async connect(
    bleDeviceId: string,
    options: BleConnectOptions,
  ): Promise<BleConnection> {
    const previous = this.connections.get(bleDeviceId);
    // On Android a second connect would end the first, possibly during a dose.
    if (previous?.isClosed === false) {
      throw new BleCentralError(
        "gattError",
        `Device ${bleDeviceId} already has an open or pending connection`,
      );
    }
    const connection = new PlxConnection(
      this.getManager(),
      bleDeviceId,
      options,
      previous?.released,
    );
    this.connections.set(bleDeviceId, connection);
    const opening = connection.open(this.earlierAttempts, () =>
      requirePoweredOn(this),
    );
    // Android runs one connect at a time, so an absent module would use up the others' timeouts.
    if (Platform.OS === "android") {
      this.earlierAttempts = this.earlierAttempts.then(() =>
        opening.catch(noop),
      );
    }
    await opening;
    return connection;
  }
}
