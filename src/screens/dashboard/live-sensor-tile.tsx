import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { SensorTile } from "@/components/readings/sensor-tile";
import { getSensorTone } from "@/components/readings/sensor-tile-view";
import { scaleSparkline } from "@/components/readings/sparkline-points";
import { useModuleServices } from "@/composition/services-context";
import { LevelChart, type Tone } from "@/design-system";
import type { Sensor } from "@/domain/readings/sensor";
import { useFocusedStore } from "@/screens/hooks/use-focused-store";
import { useSensorView } from "@/screens/hooks/use-sensor-view";

/** Memoized, so that it redraws with a new sparkline point and not with every value. */
const LiveSparkline = memo(function LiveSparkline({
  sensor,
  tone,
}: {
  sensor: Sensor;
  tone: Tone;
}): ReactElement {
  const { liveReadings } = useModuleServices();
  const { points } = useFocusedStore(liveReadings.store, (live) => ({
    points: live.sparklines[sensor],
  }));
  return <LevelChart points={scaleSparkline(points, sensor)} tone={tone} />;
});

export function LiveSensorTile({ sensor }: { sensor: Sensor }): ReactElement {
  const navigation = useNavigation();
  const { hardwareId } = useModuleServices();
  const view = useSensorView(sensor);
  return (
    <SensorTile
      view={view}
      level={<LiveSparkline sensor={sensor} tone={getSensorTone(view)} />}
      onPress={() =>
        navigation.navigate("ReadingDetail", { hardwareId, sensor })
      }
    />
  );
}
