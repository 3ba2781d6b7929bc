import type { TimerHandle } from "@/domain/common/time";
import {
  ACK_TIMEOUT_MS,
  type Command,
  type CommandOutcome,
  encodeCommand,
} from "@/domain/protocol/command";
import type { CommandAck } from "@/domain/protocol/command-ack";
import type { GattWriteQueue, QueuedWrite } from "./gatt-write-queue";

/** Bounds the memory for recognizing late acks. */
const MAX_TIMED_OUT_ID_COUNT = 32;

type PendingCommand = {
  id: string;
  isInfo: boolean;
  isWritten: boolean;
  write: QueuedWrite;
  timer: TimerHandle;
  resolve: (outcome: CommandOutcome) => void;
};

/** Matches acks to the commands of one connection. */
export class PendingCommands {
  private readonly commandsById = new Map<string, PendingCommand>();
  private timedOutIds: string[] = [];
  /** Until this `performance.now()`, a refusal with no id may belong to an earlier command. */
  private ambiguousUntilMs = Number.NEGATIVE_INFINITY;

  constructor(
    private readonly writeQueue: GattWriteQueue,
    private readonly onLateAck: (ack: CommandAck) => void,
  ) {}

  sendCommand(command: Command, id: string): Promise<CommandOutcome> {
    return new Promise((resolve) => {
      const pending: PendingCommand = {
        id,
        isInfo: command.cmd === "info",
        isWritten: false,
        write: {
          bytes: encodeCommand(command, id),
          onWriteStart: () => {
            pending.isWritten = true;
          },
        },
        timer: setTimeout(() => this.expireCommand(pending), ACK_TIMEOUT_MS),
        resolve,
      };
      this.commandsById.set(id, pending);
      this.writeQueue.enqueueWrite(pending.write);
    });
  }

  handleAck(ack: CommandAck): void {
    if (!ack.id) {
      if (!ack.ok) this.handleRefusalWithoutId(ack);
      return;
    }
    const pending = this.commandsById.get(ack.id);
    if (pending?.isWritten) {
      this.settleCommand(pending, convertAckToOutcome(ack));
    } else if (this.timedOutIds.includes(ack.id)) {
      this.timedOutIds = this.timedOutIds.filter((id) => id !== ack.id);
      this.onLateAck(ack);
    }
  }

  /** Settles every command; an unwritten one is never written later. */
  dispose(): void {
    this.writeQueue.dispose();
    for (const pending of this.commandsById.values()) {
      this.expireCommand(pending);
    }
  }

  private handleRefusalWithoutId(ack: CommandAck): void {
    const isAmbiguous = performance.now() < this.ambiguousUntilMs;
    this.ambiguousUntilMs = performance.now() + ACK_TIMEOUT_MS;
    const [candidate, ...otherCandidates] = [
      ...this.commandsById.values(),
    ].filter((pending) => pending.isWritten && !pending.isInfo);
    if (candidate && otherCandidates.length === 0 && !isAmbiguous) {
      this.settleCommand(candidate, convertAckToOutcome(ack));
    }
  }

  private expireCommand(pending: PendingCommand): void {
    if (!pending.isWritten) {
      this.writeQueue.discardWrite(pending.write);
      this.settleCommand(pending, { status: "notSent" });
      return;
    }
    this.ambiguousUntilMs = performance.now() + ACK_TIMEOUT_MS;
    if (!pending.isInfo) {
      this.timedOutIds = [...this.timedOutIds, pending.id].slice(
        -MAX_TIMED_OUT_ID_COUNT,
      );
    }
    this.settleCommand(pending, { status: "timeout" });
  }

  private settleCommand(
    pending: PendingCommand,
    outcome: CommandOutcome,
  ): void {
    clearTimeout(pending.timer);
    this.commandsById.delete(pending.id);
    pending.resolve(outcome);
  }
}

function convertAckToOutcome(ack: CommandAck): CommandOutcome {
  return ack.ok
    ? { status: "acknowledged", ack }
    : { status: "rejected", err: ack.err ?? "unknown" };
}
