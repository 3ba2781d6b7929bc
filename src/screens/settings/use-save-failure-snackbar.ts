import { useTranslation } from "react-i18next";
import { useSnackbar } from "@/design-system";

/** Returns the rejection handler for a choice that is saved on tap. */
export function useSaveFailureSnackbar(): () => void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return () => showSnackbar({ tone: "error", message: t("common.saveFailed") });
}
