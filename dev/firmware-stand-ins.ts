import type { FirmwareDependencies } from "@/domain/ports/firmware";
import { createFirmwareDependencies } from "@/infrastructure/firmware/create-firmware-dependencies";

export type FirmwareStandIns = FirmwareDependencies;

/** The firmware ports of the preview. SHA-256 is the real adapter. */
export function createFirmwareStandIns(): FirmwareStandIns {
  const { computeSha256 } = createFirmwareDependencies();
  return { computeSha256 };
}
