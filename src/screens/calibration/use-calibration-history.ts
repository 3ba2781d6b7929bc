import { useModuleServices } from "@/composition/services-context";
import type {
  CalibrationRecord,
  Probe,
} from "@/domain/calibration/calibration-record";
import {
  type ProbeSummary,
  summarizeProbe,
} from "@/domain/calibration/probe-summary";
import { MS_PER_MINUTE } from "@/domain/common/time";
import { useClockTick } from "@/screens/hooks/use-clock-tick";
import { useFocusedStore } from "@/screens/hooks/use-focused-store";

/** The module's finished calibrations, newest first. */
export function useCalibrationHistory(): CalibrationRecord[] {
  const { calibration } = useModuleServices();
  return useFocusedStore(calibration.store, ({ records }) => records);
}

/** Renders the caller every minute, so that ages and due dates stay current. */
export function useProbeSummary(probe: Probe): ProbeSummary {
  useClockTick(MS_PER_MINUTE);
  return summarizeProbe(probe, useCalibrationHistory(), Date.now());
}
