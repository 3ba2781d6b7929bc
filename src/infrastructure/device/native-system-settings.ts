import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { openSettings } from "expo-linking";
import noop from "lodash/noop";
import { Platform } from "react-native";
import type { SystemSettings } from "@/domain/ports/device";

const REQUEST_ENABLE_ACTION = "android.bluetooth.adapter.action.REQUEST_ENABLE";

/** Intents reject on iOS. A failure leaves the caller's prompt on screen, so it is ignored. */
export const nativeSystemSettings: SystemSettings = {
  canEnableBluetooth: Platform.OS === "android",

  // react-native-ble-plx's `enable()` never settles on Android 12 and later.
  async enableBluetooth(): Promise<void> {
    await startActivityAsync(REQUEST_ENABLE_ACTION).catch(noop);
  },

  async openAppSettings(): Promise<void> {
    await openSettings().catch(noop);
  },

  async openLocationSettings(): Promise<void> {
    await startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS).catch(
      noop,
    );
  },
};
