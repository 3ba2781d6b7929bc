import { BatteryState, getPowerStateAsync } from "expo-battery";
import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import { getNetworkStateAsync, NetworkStateType } from "expo-network";
import type {
  BatteryStatus,
  FirmwareDependencies,
} from "@/domain/ports/firmware";
import { HttpReleaseSource } from "./http-release-source";
import { nativeFirmwareFiles } from "./native-firmware-files";

async function computeSha256(bytes: Uint8Array): Promise<string> {
  // The native module takes a typed array; `slice` gives it a buffer of its own.
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes.slice());
  return Array.from(new Uint8Array(hash), (byte) =>
    byte.toString(16).padStart(2, "0"),
  ).join("");
}

async function getBatteryStatus(): Promise<BatteryStatus> {
  const { batteryLevel, batteryState } = await getPowerStateAsync();
  return {
    // `batteryLevel` is a 32-bit float from 0 to 1, or -1 when unknown.
    levelPercent: batteryLevel < 0 ? null : Math.round(batteryLevel * 100),
    isCharging:
      batteryState === BatteryState.CHARGING ||
      batteryState === BatteryState.FULL,
  };
}

async function isOffline(): Promise<boolean> {
  // `isConnected` is also false for a network of unknown type, which may work.
  return (await getNetworkStateAsync()).type === NetworkStateType.NONE;
}

export function createFirmwareDependencies(): FirmwareDependencies {
  return {
    releaseSource: new HttpReleaseSource(
      process.env.EXPO_PUBLIC_FIRMWARE_RELEASE_URL,
    ),
    firmwareFiles: nativeFirmwareFiles,
    battery: { getStatus: getBatteryStatus },
    network: { isOffline },
    computeSha256,
  };
}
