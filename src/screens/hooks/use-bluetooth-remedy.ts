import { useTranslation } from "react-i18next";
import { useAppServices } from "@/composition/services-context";
import type { ButtonAction } from "@/design-system";
import type { BluetoothProblem } from "@/domain/link/connection-status";
import { useFocusedStore } from "./use-focused-store";

export type BluetoothRemedy = {
  problem: BluetoothProblem;
  title: string;
  body: string;
  action: ButtonAction | undefined;
};

/** What keeps the phone from using Bluetooth, and how to fix it. Null when nothing does. */
export function useBluetoothRemedy(): BluetoothRemedy | null {
  const { t } = useTranslation();
  const { bluetooth, dependencies } = useAppServices();
  const { systemSettings } = dependencies;
  const problem = useFocusedStore(bluetooth.store, (state) => state.problem);
  if (!problem) return null;

  const remedy: BluetoothRemedy = {
    problem,
    title: t(`connection.failure.${problem}.title`),
    body: t(`connection.failure.${problem}.body`),
    action: undefined,
  };
  if (problem === "unsupported") return remedy;
  if (problem !== "bluetoothOff") {
    const onPress = (): void => void systemSettings.openAppSettings();
    return {
      ...remedy,
      action: { label: t("connection.openSettings"), onPress },
    };
  }
  if (!systemSettings.canEnableBluetooth) {
    return { ...remedy, body: t("connection.bluetoothOffInstructions") };
  }
  const onPress = (): void => void systemSettings.enableBluetooth();
  return { ...remedy, action: { label: t("connection.turnOn"), onPress } };
}
