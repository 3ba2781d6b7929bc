import { roundToDigits } from "@test/fakes/module/firmware-messages";
import mapValues from "lodash/mapValues";
import {
  DEFAULT_DOSING_SETTINGS,
  type DosingSettings,
} from "@/domain/dosing/advice/dosing-settings";
import type { DoseResult } from "@/domain/dosing/dose-event";
import { type DemoContext, getPastTime } from "./demo-context";
import type { TableRow } from "./insert-sql";
import {
  createTentHistory,
  MIXING_HOURS,
  TENT_DOSES,
  type TimelineDose,
} from "./tent-timeline";

const FLOW_RATE_ML_PER_SEC = 1.2;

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
    const startedAt = getPastTime(context, dose.ageHours);
    const measurement = {
      value_after: getValue(dose.ageHours - MIXING_HOURS),
      measured_run_sec: dose.actualSec,
      measured_from: startedAt,
      measured_at: getPastTime(context, dose.ageHours - MIXING_HOURS),
    };
    return {
      id: `demo-dose-${index}`,
      module_id: context.tent.hardwareId,
      command_id: `demo${index}`,
      kind: "reservoir",
      pump: dose.pump,
      requested_sec: dose.requestedSec,
      actual_sec: dose.actualSec,
      started_at: startedAt,
      result,
      failure: result === "failed" ? "startNotConfirmed" : null,
      flow_rate_ml_per_sec: FLOW_RATE_ML_PER_SEC,
      value_before: getValue(dose.ageHours),
      ...(result === "failed"
        ? mapValues(measurement, () => null)
        : measurement),
    };
  });
}

export function createDosingSettingsRows({ tent }: DemoContext): TableRow[] {
  const settings: DosingSettings = {
    ...DEFAULT_DOSING_SETTINGS,
    runSec: { phUp: 5, phDown: 4, nutrient: 6 },
    flowRateMlPerSec: {
      phUp: FLOW_RATE_ML_PER_SEC,
      phDown: FLOW_RATE_ML_PER_SEC,
      nutrient: FLOW_RATE_ML_PER_SEC,
    },
  };
  return [
    { module_id: tent.hardwareId, settings_json: JSON.stringify(settings) },
  ];
}
