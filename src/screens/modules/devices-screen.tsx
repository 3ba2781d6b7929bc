import { type ReactElement, useDeferredValue, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { SproutIllustration } from "@/components/modules/sprout-illustration";
import { ModuleScope, useAppServices } from "@/composition/services-context";
import {
  Button,
  EmptyState,
  IconButton,
  ScreenHeader,
  ScreenLayout,
} from "@/design-system";
import type { StackScreenProps } from "@/navigation/routes";
import { PurgeNotice } from "@/screens/history/purge-notice";
import { BluetoothNotice } from "./bluetooth-notice";
import { SavedModuleRow } from "./saved-module-row";

/** Enough to fill the tallest phone. The other rows render after the first commit. */
const INITIAL_ROW_COUNT = 5;

export function DevicesScreen({
  navigation,
}: StackScreenProps<"Devices">): ReactElement {
  const { t } = useTranslation();
  const { connections, savedModules } = useAppServices();
  const hardwareIds = useStore(
    savedModules.store,
    useShallow(({ modules }) => modules.map((module) => module.hardwareId)),
  );
  const rowCount = useDeferredValue(Infinity, INITIAL_ROW_COUNT);

  // This screen stays mounted at the bottom of the stack, so this runs once per launch.
  useEffect(() => {
    void connections.connectSavedModules();
  }, [connections]);

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t("modules.devices.title")}
          trailing={
            <IconButton
              icon="settings"
              accessibilityLabel={t("modules.devices.settings")}
              onPress={() => navigation.navigate("Settings")}
            />
          }
        />
      }
      footer={
        <Button
          icon="add"
          label={t("modules.devices.add")}
          onPress={() => navigation.navigate("AddModule")}
        />
      }
    >
      <BluetoothNotice />
      <PurgeNotice />
      {hardwareIds.slice(0, rowCount).map((hardwareId) => (
        <ModuleScope key={hardwareId} hardwareId={hardwareId}>
          <SavedModuleRow />
        </ModuleScope>
      ))}
      {hardwareIds.length === 0 && (
        <EmptyState
          illustration={<SproutIllustration />}
          title={t("modules.devices.emptyTitle")}
          body={t("modules.devices.emptyBody")}
        />
      )}
    </ScreenLayout>
  );
}
