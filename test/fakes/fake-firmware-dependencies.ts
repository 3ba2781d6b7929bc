import { createHash } from "node:crypto";
import type { FirmwareDependencies } from "@/domain/ports/firmware";
import {
  createFakeFirmwarePorts,
  type FakeFirmwarePorts,
} from "./firmware/fake-firmware-ports";

/** Larger than two OTA windows, and small enough to hash in every test. */
const IMAGE_SIZE_BYTES = 20_000;

export type FakeFirmwareDependencies = FirmwareDependencies & FakeFirmwarePorts;

/** Node only. */
export function createFakeFirmwareDependencies(): FakeFirmwareDependencies {
  return {
    ...createFakeFirmwarePorts(IMAGE_SIZE_BYTES),
    computeSha256: async (bytes) =>
      createHash("sha256").update(bytes).digest("hex"),
  };
}
