import type { FakeGattConnection } from "./fake-gatt-connection";
import {
  type CommandReply,
  createRefusal,
  encodePayload,
  FIRMWARE_UUIDS,
  type ReceivedCommand,
} from "./firmware-messages";

/** `silent` ignores every command. `busy` refuses every command but `info`. */
export type AckMode = "normal" | "silent" | "busy";

export const DEFAULT_ACK_DELAY_MS = 20;

/** Decides whether a command executes, and whether and when its ack arrives. */
export class FakeAckChannel {
  mode: AckMode = "normal";
  delayMs = DEFAULT_ACK_DELAY_MS;
  /** Sends refusals as the specification's example does, with no `id`. */
  omitsRefusalIds = false;

  private drops: { remainingCount: number; cmd?: string } = {
    remainingCount: 0,
  };
  private readonly errorsByCommand = new Map<string, string>();

  /** The next `count` commands (named `cmd`, if given) execute, but their acks are lost. */
  dropNextAcks(count: number, cmd?: string): void {
    this.drops = { remainingCount: count, cmd };
  }

  /** The next command named `cmd` does not execute, and is refused with `err`. */
  rejectNextCommand(cmd: string, err: string): void {
    this.errorsByCommand.set(cmd, err);
  }

  answerCommand(
    command: ReceivedCommand,
    connection: FakeGattConnection,
    executeCommand: () => CommandReply,
  ): void {
    if (this.mode === "silent") return;
    const reply = this.takeRefusal(command.cmd) ?? executeCommand();
    if (this.takeDrop(command.cmd)) return;
    const ack =
      !reply.ok && this.omitsRefusalIds ? reply : { id: command.id, ...reply };
    const bytes = encodePayload(JSON.stringify(ack));
    connection.scheduleCallback(
      () => connection.sendNotification(FIRMWARE_UUIDS.ack, bytes),
      this.delayMs,
    );
  }

  private takeRefusal(cmd: string): CommandReply | null {
    if (this.mode === "busy" && cmd !== "info") return createRefusal("busy");
    const err = this.errorsByCommand.get(cmd);
    this.errorsByCommand.delete(cmd);
    return err === undefined ? null : createRefusal(err);
  }

  private takeDrop(cmd: string): boolean {
    const { drops } = this;
    if (drops.remainingCount === 0 || (drops.cmd ?? cmd) !== cmd) return false;
    drops.remainingCount -= 1;
    return true;
  }
}
