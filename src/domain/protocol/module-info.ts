import * as v from "valibot";
import { PUMPS } from "@/domain/dosing/dose-event";
import type { CommandAck } from "./command-ack";

const MAX_RELAY_COUNT = 8;

const pumpReportSchema = v.object({
  /** The `id` of the `dose` command that started the pump. */
  id: v.string(),
  name: v.picklist(PUMPS),
  remainingSec: v.pipe(v.number(), v.finite()),
});

const infoSchema = v.object({
  hw: v.pipe(v.string(), v.nonEmpty()),
  fw: v.string(),
  relays: v.pipe(v.array(v.picklist([0, 1])), v.maxLength(MAX_RELAY_COUNT)),
  pump: v.nullable(pumpReportSchema),
});

export type PumpReport = v.InferOutput<typeof pumpReportSchema>;

export type ModuleInfo = {
  hardwareId: string;
  firmwareVersion: string;
  relayStates: boolean[];
  pump: PumpReport | null;
};

export function parseModuleInfo(ack: CommandAck): ModuleInfo | null {
  const result = v.safeParse(infoSchema, ack);
  if (!result.success) return null;
  const { hw, fw, relays, pump } = result.output;
  return {
    hardwareId: hw,
    firmwareVersion: fw,
    relayStates: relays.map((state) => state === 1),
    pump,
  };
}
