import * as v from "valibot";
import type { CommandAck } from "./command-ack";

const optionalNumber = v.fallback(
  v.nullable(v.pipe(v.number(), v.finite())),
  null,
);

/** The voltage that the module stored for a `cal_point`, if its ack has one. */
export function parsePointMv(ack: CommandAck): number | null {
  return v.parse(optionalNumber, ack.mv);
}

/** The fields of a `cal_commit` ack: `slope` in mV per pH or per mS/cm, and `offset` in mV. */
export function parseCommitResult(ack: CommandAck): {
  slope: number | null;
  offset: number | null;
} {
  return {
    slope: v.parse(optionalNumber, ack.slope),
    offset: v.parse(optionalNumber, ack.offset),
  };
}
