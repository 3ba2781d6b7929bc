import { createStore } from "zustand/vanilla";
import { Emitter, type RemoveListener } from "@/domain/common/emitter";
import type { TimerHandle } from "@/domain/common/time";
import type { BleCentral, BleConnection } from "@/domain/ports/ble-central";
import {
  ACK_TIMEOUT_MS,
  BUSY_ERROR,
  type Command,
  type CommandOutcome,
  deriveCommandId,
} from "@/domain/protocol/command";
import type { CommandAck } from "@/domain/protocol/command-ack";
import {
  type ModuleInfo,
  parseModuleInfo,
} from "@/domain/protocol/module-info";
import type { ReadingFrame } from "@/domain/protocol/reading-frame";
import type {
  BluetoothProblem,
  ConnectionFailure,
  ConnectionState,
  ConnectionStatus,
} from "./connection-status";
import { GattSession } from "./gatt-session";
import { ReconnectSchedule } from "./reconnect-schedule";

/** The first ack can be lost, because nothing signals that a subscription is active. */
const MAX_FIRST_INFO_COUNT = 3;

export type InfoReply = {
  info: ModuleInfo;
  /** The reply says nothing about commands with a higher sequence number. */
  sequence: number;
  /** `performance.now()` of the request. */
  requestedAtMs: number;
};

export type FrameEvent = {
  frame: ReadingFrame;
  /** The frame may have queued while the app was in the background: display it only. */
  isBacklog: boolean;
};

export type ModuleLinkOptions = {
  bleCentral: BleCentral;
  createId: () => string;
  /** Awaited before each connection attempt. */
  checkBluetooth: () => Promise<BluetoothProblem | null>;
  bleDeviceId: string | null;
  /** Null while pairing: the first `info` then fixes it. */
  hardwareId: string | null;
};

/** The link to one module: its connection state, its commands and its parsed messages. */
export class ModuleLink {
  readonly store = createStore<ConnectionStatus>(() => ({
    state: "idle",
    failure: null,
  }));
  hardwareId: string | null;
  latestInfo: InfoReply | null = null;

  private readonly frames = new Emitter<FrameEvent>();
  private readonly lateAcks = new Emitter<CommandAck>();
  private readonly infoReplies = new Emitter<InfoReply>();
  readonly onReading = this.frames.addListener;
  /** Fires for an ack that arrives after its command timed out. */
  readonly onAck = this.lateAcks.addListener;
  /** Fires for every `info` reply while connected, starting with the one that made the connection. */
  readonly onInfo = this.infoReplies.addListener;

  private readonly reconnectSchedule = new ReconnectSchedule();
  private bleDeviceId: string | null;
  private session: GattSession | null = null;
  private attempt: Promise<boolean> | null = null;
  private sequence = 0;
  private isForeground = true;
  /** Frames are backlog until an `info` with at least this sequence number is answered. */
  private backlogEndSequence = 0;
  private backlogTimer: TimerHandle | undefined;
  private isRebootExpected = false;
  private needsGattRefresh = false;

  constructor(private readonly options: ModuleLinkOptions) {
    this.bleDeviceId = options.bleDeviceId;
    this.hardwareId = options.hardwareId;
  }

  get isConnected(): boolean {
    return this.store.getState().state === "connected";
  }

  /** For the OTA characteristic, which does not carry commands. */
  get connection(): BleConnection | null {
    return this.isConnected ? (this.session?.connection ?? null) : null;
  }

  /** The sequence number of the next command. Compare it with `InfoReply.sequence`. */
  get nextSequence(): number {
    return this.sequence + 1;
  }

  onState(listener: (state: ConnectionState) => void): RemoveListener {
    return this.store.subscribe((status, previousStatus) => {
      if (status.state !== previousStatus.state) listener(status.state);
    });
  }

  /** Makes one attempt, or joins the running one. Resolves to whether it connected. */
  async connectModule(): Promise<boolean> {
    if (this.isConnected) return true;
    if (this.attempt) return this.attempt;
    const { state } = this.store.getState();
    const isRecovering = state === "lost" || state === "reconnecting";
    this.reconnectSchedule.resetAttempts();
    return this.startAttempt(isRecovering ? "reconnecting" : "connecting");
  }

  /** Ends the connection or attempt, and starts no retry. */
  async disconnectModule(
    failure: ConnectionFailure | null = null,
  ): Promise<void> {
    this.reconnectSchedule.resetAttempts();
    const closing = this.closeSession();
    this.store.setState({ state: "disconnected", failure });
    await closing;
  }

  async sendCommand(
    command: Command,
    id: string = this.createCommandId(),
  ): Promise<CommandOutcome> {
    if (!this.session || !this.isConnected) return { status: "notSent" };
    this.sequence += 1;
    const outcome = await this.session.sendCommand(command, id);
    const isBusy = outcome.status === "rejected" && outcome.err === BUSY_ERROR;
    if (isBusy || outcome.status === "timeout") void this.refreshInfo();
    return outcome;
  }

  /** Resolves to null when not connected or when no valid reply arrives. */
  async refreshInfo(): Promise<ModuleInfo | null> {
    if (!this.session || !this.isConnected) return null;
    const reply = await this.requestInfo(this.session);
    if (reply) this.publishInfo(reply);
    return reply?.info ?? null;
  }

  /** Abandons an attempt on the previous id. */
  setBleDeviceId(bleDeviceId: string | null): void {
    if (bleDeviceId === this.bleDeviceId) return;
    this.bleDeviceId = bleDeviceId;
    void this.disconnectModule(this.store.getState().failure);
  }

  /** While true, a dropped link goes straight to `disconnected`, with no retries. */
  setRebootExpected(isExpected: boolean): void {
    this.isRebootExpected = isExpected;
    if (isExpected) this.needsGattRefresh = true;
  }

  handleAppStateChange(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.backlogEndSequence = this.nextSequence;
    this.requestBacklogEnd();
  }

  /** Repeats `info` until one is answered, since readings stay display-only until then. */
  private requestBacklogEnd(): void {
    clearTimeout(this.backlogTimer);
    if (!this.isForeground || !this.isConnected || !this.isBacklog) return;
    void this.refreshInfo();
    this.backlogTimer = setTimeout(
      () => this.requestBacklogEnd(),
      ACK_TIMEOUT_MS,
    );
  }

  private get isBacklog(): boolean {
    const answeredSequence = this.latestInfo?.sequence ?? 0;
    return !this.isForeground || answeredSequence < this.backlogEndSequence;
  }

  private createCommandId(): string {
    return deriveCommandId(this.options.createId());
  }

  private startAttempt(state: "connecting" | "reconnecting"): Promise<boolean> {
    const session = new GattSession(this.options.bleCentral, {
      onFrame: (frame) => {
        if (!this.isConnected) return;
        this.frames.emit({ frame, isBacklog: this.isBacklog });
      },
      onLateAck: (ack) => {
        this.lateAcks.emit(ack);
        void this.refreshInfo();
      },
      onConnectionLost: () => this.handleFailure("unreachable"),
    });
    this.session = session;
    this.attempt = this.runAttempt(session);
    this.store.setState({ state, failure: null });
    return this.attempt;
  }

  private async runAttempt(session: GattSession): Promise<boolean> {
    const result = await this.performHandshake(session);
    if (session.isClosed) return false;
    if (typeof result === "string") {
      this.handleFailure(result);
      return false;
    }
    this.attempt = null;
    this.hardwareId = result.info.hardwareId;
    this.needsGattRefresh = this.isRebootExpected;
    this.backlogEndSequence = 0;
    this.reconnectSchedule.resetAttempts();
    this.store.setState({ state: "connected", failure: null });
    this.publishInfo(result);
    return true;
  }

  private async performHandshake(
    session: GattSession,
  ): Promise<InfoReply | ConnectionFailure> {
    const problem = await this.options.checkBluetooth();
    if (problem || session.isClosed) return problem ?? "unreachable";
    if (this.bleDeviceId === null) return "unknownDevice";
    const failure = await session.openSession(
      this.bleDeviceId,
      this.needsGattRefresh,
    );
    if (failure) return failure;
    for (let count = 0; count < MAX_FIRST_INFO_COUNT; count += 1) {
      const reply = await this.requestInfo(session);
      if (!reply) continue;
      const expectedId = this.hardwareId ?? reply.info.hardwareId;
      return reply.info.hardwareId === expectedId ? reply : "wrongModule";
    }
    return "infoUnanswered";
  }

  private async requestInfo(session: GattSession): Promise<InfoReply | null> {
    this.sequence += 1;
    const request = {
      sequence: this.sequence,
      requestedAtMs: performance.now(),
    };
    const outcome = await session.sendCommand(
      { cmd: "info" },
      this.createCommandId(),
    );
    if (outcome.status !== "acknowledged" || session.isClosed) return null;
    const info = parseModuleInfo(outcome.ack);
    return info && { ...request, info };
  }

  private publishInfo(reply: InfoReply): void {
    if (reply.sequence < (this.latestInfo?.sequence ?? 0)) return;
    this.latestInfo = reply;
    this.infoReplies.emit(reply);
  }

  private handleFailure(failure: ConnectionFailure): void {
    const { state } = this.store.getState();
    void this.closeSession();
    const isRetryScheduled =
      state !== "connecting" &&
      !this.isRebootExpected &&
      this.reconnectSchedule.scheduleAttempt(() => {
        void this.startAttempt("reconnecting");
      });
    if (!isRetryScheduled) {
      this.store.setState({ state: "disconnected", failure });
    } else if (state === "connected") {
      this.store.setState({ state: "lost" });
    }
  }

  private async closeSession(): Promise<void> {
    const { session } = this;
    this.session = null;
    this.attempt = null;
    clearTimeout(this.backlogTimer);
    await session?.closeSession();
  }
}
