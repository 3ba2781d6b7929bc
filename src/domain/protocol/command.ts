import type { Pump } from "@/domain/dosing/dose-event";
import type { CommandAck } from "./command-ack";

export type Command =
  | { cmd: "info" }
  | { cmd: "dose"; pump: Pump; sec: number }
  | { cmd: "stop" }
  | { cmd: "relay"; index: number; on: boolean }
  | { cmd: "cal_start"; probe: "ph" | "ec"; mode: "single" | "multi" }
  | { cmd: "cal_point"; reference: number }
  | { cmd: "cal_commit" }
  | { cmd: "cal_cancel" }
  | { cmd: "ota_begin"; sizeBytes: number; sha256: string }
  | { cmd: "ota_end" }
  | { cmd: "ota_abort" };

export type CommandFailure =
  | { status: "rejected"; err: string }
  /** It was or may have been written, and no ack arrived. */
  | { status: "timeout" }
  /** It never left the phone. */
  | { status: "notSent" };

export type CommandOutcome =
  { status: "acknowledged"; ack: CommandAck } | CommandFailure;

export const ACK_TIMEOUT_MS = 3000;
export const BUSY_ERROR = "busy";

const COMMAND_ID_LENGTH = 16;

/** Takes 60 random bits of `uuid`, so that ids do not repeat across restarts. */
export function deriveCommandId(uuid: string): string {
  return uuid.replaceAll("-", "").slice(0, COMMAND_ID_LENGTH);
}

export function encodeCommand(command: Command, id: string): Uint8Array {
  return new TextEncoder().encode(JSON.stringify({ ...command, id }));
}
