import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppServices } from "@/composition/services-context";
import { Notice, spacing } from "@/design-system";
import { StopBars } from "@/screens/dosing/stop-bars";
import { useFocusedStore } from "@/screens/hooks/use-focused-store";

/** What every screen and sheet shows above its footer. */
export function AppAlerts(): ReactElement {
  const { t } = useTranslation();
  const { storageStatus } = useAppServices();
  const hasWriteFailed = useFocusedStore(
    storageStatus,
    (status) => status.hasWriteFailed,
  );
  return (
    <>
      {hasWriteFailed && (
        <View style={styles.notice}>
          <Notice
            tone="error"
            icon="storage"
            title={t("startup.writeFailed.title")}
            body={t("startup.writeFailed.body")}
            action={{
              label: t("common.dismiss"),
              variant: "surface",
              onPress: () => storageStatus.setState({ hasWriteFailed: false }),
            }}
          />
        </View>
      )}
      <StopBars />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
