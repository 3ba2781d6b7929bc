import type { Sensor } from "@/domain/readings/sensor";
import { decodeJsonMessage } from "./json-message";

/** One notification of the readings characteristic. Null marks a missing or malformed field. */
export type ReadingFrame = {
  /** Not yet checked against the physical ranges. */
  values: Record<Sensor, number | null>;
  stableFlags: Record<Sensor, boolean | null>;
  phMv: number | null;
  ecMv: number | null;
};

function parseFiniteNumber(value: unknown): number | null {
  return typeof value === "number" && Number.isFinite(value) ? value : null;
}

function parseFlag(value: unknown): boolean | null {
  if (value === 1 || value === true) return true;
  return value === 0 || value === false ? false : null;
}

function parseList(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

export function parseReadingFrame(bytes: Uint8Array): ReadingFrame | null {
  const message = decodeJsonMessage(bytes);
  if (!message) return null;
  const flags = parseList(message.st);
  const voltages = parseList(message.mv);
  return {
    values: {
      ph: parseFiniteNumber(message.ph),
      ec: parseFiniteNumber(message.ec),
      temp: parseFiniteNumber(message.t),
    },
    stableFlags: {
      ph: parseFlag(flags[0]),
      ec: parseFlag(flags[1]),
      temp: parseFlag(flags[2]),
    },
    phMv: parseFiniteNumber(voltages[0]),
    ecMv: parseFiniteNumber(voltages[1]),
  };
}
