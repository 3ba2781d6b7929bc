import { useModuleServices } from "@/composition/services-context";
import type { SensorSource } from "@/domain/history/chart-loader";
import type { Sensor } from "@/domain/readings/sensor";

export function useSensorSource(sensor: Sensor): SensorSource {
  const { hardwareId, liveReadings } = useModuleServices();
  return { moduleId: hardwareId, sensor, buffer: liveReadings.buffer };
}
