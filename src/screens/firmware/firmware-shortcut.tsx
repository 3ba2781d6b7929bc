import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ShortcutCard } from "@/components/dashboard/shortcut-card";
import { useSavedModule } from "@/screens/hooks/use-saved-module";
import { useAvailableRelease } from "./use-available-release";

export function FirmwareShortcut(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hardwareId, firmwareVersion } = useSavedModule();
  const release = useAvailableRelease();
  return (
    <ShortcutCard
      icon="system-update-alt"
      title={t("firmware.title")}
      detail={
        release
          ? t("firmware.shortcut.available", { version: release.version })
          : t("firmware.shortcut.installed", { version: firmwareVersion })
      }
      needsAttention={release !== null}
      onPress={() => navigation.navigate("Firmware", { hardwareId })}
    />
  );
}
