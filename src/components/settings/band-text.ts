import type { SensorFormat } from "@/components/readings/sensor-format";
import type { TargetBand } from "@/domain/readings/target-band";

/** "1.2–2.0 mS/cm" */
export function formatBandWithUnit(
  band: TargetBand,
  format: SensorFormat,
): string {
  return format.appendUnit(format.formatBand(band));
}
