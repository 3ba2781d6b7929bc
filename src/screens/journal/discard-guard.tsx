import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { ConfirmationSheet } from "@/design-system";

/** Asks before its screen is removed while `hasChanges`. */
export function DiscardGuard({
  hasChanges,
}: {
  hasChanges: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
  if (!blockedAction || !hasChanges) return null;

  const closeSheet = (): void => setBlockedAction(null);
  return (
    <ConfirmationSheet
      visible
      title={t("common.discard.title")}
      closeLabel={t("common.close")}
      onClose={closeSheet}
      primaryAction={{
        label: t("common.discard.keepEditing"),
        onPress: closeSheet,
      }}
      secondaryAction={{
        label: t("common.discard.confirm"),
        variant: "dangerSubtle",
        onPress: () => navigation.dispatch(blockedAction),
      }}
    />
  );
}
