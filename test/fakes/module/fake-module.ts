import { BoundedHistory } from "../bounded-history";
import {
  createSeededRandom,
  type RandomSource,
  sampleNoise,
} from "../seeded-random";
import { type AckMode, FakeAckChannel } from "./fake-ack-channel";
import { FakeGattConnection, type GattWrite } from "./fake-gatt-connection";
import {
  DEFAULT_MODULE_OPTIONS,
  type FakeModuleOptions,
} from "./fake-module-options";
import { FakeOtaReceiver } from "./fake-ota-receiver";
import { FakeProbes } from "./fake-probes";
import { FakePumps, type PumpRun } from "./fake-pumps";
import { FakeReservoir } from "./fake-reservoir";
import {
  type CommandReply,
  createRefusal,
  encodePayload,
  FIRMWARE_UUIDS,
  type Payload,
  parseReceivedCommand,
  type ReceivedCommand,
  roundToDigits,
} from "./firmware-messages";

export type PowerState = "on" | "off";

const FIRST_FRAME_DELAY_MS = 100;
const FRAME_INTERVAL_MS = 1000;
const BOOT_DURATION_MS = 1500;
/** Long enough for the `ota_end` ack to leave first. */
const OTA_REBOOT_DELAY_MS = 300;
const TEMPERATURE_NOISE_C = 0.02;

/** A controller module's firmware. It holds a timer only while connected, pumping or booting. */
export class FakeModule {
  readonly hardwareId: string;
  readonly name: string | null;
  bleDeviceId: string;
  firmwareVersion: string;
  rssiDbm: number;
  /** Applies to the next connection, and truncates its writes and notifications. */
  mtu: number;
  /** Leaves `st` out of the frames. */
  omitsStabilityFlags = false;
  /** Counts command writes that were not a whole command, such as truncated ones. */
  malformedWriteCount = 0;

  readonly acks = new FakeAckChannel();
  readonly reservoir: FakeReservoir;
  readonly probes: FakeProbes;
  readonly pumps: FakePumps;
  readonly ota: FakeOtaReceiver;

  private powerState: PowerState = "on";
  private bootTimer: ReturnType<typeof setTimeout> | undefined;
  private connection: FakeGattConnection | null = null;
  private readingFrame: Payload | null = null;
  private relayStates: boolean[];
  private readonly receivedCommands: BoundedHistory<ReceivedCommand>;
  private readonly random: RandomSource;

  constructor(overrides: FakeModuleOptions = {}) {
    const options = { ...DEFAULT_MODULE_OPTIONS, ...overrides };
    const { ph, ecMsCm, tempC, historyLimit } = options;
    this.hardwareId = options.hardwareId;
    this.bleDeviceId = options.bleDeviceId ?? `ble-${options.hardwareId}`;
    this.name = options.name;
    this.firmwareVersion = options.firmwareVersion;
    this.rssiDbm = options.rssiDbm;
    this.mtu = options.mtu;
    this.relayStates = new Array(options.relayCount).fill(false);
    this.receivedCommands = new BoundedHistory(historyLimit);
    this.random = createSeededRandom(options.seed);
    this.reservoir = new FakeReservoir({ ph, ecMsCm, tempC });
    this.probes = new FakeProbes(
      this.reservoir,
      this.random,
      options.noiseScale,
    );
    this.pumps = new FakePumps(this.reservoir, historyLimit);
    this.ota = new FakeOtaReceiver((firmwareVersion) => {
      setTimeout(() => {
        this.firmwareVersion = firmwareVersion;
        this.reboot();
      }, OTA_REBOOT_DELAY_MS);
    });
  }

  get isConnected(): boolean {
    return this.connection !== null;
  }

  getPowerState(): PowerState {
    return this.powerState;
  }

  /** After "off", the phone notices the lost link only `linkTimeoutMs` later. */
  setPowerState(powerState: PowerState, linkTimeoutMs = 0): void {
    clearTimeout(this.bootTimer);
    if (powerState === this.powerState) return;
    this.powerState = powerState;
    if (powerState === "off") {
      this.pumps.endRun();
      this.probes.cancelCalibration();
    }
    if (powerState === "off" && linkTimeoutMs > 0) {
      this.connection?.scheduleCallback(() => this.dropLink(), linkTimeoutMs);
    } else {
      this.dropLink();
    }
  }

  /** Ends a dose and a calibration. Relay states are kept. */
  reboot(bootDurationMs = BOOT_DURATION_MS): void {
    this.setPowerState("off");
    this.bootTimer = setTimeout(() => this.setPowerState("on"), bootDurationMs);
  }

  dropLink(): void {
    this.connection?.closeLink(true);
  }

  setAckMode(mode: AckMode): void {
    this.acks.mode = mode;
  }

  getReadingFrame(): Payload | null {
    return this.readingFrame;
  }

  /** Replaces the 1 Hz payload; null restores the measured one. */
  setReadingFrame(frame: Payload | null): void {
    this.readingFrame = frame;
  }

  /** Notifies synchronously. Without `frame`, sends what the next 1 Hz frame would hold. */
  sendReadingFrame(frame?: Payload): void {
    const payload = frame ?? this.readingFrame ?? this.measureFrame();
    this.sendNotification(FIRMWARE_UUIDS.readings, payload);
  }

  /** Delivers `frameCount` frames at once, as a phone does after the background. */
  sendFrameBurst(frameCount: number): void {
    for (let index = 0; index < frameCount; index++) this.sendReadingFrame();
  }

  /** Notifies synchronously on the ack characteristic. */
  sendRawAck(payload: Payload): void {
    this.sendNotification(FIRMWARE_UUIDS.ack, payload);
  }

  /** Oldest first, including commands that were ignored or refused. */
  getReceivedCommands(): ReceivedCommand[] {
    return this.receivedCommands.getEntries();
  }

  getPumpRuns(): PumpRun[] {
    return this.pumps.getRuns();
  }

  getRelayStates(): boolean[] {
    return [...this.relayStates];
  }

  /** The length of `relayStates` becomes the relay count. */
  setRelayStates(relayStates: boolean[]): void {
    this.relayStates = [...relayStates];
  }

  /** Called by `FakeBleCentral`. An existing connection is dropped first. */
  acceptConnection(onClose: (wasLost: boolean) => void): FakeGattConnection {
    this.dropLink();
    const connection: FakeGattConnection = new FakeGattConnection({
      mtu: this.mtu,
      onWrite: (write) => this.receiveWrite(write, connection),
      onSubscribe: (characteristicUuid) => {
        if (characteristicUuid !== FIRMWARE_UUIDS.readings) return;
        this.scheduleFrame(connection, FIRST_FRAME_DELAY_MS);
      },
      onClose: (wasLost) => {
        this.connection = null;
        this.ota.suspendTransfer();
        onClose(wasLost);
      },
    });
    this.connection = connection;
    return connection;
  }

  private scheduleFrame(connection: FakeGattConnection, delayMs: number): void {
    connection.scheduleCallback(() => {
      this.scheduleFrame(connection, FRAME_INTERVAL_MS);
      this.sendReadingFrame();
    }, delayMs);
  }

  private measureFrame(): string {
    const ph = this.probes.sampleProbe("ph");
    const ec = this.probes.sampleProbe("ec");
    const tempC =
      this.reservoir.getValues().tempC +
      sampleNoise(this.random, TEMPERATURE_NOISE_C);
    const flags = [Number(ph.isStable), Number(ec.isStable), 1];
    return JSON.stringify({
      ph: roundToDigits(ph.value, 2),
      ec: roundToDigits(ec.value, 2),
      t: roundToDigits(tempC, 1),
      st: this.omitsStabilityFlags ? undefined : flags,
      mv: [ph.mv, ec.mv],
    });
  }

  private sendNotification(characteristicUuid: string, payload: Payload): void {
    if (this.powerState === "off") return;
    this.connection?.sendNotification(
      characteristicUuid,
      encodePayload(payload),
    );
  }

  private receiveWrite(
    write: GattWrite,
    connection: FakeGattConnection,
  ): Promise<void> {
    // With no power there is no response: the write rejects when the link times out.
    if (this.powerState === "off") return new Promise(() => {});
    if (write.characteristicUuid === FIRMWARE_UUIDS.ota) {
      return this.ota.receiveWrite(write, connection);
    }
    if (write.characteristicUuid !== FIRMWARE_UUIDS.command) {
      return Promise.reject(
        new Error(`Characteristic ${write.characteristicUuid} is not writable`),
      );
    }
    const command = parseReceivedCommand(write.bytes);
    if (command) {
      this.receivedCommands.addEntry(command);
      this.acks.answerCommand(command, connection, () =>
        this.executeCommand(command),
      );
    } else {
      this.malformedWriteCount += 1;
    }
    return connection.waitForWriteResponse();
  }

  private executeCommand(command: ReceivedCommand): CommandReply {
    if (this.isBusyFor(command.cmd)) return createRefusal("busy");
    if (command.cmd.startsWith("cal_")) {
      return this.probes.executeCommand(command);
    }
    if (command.cmd.startsWith("ota_")) return this.ota.executeCommand(command);
    switch (command.cmd) {
      case "info":
        return {
          ok: true,
          hw: this.hardwareId,
          fw: this.firmwareVersion,
          relays: this.relayStates.map(Number),
          pump: this.pumps.getStatus(),
        };
      case "dose":
        return this.pumps.executeDose(command);
      case "stop":
        return this.pumps.executeStop();
      case "relay":
        return this.switchRelay(command);
      default:
        return createRefusal("unknown_cmd");
    }
  }

  /** Dosing, calibration and OTA exclude each other. */
  private isBusyFor(cmd: string): boolean {
    const activities = {
      dose: this.pumps.isRunning,
      cal_start: this.probes.isCalibrating,
      ota_begin: this.ota.isReceiving,
    };
    return (
      cmd in activities &&
      Object.entries(activities).some(
        ([startCmd, isActive]) => isActive && startCmd !== cmd,
      )
    );
  }

  private switchRelay({ index, on }: ReceivedCommand): CommandReply {
    if (typeof index !== "number" || this.relayStates[index] === undefined) {
      return createRefusal("bad_index");
    }
    if (typeof on !== "boolean") return createRefusal("bad_state");
    this.relayStates[index] = on;
    return { ok: true, on };
  }
}
