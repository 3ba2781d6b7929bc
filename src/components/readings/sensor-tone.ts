import type { Tone } from "@/design-system";
import type { Sensor } from "@/domain/readings/sensor";

export const SENSOR_TONES: Record<Sensor, Tone> = {
  ph: "ph",
  ec: "ec",
  temp: "temperature",
};
