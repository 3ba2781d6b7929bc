import { getSensorStatus } from "@/components/readings/sensor-status";
import { useModuleServices } from "@/composition/services-context";
import type { Probe } from "@/domain/calibration/calibration-record";
import { useFocusedStore } from "@/screens/hooks/use-focused-store";

/** True when the probe's latest reading, live or stale, is a probe error. That replaces its stored grade. */
export function useHasProbeError(probe: Probe): boolean {
  return useFocusedStore(useModuleServices().liveReadings.store, (live) => {
    const { kind, value } = getSensorStatus(live, probe);
    return kind === "probeError" || (kind === "stale" && value === null);
  });
}
