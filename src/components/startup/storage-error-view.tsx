import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FatalErrorView } from "./fatal-error-view";

export function StorageErrorView({
  isSchemaNewer,
  onRetry,
}: {
  isSchemaNewer: boolean;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <FatalErrorView
      icon="storage"
      title={t("startup.storageError.title")}
      body={t(
        isSchemaNewer
          ? "startup.storageError.newerSchemaBody"
          : "startup.storageError.body",
      )}
      onRetry={onRetry}
    />
  );
}
