import { fromByteArray, toByteArray } from "base64-js";
import noop from "lodash/noop";
import { ConnectionPriority, type Subscription } from "react-native-ble-plx";
import { applyTimeout } from "@/domain/common/time";
import {
  BleCentralError,
  type BleConnection,
  type BleConnectOptions,
} from "@/domain/ports/ble-central";
import { convertPlxError } from "./convert-plx-error";
import type { PlxManager } from "./plx-manager";
import { raceConnectLimits } from "./race-connect-limits";

/** Android 14 grants 517 but throws on a value over 512 bytes; the ATT header is 3. */
const MAX_MTU = 515;
/** On iOS a cancel settles only when the system confirms the disconnect. */
const CANCEL_TIMEOUT_MS = 2000;
/** Both systems finish closing after the library has reported it. */
const RECONNECT_DELAY_MS = 300;

const PRIORITIES = {
  high: ConnectionPriority.High,
  balanced: ConnectionPriority.Balanced,
};

/**
 * One connection, from the attempt to its release. The library addresses every
 * call by device id, so a closed instance makes none: it would reach the next
 * connection of that device.
 */
export class PlxConnection implements BleConnection {
  mtu = 0;
  /** Once closed, resolves when the device can be connected again. */
  released: Promise<void>;
  private phase: "waiting" | "connecting" | "open" | "closed" = "waiting";
  private disconnectSubscription: Subscription | undefined;

  constructor(
    private readonly manager: PlxManager,
    private readonly deviceId: string,
    private readonly options: BleConnectOptions,
    previousReleased: Promise<void> = Promise.resolve(),
  ) {
    this.released = previousReleased;
  }

  get isClosed(): boolean {
    return this.phase === "closed";
  }

  async open(
    earlierAttempts: Promise<void>,
    checkPrecondition: () => Promise<void>,
  ): Promise<void> {
    // Closes synchronously, so that a connect can directly follow an abort.
    const closeConnection = (): void => void this.disconnect();
    try {
      await raceConnectLimits(
        earlierAttempts,
        () => this.establish(checkPrecondition),
        this.options,
        closeConnection,
      );
      this.requireNotClosed();
      this.phase = "open";
    } catch (error) {
      closeConnection();
      throw convertPlxError(error);
    }
  }

  subscribe(
    characteristicUuid: string,
    listener: (bytes: Uint8Array) => void,
  ): void {
    if (this.isClosed) return;
    // The library removes a monitor when its connection ends.
    this.manager.monitorCharacteristicForDevice(
      this.deviceId,
      this.options.serviceUuid,
      characteristicUuid,
      (error, characteristic) => {
        if (this.isClosed) return;
        // An error ends the monitor, and only a new connection restores it.
        if (error) this.handleLoss();
        else if (characteristic?.value)
          listener(toByteArray(characteristic.value));
      },
    );
  }

  writeWithResponse(uuid: string, bytes: Uint8Array): Promise<void> {
    return this.write("writeCharacteristicWithResponseForDevice", uuid, bytes);
  }

  writeWithoutResponse(uuid: string, bytes: Uint8Array): Promise<void> {
    return this.write(
      "writeCharacteristicWithoutResponseForDevice",
      uuid,
      bytes,
    );
  }

  async requestPriority(priority: keyof typeof PRIORITIES): Promise<void> {
    if (this.isClosed) return;
    await this.manager
      .requestConnectionPriorityForDevice(this.deviceId, PRIORITIES[priority])
      .catch(noop);
  }

  async disconnect(): Promise<void> {
    const previousPhase = this.phase;
    this.phase = "closed";
    if (previousPhase === "waiting" || previousPhase === "closed") return;
    this.disconnectSubscription?.remove();
    let cancellation = this.cancelNativeConnection();
    if (previousPhase === "connecting") {
      // On Android `connectToDevice` makes another native call before it
      // connects, so the first cancel can arrive ahead of the connect.
      cancellation = cancellation.then(() => this.cancelNativeConnection());
    }
    this.released = cancellation.then(
      () => new Promise((resolve) => setTimeout(resolve, RECONNECT_DELAY_MS)),
    );
    await cancellation;
  }

  private async establish(
    checkPrecondition: () => Promise<void>,
  ): Promise<void> {
    const { manager, deviceId, options } = this;
    await this.released;
    await checkPrecondition();
    this.requireNotClosed();
    this.phase = "connecting";
    await manager.connectToDevice(deviceId, {
      // JavaScript timers stop in the background; the native one does not.
      timeout: options.timeoutMs,
      refreshGatt: options.refreshGatt ? "OnConnected" : undefined,
    });
    this.requireNotClosed();
    // Registered only now: until here an event belongs to an earlier connection.
    this.disconnectSubscription = manager.onDeviceDisconnected(deviceId, () =>
      this.handleLoss(),
    );
    await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    this.requireNotClosed();
    // iOS negotiates by itself, and this call returns its current value.
    const device = await manager.requestMTUForDevice(deviceId, MAX_MTU);
    this.mtu = Math.min(device.mtu, MAX_MTU);
  }

  private async write(
    method: Extract<keyof PlxManager, `write${string}`>,
    characteristicUuid: string,
    bytes: Uint8Array,
  ): Promise<void> {
    this.requireNotClosed();
    try {
      await this.manager[method](
        this.deviceId,
        this.options.serviceUuid,
        characteristicUuid,
        fromByteArray(bytes),
      );
    } catch (error) {
      throw convertPlxError(error);
    }
  }

  private handleLoss(): void {
    const wasOpen = this.phase === "open";
    void this.disconnect();
    if (wasOpen) this.options.onConnectionLost();
  }

  /** The library rejects when the device is already disconnected. */
  private async cancelNativeConnection(): Promise<void> {
    await applyTimeout(
      this.manager.cancelDeviceConnection(this.deviceId),
      CANCEL_TIMEOUT_MS,
    ).catch(noop);
  }

  private requireNotClosed(): void {
    if (this.isClosed) {
      throw new BleCentralError(
        "gattError",
        `The connection to device ${this.deviceId} is closed`,
      );
    }
  }
}
