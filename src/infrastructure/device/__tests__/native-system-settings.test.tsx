import { startActivityAsync } from "expo-intent-launcher";
import { Platform } from "react-native";
import { nativeSystemSettings } from "../native-system-settings";

// jest-expo has no mock of this package's native module.
jest.mock("expo-intent-launcher", () => ({
  ActivityAction: {
    LOCATION_SOURCE_SETTINGS: "android.settings.LOCATION_SOURCE_SETTINGS",
  },
  startActivityAsync: jest.fn(async () => ({})),
}));

const INTENTS = [
  ["enableBluetooth", "android.bluetooth.adapter.action.REQUEST_ENABLE"],
  ["openLocationSettings", "android.settings.LOCATION_SOURCE_SETTINGS"],
] as const;

it("can enable Bluetooth on Android only", () => {
  expect(nativeSystemSettings.canEnableBluetooth).toBe(
    Platform.OS === "android",
  );
});

it.each(INTENTS)("%s launches %s", async (method, action) => {
  await nativeSystemSettings[method]();
  expect(startActivityAsync).toHaveBeenLastCalledWith(action);
});

it.each(INTENTS)("%s resolves when %s fails", async (method) => {
  jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error("Rejected"));
  await expect(nativeSystemSettings[method]()).resolves.toBeUndefined();
});
