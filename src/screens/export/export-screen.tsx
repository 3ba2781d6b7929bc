import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppServices } from "@/composition/services-context";
import {
  Button,
  EmptyState,
  LoadingState,
  ScreenLayout,
} from "@/design-system";
import { FILTER_SOURCES } from "@/domain/journal/timeline";
import { StackHeader } from "@/screens/common/stack-header";
import { useSavedModule } from "@/screens/hooks/use-saved-module";
import { useStoredQueryOptions } from "@/screens/hooks/use-stored-query-options";
import { ExportForm } from "./export-form";

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { exporter } = useAppServices();
  const { hardwareId, nickname } = useSavedModule();
  const query = useQuery({
    ...useStoredQueryOptions(
      ["exportRowCounts"],
      ["readings", ...FILTER_SOURCES.all],
    ),
    queryFn: () => exporter.countRows(hardwareId),
  });
  const rowCounts = query.data;
  const header = (
    <StackHeader title={t("dataExport.title")} subtitle={nickname} />
  );

  if (rowCounts && rowCounts.readings + rowCounts.journal > 0) {
    return <ExportForm rowCounts={rowCounts} header={header} />;
  }
  return (
    <ScreenLayout header={header}>
      {query.isPending && <LoadingState label={t("dataExport.loading")} />}
      {query.isSuccess && (
        <EmptyState
          icon="ios-share"
          title={t("dataExport.emptyTitle")}
          body={t("dataExport.emptyBody")}
        />
      )}
      {query.isError && (
        <EmptyState
          icon="error-outline"
          tone="error"
          title={t("dataExport.loadFailedTitle")}
          body={t("dataExport.loadFailedBody")}
        >
          <Button label={t("common.retry")} onPress={query.refetch} />
        </EmptyState>
      )}
    </ScreenLayout>
  );
}
