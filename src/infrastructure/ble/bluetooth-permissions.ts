import { type Permission, PermissionsAndroid, Platform } from "react-native";
import type {
  BluetoothPermissions,
  PermissionStatus,
} from "@/domain/ports/device";
import {
  type BluetoothStateSource,
  waitForKnownState,
} from "./bluetooth-state";

const ANDROID_12_API_LEVEL = 31;

export function createAndroidPermissions(
  apiLevel: number,
): BluetoothPermissions {
  const permissions: Permission[] =
    apiLevel >= ANDROID_12_API_LEVEL
      ? [
          "android.permission.BLUETOOTH_SCAN",
          "android.permission.BLUETOOTH_CONNECT",
        ]
      : ["android.permission.ACCESS_FINE_LOCATION"];
  // Android reveals a permanent denial only in the result of a request.
  let isBlocked = false;

  async function getStatus(): Promise<PermissionStatus> {
    const grants = await Promise.all(
      permissions.map((permission) => PermissionsAndroid.check(permission)),
    );
    if (grants.includes(false)) return isBlocked ? "blocked" : "denied";
    isBlocked = false;
    return "granted";
  }

  async function requestAccess(): Promise<PermissionStatus> {
    const results = await PermissionsAndroid.requestMultiple(permissions);
    isBlocked = Object.values(results).includes("never_ask_again");
    return getStatus();
  }

  return { getStatus, requestAccess };
}

/**
 * iOS prompts once, when the manager is created, and reports a refusal as a
 * state. A radio that is off or absent is no refusal: `BleCentral` reports it.
 */
export function createIosPermissions(
  stateSource: BluetoothStateSource,
): BluetoothPermissions {
  async function getStatus(): Promise<PermissionStatus> {
    const state = await waitForKnownState(stateSource);
    return state === "unauthorized" ? "blocked" : "granted";
  }

  return { getStatus, requestAccess: getStatus };
}

export function createBluetoothPermissions(
  stateSource: BluetoothStateSource,
): BluetoothPermissions {
  return Platform.OS === "android"
    ? createAndroidPermissions(Platform.Version)
    : createIosPermissions(stateSource);
}
