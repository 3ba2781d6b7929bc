import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet } from "@/design-system";
import { createDiscardQuestion } from "./discard-question";

type FormSheetProps = {
  title: string;
  hasUnsavedChanges: boolean;
  footer: ReactNode;
  children: ReactNode;
  onClose: () => void;
};

/** A sheet that asks before it discards unsaved changes. Mount it only while it is open. */
export function FormSheet({
  hasUnsavedChanges,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const keepEditing = (): void => setIsConfirmingDiscard(false);

  const formProps = {
    ...sheetProps,
    onClose: hasUnsavedChanges ? () => setIsConfirmingDiscard(true) : onClose,
  };
  const discardProps = createDiscardQuestion(t, keepEditing, onClose);

  return (
    <BottomSheet
      visible
      closeLabel={t("common.cancel")}
      {...(isConfirmingDiscard ? discardProps : formProps)}
    />
  );
}
