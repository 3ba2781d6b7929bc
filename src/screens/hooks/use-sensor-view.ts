import { getSensorStatus } from "@/components/readings/sensor-status";
import {
  createSensorView,
  type SensorView,
} from "@/components/readings/sensor-view";
import { useModuleServices } from "@/composition/services-context";
import { MS_PER_MINUTE } from "@/domain/common/time";
import type { Sensor } from "@/domain/readings/sensor";
import { useClockTick } from "./use-clock-tick";
import { useFocusedStore } from "./use-focused-store";
import { useTargetBands } from "./use-saved-module";
import { useSensorFormat } from "./use-sensor-format";

/** Renders the caller only when this sensor's value or status changes. */
export function useSensorView(sensor: Sensor): SensorView {
  const { liveReadings } = useModuleServices();
  const status = useFocusedStore(liveReadings.store, (live) =>
    getSensorStatus(live, sensor),
  );
  // "today 09:12" becomes "yesterday 09:12" at midnight.
  useClockTick(status.kind === "stale" ? MS_PER_MINUTE : null);
  const band = useTargetBands()[sensor];
  return createSensorView(sensor, status, band, useSensorFormat(sensor));
}
