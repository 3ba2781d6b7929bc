import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import type { FirmwareDependencies } from "@/domain/ports/firmware";

async function computeSha256(bytes: Uint8Array): Promise<string> {
  // The native module takes a typed array; `slice` gives it a buffer of its own.
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes.slice());
  return Array.from(new Uint8Array(hash), (byte) =>
    byte.toString(16).padStart(2, "0"),
  ).join("");
}

export function createFirmwareDependencies(): FirmwareDependencies {
  return { computeSha256 };
}
