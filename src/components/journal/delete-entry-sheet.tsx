import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmationSheet } from "@/design-system";

type DeleteEntrySheetProps = { onConfirm: () => void; onClose: () => void };

/** Mount it only while it is open. */
export function DeleteEntrySheet({
  onConfirm,
  onClose,
}: DeleteEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      visible
      title={t("journal.form.deleteTitle")}
      body={t("journal.form.deleteBody")}
      closeLabel={t("common.close")}
      onClose={onClose}
      primaryAction={{
        label: t("journal.form.deleteConfirm"),
        variant: "danger",
        onPress: onConfirm,
      }}
      secondaryAction={{ label: t("common.cancel"), onPress: onClose }}
    />
  );
}
