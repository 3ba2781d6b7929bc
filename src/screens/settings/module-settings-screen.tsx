import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatBandWithUnit } from "@/components/settings/band-text";
import {
  Button,
  ListRow,
  RowGroup,
  ScreenLayout,
  spacing,
} from "@/design-system";
import { StackHeader } from "@/screens/common/stack-header";
import { DosingSettingsGroup } from "@/screens/dosing/dosing-settings-group";
import {
  useSavedModule,
  useTargetBands,
} from "@/screens/hooks/use-saved-module";
import { useSensorFormat } from "@/screens/hooks/use-sensor-format";
import { RemoveModuleSheet } from "@/screens/modules/remove-module-sheet";
import { RenameModuleSheet } from "@/screens/modules/rename-module-sheet";
import { CropRow } from "./crop-row";

/** A longer title wraps on a small phone, so its nickname becomes the subtitle. */
const MAX_TITLE_LENGTH = 16;

export function ModuleSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hardwareId, nickname, firmwareVersion } = useSavedModule();
  const bands = useTargetBands();
  const phFormat = useSensorFormat("ph");
  const ecFormat = useSensorFormat("ec");
  const [openSheet, setOpenSheet] = useState<"rename" | "remove" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const title = t("settings.module.title", { nickname });
  const titles =
    title.length > MAX_TITLE_LENGTH
      ? { title: t("settings.module.shortTitle"), subtitle: nickname }
      : { title };

  return (
    <ScreenLayout header={<StackHeader {...titles} />}>
      <RowGroup label={t("settings.module.reservoir")}>
        <ListRow
          title={t("modules.nickname.label")}
          value={nickname}
          onPress={() => setOpenSheet("rename")}
        />
        <CropRow />
        <ListRow
          title={t("settings.targets.title")}
          value={t("settings.module.targetSummary", {
            phBand: phFormat.formatBand(bands.ph),
            ecBand: formatBandWithUnit(bands.ec, ecFormat),
          })}
          onPress={() => navigation.navigate("ModuleTargets", { hardwareId })}
        />
      </RowGroup>
      <DosingSettingsGroup />
      <RowGroup label={t("settings.module.module")}>
        <ListRow
          title={t("settings.module.firmware")}
          value={firmwareVersion}
          onPress={() => navigation.navigate("Firmware", { hardwareId })}
        />
        <ListRow
          title={t("dataExport.title")}
          onPress={() => navigation.navigate("Export", { hardwareId })}
        />
      </RowGroup>
      <View style={styles.removal}>
        <Button
          label={t("modules.removal.confirm")}
          variant="dangerSubtle"
          onPress={() => setOpenSheet("remove")}
        />
      </View>
      {openSheet === "rename" && <RenameModuleSheet onClose={closeSheet} />}
      {openSheet === "remove" && <RemoveModuleSheet onClose={closeSheet} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  removal: { marginTop: "auto", paddingTop: spacing.gap },
});
