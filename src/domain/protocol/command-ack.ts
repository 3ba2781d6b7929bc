import * as v from "valibot";
import { decodeJsonMessage } from "./json-message";

const ackSchema = v.looseObject({
  id: v.nullish(v.string()),
  ok: v.boolean(),
  err: v.fallback(v.optional(v.string()), undefined),
});

/** Each command's own reply fields stay `unknown` until its parser reads them. */
export type CommandAck = v.InferOutput<typeof ackSchema>;

export function parseCommandAck(bytes: Uint8Array): CommandAck | null {
  const result = v.safeParse(ackSchema, decodeJsonMessage(bytes));
  return result.success ? result.output : null;
}

/** The relay state in a `relay` ack, which takes precedence over `requestedOn`. */
export function parseRelayState(
  ack: CommandAck,
  requestedOn: boolean,
): boolean {
  if (ack.on === true || ack.on === 1) return true;
  if (ack.on === false || ack.on === 0) return false;
  return requestedOn;
}
