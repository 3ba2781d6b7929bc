import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { Button } from "@/design-system";

type DiscardQuestion = {
  title: string;
  onClose: () => void;
  footer: ReactElement;
};

/** The `BottomSheet` props that ask whether to discard unsaved changes. */
export function createDiscardQuestion(
  t: TFunction,
  onKeepEditing: () => void,
  onDiscard: () => void,
): DiscardQuestion {
  return {
    title: t("common.discard.title"),
    onClose: onKeepEditing,
    footer: (
      <>
        <Button
          label={t("common.discard.keepEditing")}
          onPress={onKeepEditing}
        />
        <Button
          label={t("common.discard.confirm")}
          variant="dangerSubtle"
          onPress={onDiscard}
        />
      </>
    ),
  };
}
