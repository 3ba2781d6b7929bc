import { roundToDigits } from "@test/fakes/module/firmware-messages";
import type { DoseResult } from "@/domain/dosing/dose-event";
import { type DemoContext, getPastTime } from "./demo-context";
import type { TableRow } from "./insert-sql";
import {
  createTentHistory,
  MIXING_HOURS,
  TENT_DOSES,
  type TimelineDose,
} from "./tent-timeline";

function getDoseResult({ requestedSec, actualSec }: TimelineDose): DoseResult {
  if (actualSec === 0) return "failed";
  return actualSec < requestedSec ? "stopped" : "done";
}

export function createDoseRows(context: DemoContext): TableRow[] {
  const getValues = createTentHistory(context.tent);
  return TENT_DOSES.map((dose, index) => {
    const result = getDoseResult(dose);
    const quantity = dose.pump === "nutrient" ? "ecMsCm" : "ph";
    const getValue = (ageHours: number): number =>
      roundToDigits(getValues(ageHours)[quantity], 2);
    return {
      id: `demo-dose-${index}`,
      module_id: context.tent.hardwareId,
      command_id: `demo${index}`,
      kind: "reservoir",
      pump: dose.pump,
      requested_sec: dose.requestedSec,
      actual_sec: dose.actualSec,
      started_at: getPastTime(context, dose.ageHours),
      result,
      failure: result === "failed" ? "startNotConfirmed" : null,
      value_before: getValue(dose.ageHours),
      value_after:
        result === "failed" ? null : getValue(dose.ageHours - MIXING_HOURS),
    };
  });
}
