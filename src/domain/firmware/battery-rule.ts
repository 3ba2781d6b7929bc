import { applyTimeout } from "@/domain/common/time";
import type { FirmwareDependencies } from "@/domain/ports/firmware";

export const MIN_BATTERY_PERCENT = 30;
const BATTERY_READ_TIMEOUT_MS = 2000;

/** A level that is unknown or unreadable does not block an update. */
export async function isBatteryTooLow(
  battery: FirmwareDependencies["battery"],
): Promise<boolean> {
  const status = await applyTimeout(
    battery.getStatus(),
    BATTERY_READ_TIMEOUT_MS,
  ).catch(() => null);
  if (!status || status.isCharging || status.levelPercent === null) {
    return false;
  }
  return status.levelPercent < MIN_BATTERY_PERCENT;
}
