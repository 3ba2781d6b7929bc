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
import type { StackScreenProps } from "@/navigation/routes";
import { StackHeader } from "@/screens/common/stack-header";
import { useSavedModule } from "@/screens/hooks/use-saved-module";
import { EntryForm } from "./entry-form";

export function JournalEntryScreen({
  route,
}: StackScreenProps<"JournalEntry">): ReactElement {
  const { t } = useTranslation();
  const { nickname } = useSavedModule();
  const { entryId } = route.params;
  const header = (
    <StackHeader
      leadingKind="close"
      title={t(entryId ? "journal.form.editTitle" : "journal.form.addTitle")}
      subtitle={nickname}
    />
  );
  return entryId ? (
    <StoredEntryForm key={entryId} entryId={entryId} header={header} />
  ) : (
    <EntryForm entry={null} header={header} />
  );
}

function StoredEntryForm({
  entryId,
  header,
}: {
  entryId: string;
  header: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const { journal } = useAppServices();
  // Read once per visit: a later result must not replace the form and its typed text.
  const {
    data: entry,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ["journalEntry", entryId],
    queryFn: () => journal.findEntry(entryId),
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
  });

  if (entry) return <EntryForm entry={entry} header={header} />;
  return (
    <ScreenLayout header={header}>
      {isPending ? (
        <LoadingState label={t("journal.loading")} />
      ) : (
        <EmptyState
          icon="error-outline"
          tone="error"
          title={t("journal.form.openFailedTitle")}
          body={t("journal.form.openFailedBody")}
        >
          <Button label={t("common.retry")} onPress={() => void refetch()} />
        </EmptyState>
      )}
    </ScreenLayout>
  );
}
