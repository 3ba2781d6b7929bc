import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ShortcutCard } from "@/components/dashboard/shortcut-card";
import { useModuleServices } from "@/composition/services-context";
import { useConnectionState } from "@/screens/hooks/use-connection-state";
import { useFocusedStore } from "@/screens/hooks/use-focused-store";

export function RelaysShortcut(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hardwareId, relays } = useModuleServices();
  const isConnected = useConnectionState() === "connected";
  const counts = useFocusedStore(relays.store, ({ channels }) => ({
    relayCount: channels.length,
    onCount: channels.filter((channel) => channel.lastKnownOn).length,
  }));
  const summary =
    counts.relayCount > 0
      ? t("relays.summary", counts)
      : t("relays.summaryNone");
  return (
    <ShortcutCard
      icon="power"
      title={t("modules.tabs.Relays")}
      detail={isConnected ? summary : t("relays.summaryNotConnected")}
      onPress={() =>
        navigation.navigate("ModuleTabs", { hardwareId, screen: "Relays" })
      }
    />
  );
}
