import type { TFunction } from "i18next";
import {
  type BandDeviation,
  getBandDeviation,
} from "@/domain/readings/display-unit";
import type { Sensor } from "@/domain/readings/sensor";
import type { TargetBand } from "@/domain/readings/target-band";
import type { SensorFormat } from "./sensor-format";
import type { SensorStatus } from "./sensor-status";

const NO_VALUE_TEXT = "–";

export type SensorView = SensorStatus & {
  sensor: Sensor;
  format: SensorFormat;
  band: TargetBand;
  valueText: string;
  /** Null unless the value is live, from the reservoir and outside its band. */
  deviation: (BandDeviation & { position: "above" | "below" }) | null;
};

export function createSensorView(
  sensor: Sensor,
  status: SensorStatus,
  band: TargetBand,
  format: SensorFormat,
): SensorView {
  const { kind, value } = status;
  const deviation =
    kind === "live" && value !== null
      ? getBandDeviation(value, band, format.unit)
      : null;
  return {
    ...status,
    sensor,
    format,
    band,
    valueText: value === null ? NO_VALUE_TEXT : format.formatValue(value),
    deviation:
      deviation && deviation.position !== "inside"
        ? { ...deviation, position: deviation.position }
        : null,
  };
}

/** For a screen reader: "pH, 6.81, above target". */
export function describeSensorValue(view: SensorView, t: TFunction): string {
  const parts = [
    t(`readings.sensor.${view.sensor}`),
    view.kind === "probeError" && t("readings.probeError"),
    view.value !== null && view.format.appendUnit(view.valueText),
    view.deviation && t(`readings.position.${view.deviation.position}`),
  ];
  return parts.filter(Boolean).join(", ");
}
