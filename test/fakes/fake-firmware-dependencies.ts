import { createHash } from "node:crypto";
import type { FirmwareDependencies } from "@/domain/ports/firmware";

export type FakeFirmwareDependencies = FirmwareDependencies;

/** Node only. */
export function createFakeFirmwareDependencies(): FakeFirmwareDependencies {
  return {
    computeSha256: async (bytes) =>
      createHash("sha256").update(bytes).digest("hex"),
  };
}
