import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ShortcutCard } from "@/components/dashboard/shortcut-card";
import { useModuleServices } from "@/composition/services-context";
import { isUnconfirmed } from "@/domain/firmware/firmware-update";
import { useFocusedStore } from "@/screens/hooks/use-focused-store";
import { useSavedModule } from "@/screens/hooks/use-saved-module";
import { useAvailableRelease } from "./use-available-release";

export function FirmwareShortcut(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hardwareId, firmwareVersion } = useSavedModule();
  const release = useAvailableRelease();
  const isVersionUnknown = useFocusedStore(
    useModuleServices().firmwareUpdater.store,
    ({ update }) => isUnconfirmed(update),
  );
  const getDetail = (): string => {
    if (isVersionUnknown) return t("firmware.shortcut.unconfirmed");
    return release
      ? t("firmware.shortcut.available", { version: release.version })
      : t("firmware.shortcut.installed", { version: firmwareVersion });
  };
  return (
    <ShortcutCard
      icon="system-update-alt"
      title={t("firmware.title")}
      detail={getDetail()}
      needsAttention={isVersionUnknown || release !== null}
      onPress={() => navigation.navigate("Firmware", { hardwareId })}
    />
  );
}
