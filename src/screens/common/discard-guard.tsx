import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { createDiscardQuestion } from "@/components/common/discard-question";
import { BottomSheet } from "@/design-system";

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

  const question = createDiscardQuestion(
    t,
    () => setBlockedAction(null),
    () => navigation.dispatch(blockedAction),
  );
  return <BottomSheet visible closeLabel={t("common.close")} {...question} />;
}
