import type { ReactElement } from "react";
import { CompactReading } from "@/components/readings/compact-reading";
import type { Sensor } from "@/domain/readings/sensor";
import { useSensorView } from "@/screens/hooks/use-sensor-view";

export function LiveCompactReading({
  sensor,
}: {
  sensor: Sensor;
}): ReactElement {
  return <CompactReading view={useSensorView(sensor)} />;
}
