import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppServices } from "@/composition/services-context";
import { Notice } from "@/design-system";
import { useBluetoothRemedy } from "@/screens/hooks/use-bluetooth-remedy";

/** Shows the phone's Bluetooth problem with its remedy, and nothing when there is none. */
export function BluetoothNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { bluetooth } = useAppServices();
  const remedy = useBluetoothRemedy();
  if (!remedy) return null;
  const promptAgain = {
    label: t("connection.allowBluetooth"),
    onPress: () => void bluetooth.requestPermission(),
  };
  return (
    <Notice
      tone={remedy.problem === "unsupported" ? "error" : "warning"}
      icon="bluetooth-disabled"
      title={remedy.title}
      body={remedy.body}
      action={
        remedy.problem === "permissionDenied" ? promptAgain : remedy.action
      }
    />
  );
}
