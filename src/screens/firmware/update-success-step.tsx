import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  EmptyState,
  MetricTile,
  playHaptic,
  ScreenLayout,
  spacing,
} from "@/design-system";
import type { VersionChange } from "@/domain/firmware/firmware-update";
import { StackHeader } from "@/screens/common/stack-header";
import { useSavedModule } from "@/screens/hooks/use-saved-module";

export function UpdateSuccessStep({
  fromVersion,
}: VersionChange): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nickname, firmwareVersion } = useSavedModule();
  useEffect(() => playHaptic("success"), []);

  return (
    <ScreenLayout
      header={<StackHeader title={t("firmware.title")} subtitle={nickname} />}
      footer={<Button label={t("common.done")} onPress={navigation.goBack} />}
    >
      <EmptyState
        icon="check"
        tone="positive"
        title={t("firmware.success.title")}
        body={t("firmware.success.body", {
          name: nickname,
          version: firmwareVersion,
        })}
      >
        <View style={styles.versions}>
          <MetricTile
            label={t("firmware.success.before")}
            value={fromVersion}
            valueColor="textSubdued"
          />
          <MetricTile
            label={t("firmware.success.now")}
            value={firmwareVersion}
            valueColor="positive"
          />
        </View>
      </EmptyState>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  versions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.gap },
});
