import {
  type BleCentral,
  BleCentralError,
  type BleConnection,
} from "@/domain/ports/ble-central";
import type { Command, CommandOutcome } from "@/domain/protocol/command";
import {
  type CommandAck,
  parseCommandAck,
} from "@/domain/protocol/command-ack";
import {
  CHARACTERISTIC_UUIDS,
  MIN_MTU,
  SERVICE_UUID,
} from "@/domain/protocol/gatt";
import {
  parseReadingFrame,
  type ReadingFrame,
} from "@/domain/protocol/reading-frame";
import type { ConnectionFailure } from "./connection-status";
import { GattWriteQueue } from "./gatt-write-queue";
import { PendingCommands } from "./pending-commands";

const CONNECT_TIMEOUT_MS = 8000;
/** Android status 133 often clears on an immediate retry. */
const MAX_GATT_CONNECT_COUNT = 3;

export type GattSessionListeners = {
  onFrame: (frame: ReadingFrame) => void;
  onLateAck: (ack: CommandAck) => void;
  onConnectionLost: () => void;
};

/** One connection attempt and the connection that it opens. After `closeSession` no listener fires. */
export class GattSession {
  connection: BleConnection | null = null;
  private pendingCommands: PendingCommands | null = null;
  private readonly abortController = new AbortController();

  constructor(
    private readonly bleCentral: BleCentral,
    private readonly listeners: GattSessionListeners,
  ) {}

  get isClosed(): boolean {
    return this.abortController.signal.aborted;
  }

  /** Resolves to null once connected and subscribed. */
  async openSession(
    bleDeviceId: string,
    refreshGatt: boolean,
  ): Promise<ConnectionFailure | null> {
    try {
      this.connection = await this.connectDevice(bleDeviceId, refreshGatt);
    } catch (error) {
      return getConnectionFailure(error);
    }
    if (this.isClosed) {
      await this.connection.disconnect();
      return "unreachable";
    }
    if (this.connection.mtu < MIN_MTU) return "mtuTooSmall";
    this.subscribeToModule(this.connection);
    return null;
  }

  async sendCommand(command: Command, id: string): Promise<CommandOutcome> {
    if (!this.pendingCommands || this.isClosed) return { status: "notSent" };
    return this.pendingCommands.sendCommand(command, id);
  }

  async closeSession(): Promise<void> {
    if (this.isClosed) return;
    this.abortController.abort();
    this.pendingCommands?.dispose();
    await this.connection?.disconnect();
  }

  private async connectDevice(
    bleDeviceId: string,
    refreshGatt: boolean,
  ): Promise<BleConnection> {
    for (let connectCount = 1; ; connectCount += 1) {
      try {
        return await this.bleCentral.connect(bleDeviceId, {
          serviceUuid: SERVICE_UUID,
          timeoutMs: CONNECT_TIMEOUT_MS,
          signal: this.abortController.signal,
          refreshGatt,
          onConnectionLost: this.reportConnectionLost,
        });
      } catch (error) {
        const canRetry =
          error instanceof BleCentralError &&
          error.code === "gattError" &&
          connectCount < MAX_GATT_CONNECT_COUNT;
        if (!canRetry || this.isClosed) throw error;
      }
    }
  }

  private subscribeToModule(connection: BleConnection): void {
    const writeQueue = new GattWriteQueue(
      (bytes) =>
        connection.writeWithResponse(CHARACTERISTIC_UUIDS.command, bytes),
      this.reportConnectionLost,
    );
    this.pendingCommands = new PendingCommands(
      writeQueue,
      this.listeners.onLateAck,
    );
    connection.subscribe(CHARACTERISTIC_UUIDS.ack, (bytes) => {
      const ack = parseCommandAck(bytes);
      if (ack && !this.isClosed) this.pendingCommands?.handleAck(ack);
    });
    connection.subscribe(CHARACTERISTIC_UUIDS.readings, (bytes) => {
      const frame = parseReadingFrame(bytes);
      if (frame && !this.isClosed) this.listeners.onFrame(frame);
    });
  }

  private readonly reportConnectionLost = (): void => {
    if (!this.isClosed) this.listeners.onConnectionLost();
  };
}

function getConnectionFailure(error: unknown): ConnectionFailure {
  if (!(error instanceof BleCentralError)) return "unreachable";
  switch (error.code) {
    case "bluetoothOff":
    case "permissionDenied":
    case "unsupported":
    case "unknownDevice":
      return error.code;
    default:
      return "unreachable";
  }
}
