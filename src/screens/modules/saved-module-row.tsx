import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ConnectionPill } from "@/components/modules/connection-pill";
import {
  type ModuleAction,
  ModuleRowActions,
} from "@/components/modules/module-row-actions";
import { useModuleServices } from "@/composition/services-context";
import {
  AppText,
  CardTitleRow,
  Divider,
  Surface,
  spacing,
} from "@/design-system";
import { MS_PER_MINUTE } from "@/domain/common/time";
import { SENSORS } from "@/domain/readings/sensor";
import { useFormatters } from "@/i18n/locale-provider";
import { LiveCompactReading } from "@/screens/dashboard/live-compact-reading";
import { useClockTick } from "@/screens/hooks/use-clock-tick";
import { useConnectionState } from "@/screens/hooks/use-connection-state";
import { useSavedModule } from "@/screens/hooks/use-saved-module";
import { RemoveModuleSheet } from "./remove-module-sheet";
import { RenameModuleSheet } from "./rename-module-sheet";

export function SavedModuleRow(): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const navigation = useNavigation();
  const { link } = useModuleServices();
  const { hardwareId, nickname, firmwareVersion, lastSeenAt } =
    useSavedModule();
  const state = useConnectionState();
  const [sheet, setSheet] = useState<ModuleAction | null>(null);
  const closeSheet = (): void => setSheet(null);
  useClockTick(state === "connected" ? null : MS_PER_MINUTE);

  const nowMs = Date.now();
  const openModule = (): void => {
    void link.connectModule();
    navigation.navigate("ModuleTabs", { hardwareId });
  };

  return (
    <>
      <ModuleRowActions nickname={nickname} onAction={setSheet}>
        {(isSwiped) => (
          <Surface disabled={isSwiped} onPress={openModule} style={styles.card}>
            <CardTitleRow>
              <AppText variant="cardTitle" style={styles.title}>
                {nickname}
              </AppText>
              <ConnectionPill state={state} placement="list" />
            </CardTitleRow>
            <AppText variant="detail" color="textSubdued">
              {t("modules.devices.summary", {
                age: formatAge(
                  state === "connected" ? nowMs : lastSeenAt,
                  nowMs,
                ),
                version: firmwareVersion,
              })}
            </AppText>
            <Divider />
            <View style={styles.readings}>
              {SENSORS.map((sensor) => (
                <LiveCompactReading key={sensor} sensor={sensor} />
              ))}
            </View>
          </Surface>
        )}
      </ModuleRowActions>
      {sheet === "rename" && <RenameModuleSheet onClose={closeSheet} />}
      {sheet === "remove" && <RemoveModuleSheet onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  title: { flexShrink: 1 },
  readings: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: spacing.sm,
    paddingTop: spacing.xs,
    paddingRight: spacing.lg,
  },
});
