import fc from "fast-check";
import { PUMPS } from "@/domain/dosing/dose-event";

const moduleIndex = fc.nat(1);
const relayIndex = fc.nat(1);

function createAction<const Type extends string, Fields>(
  weight: number,
  type: Type,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  const arbitrary = fc
    .record({ moduleIndex, ...fields })
    .map((values) => ({ type, ...values }));
  return { weight, arbitrary };
}

const action = fc.oneof(
  createAction(5, "tapDose", { pump: fc.constantFrom(...PUMPS) }),
  createAction(2, "tapStop", {}),
  createAction(3, "tapRelay", { relayIndex, on: fc.boolean() }),
  createAction(1, "tapReconnect", {}),
  createAction(1, "dismissAlert", {}),
  createAction(2, "loseAcks", { count: fc.integer({ min: 1, max: 3 }) }),
  createAction(2, "delayAcks", {
    delayMs: fc.constantFrom(20, 1500, 2990, 3010, 4500),
  }),
  createAction(2, "setAckMode", {
    mode: fc.constantFrom("normal", "silent", "busy"),
  }),
  createAction(1, "omitRefusalIds", {}),
  createAction(1, "flipRelayOnModule", { relayIndex }),
  createAction(2, "dropLink", {}),
  createAction(1, "rebootModule", {}),
  createAction(1, "killApp", {}),
  createAction(1, "setForeground", { isForeground: fc.boolean() }),
  createAction(1, "setDiskFull", { isFull: fc.boolean() }),
  createAction(1, "jumpClock", {
    offsetMs: fc.constantFrom(-3_600_000, 3_600_000, 86_400_000),
  }),
);

/** A pause of 0 starts the next action before any promise of this one has settled. */
const step = fc.record({
  action,
  pauseMs: fc.constantFrom(0, 0, 5, 25, 25, 500, 1000, 3000),
});

export const sequenceArbitrary = fc.array(step, {
  minLength: 4,
  maxLength: 20,
  size: "max",
});

export type SequenceStep =
  typeof step extends fc.Arbitrary<infer Step> ? Step : never;
