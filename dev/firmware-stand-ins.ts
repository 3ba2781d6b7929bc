import {
  createFakeFirmwarePorts,
  type FakeFirmwarePorts,
} from "@test/fakes/firmware/fake-firmware-ports";
import type { FirmwareDependencies } from "@/domain/ports/firmware";
import { createFirmwareDependencies } from "@/infrastructure/firmware/create-firmware-dependencies";

const IMAGE_SIZE_BYTES = 412_160;
const RELEASE_NOTES = [
  "EC readings settle about twice as fast after a dose.",
  "The Bluetooth link recovers sooner when you walk back into range.",
  "Fixes a rare temperature spike when a relay switches.",
].join("\n\n");

export type FirmwareStandIns = FirmwareDependencies & FakeFirmwarePorts;

/** The firmware ports of the preview. SHA-256 is the real adapter. */
export function createFirmwareStandIns(): FirmwareStandIns {
  const ports = createFakeFirmwarePorts(IMAGE_SIZE_BYTES);
  ports.releaseSource.release.notes = RELEASE_NOTES;
  ports.releaseSource.checkDurationMs = 700;
  ports.releaseSource.downloadDurationMs = 2000;
  return { ...createFirmwareDependencies(), ...ports };
}
