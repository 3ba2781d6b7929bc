import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  useAppServices,
  useModuleServices,
} from "@/composition/services-context";
import { Button, Notice } from "@/design-system";
import { useFocusedStore } from "@/screens/hooks/use-focused-store";
import { BluetoothNotice } from "./bluetooth-notice";

/** While the module is disconnected, shows the cause and the way back. Otherwise shows nothing. */
export function ReconnectPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { bluetooth } = useAppServices();
  const { link } = useModuleServices();
  const problem = useFocusedStore(bluetooth.store, (state) => state.problem);
  const { state, failure } = useFocusedStore(link.store, (status) => status);
  if (problem) return <BluetoothNotice />;
  if (state !== "disconnected") return null;

  return (
    <>
      {failure && (
        <Notice
          icon="bluetooth-disabled"
          title={t(`connection.failure.${failure}.title`)}
          body={t(`connection.failure.${failure}.body`)}
        />
      )}
      <Button
        icon="refresh"
        label={t("connection.reconnect")}
        onPress={() => void link.connectModule()}
      />
    </>
  );
}
