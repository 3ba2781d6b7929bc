import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import {
  useAppServices,
  useModuleServices,
} from "@/composition/services-context";
import { ConfirmationSheet, Notice } from "@/design-system";
import { useSavedModule } from "@/screens/hooks/use-saved-module";

/** Mount it only while it is open. */
export function RemoveModuleSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { moduleDirectory } = useAppServices();
  const { dosing } = useModuleServices();
  const { hardwareId, nickname } = useSavedModule();
  const isPumpRunning = useStore(dosing.store, () => dosing.canStop);
  const [isRemoving, setIsRemoving] = useState(false);
  const [error, setError] = useState<string | null>(null);

  const removeModule = async (): Promise<void> => {
    setIsRemoving(true);
    const outcome = await moduleDirectory.removeModule(hardwareId);
    if (outcome !== "removed") {
      setError(t(`modules.removal.${outcome}`));
      setIsRemoving(false);
    } else if (navigation.canGoBack()) {
      navigation.dispatch(StackActions.popToTop());
    }
  };

  return (
    <ConfirmationSheet
      visible
      title={t("modules.removal.title", { nickname })}
      body={t("modules.removal.body")}
      closeLabel={t("common.cancel")}
      onClose={onClose}
      primaryAction={{
        label: t("modules.removal.export"),
        icon: "ios-share",
        variant: "secondary",
        disabled: isRemoving,
        onPress: () => {
          onClose();
          navigation.navigate("Export", { hardwareId });
        },
      }}
      secondaryAction={{
        label: t("modules.removal.confirm"),
        variant: "dangerSubtle",
        isLoading: isRemoving,
        onPress: removeModule,
      }}
    >
      {error && <Notice tone="error" icon="error-outline" title={error} />}
      {!error && isPumpRunning && (
        <Notice
          tone="warning"
          icon="warning-amber"
          title={t("modules.removal.pumpRunning")}
        />
      )}
    </ConfirmationSheet>
  );
}
