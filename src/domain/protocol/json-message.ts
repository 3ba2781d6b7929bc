import isPlainObject from "lodash/isPlainObject";

const decoder = new TextDecoder("utf-8", { fatal: true });

/** Returns null unless `bytes` is one UTF-8 JSON object. */
export function decodeJsonMessage(
  bytes: Uint8Array,
): Record<string, unknown> | null {
  try {
    const message = JSON.parse(decoder.decode(bytes));
    return isPlainObject(message) ? message : null;
  } catch {
    return null;
  }
}
