// The firmware's side of docs/protocol.md. It shares nothing with src/, so
// that a mistake in the app's encoders or constants fails a test.
export const FIRMWARE_UUIDS = {
  service: "aeff0001-2938-4093-a269-d2c87b0f1ade",
  readings: "aeff0002-2938-4093-a269-d2c87b0f1ade",
  command: "aeff0003-2938-4093-a269-d2c87b0f1ade",
  ack: "aeff0004-2938-4093-a269-d2c87b0f1ade",
  ota: "aeff0005-2938-4093-a269-d2c87b0f1ade",
};

export type ReceivedCommand = {
  cmd: string;
  id: string;
  [field: string]: unknown;
};

/** An ack without its `id`. */
export type CommandReply =
  { ok: true; [field: string]: unknown } | { ok: false; err: string };

export type Payload = string | Uint8Array;

export function createRefusal(err: string): CommandReply {
  return { ok: false, err };
}

export function encodePayload(payload: Payload): Uint8Array {
  return typeof payload === "string"
    ? new TextEncoder().encode(payload)
    : payload;
}

/** Returns null unless `bytes` is a JSON object with a string `cmd` and `id`. */
export function parseReceivedCommand(
  bytes: Uint8Array,
): ReceivedCommand | null {
  try {
    const message = JSON.parse(new TextDecoder().decode(bytes));
    return typeof message.cmd === "string" && typeof message.id === "string"
      ? message
      : null;
  } catch {
    return null;
  }
}

export function roundToDigits(value: number, digitCount: number): number {
  return Number(value.toFixed(digitCount));
}
