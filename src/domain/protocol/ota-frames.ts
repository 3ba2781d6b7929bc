// Assumed framing: the specification names the OTA characteristic only.
import * as v from "valibot";
import type { CommandAck } from "./command-ack";

const ATT_HEADER_BYTES = 3;
const MAX_ATTRIBUTE_BYTES = 512;
const OFFSET_BYTES = 4;
const STATUS_BYTES = OFFSET_BYTES + 1;
const GAP_FLAG = 1;

/** The most image bytes that are written but not confirmed. */
export const OTA_WINDOW_BYTES = 8192;
export const OTA_SILENCE_TIMEOUT_MS = 2000;
/** Resends in a row that bring no progress. */
export const OTA_MAX_RESEND_COUNT = 3;

export type OtaStatus = {
  /** The module holds every byte below this offset. */
  expectedOffset: number;
  isGap: boolean;
};

/** The number of image bytes in one write. */
export function getOtaChunkSize(mtu: number): number {
  return Math.min(mtu - ATT_HEADER_BYTES, MAX_ATTRIBUTE_BYTES) - OFFSET_BYTES;
}

export function encodeOtaChunk(offset: number, chunk: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(OFFSET_BYTES + chunk.length);
  new DataView(bytes.buffer).setUint32(0, offset, true);
  bytes.set(chunk, OFFSET_BYTES);
  return bytes;
}

export function parseOtaStatus(bytes: Uint8Array): OtaStatus | null {
  if (bytes.length !== STATUS_BYTES) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  return {
    expectedOffset: view.getUint32(0, true),
    isGap: view.getUint8(OFFSET_BYTES) === GAP_FLAG,
  };
}

/** An invalid `resumeOffset` gives 0: the module answers a write below its offset with that offset. */
export function parseResumeOffset(ack: CommandAck, sizeBytes: number): number {
  const offsetSchema = v.pipe(
    v.number(),
    v.integer(),
    v.minValue(0),
    v.maxValue(sizeBytes),
  );
  return v.parse(v.fallback(offsetSchema, 0), ack.resumeOffset);
}
