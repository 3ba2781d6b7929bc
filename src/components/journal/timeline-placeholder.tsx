import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  EmptyState,
  type IconGlyph,
  LoadingState,
} from "@/design-system";
import type { TimelineFilter } from "@/domain/journal/timeline";

const EMPTY_ICONS: Record<TimelineFilter, IconGlyph> = {
  all: "menu-book",
  doses: "water-drop",
  probes: "science",
  notes: "edit-note",
};

type TimelinePlaceholderProps = {
  status: "pending" | "error" | "success";
  filter: TimelineFilter;
  emptyAction: ReactElement | undefined;
  onRetry: () => void;
};

/** Fills the timeline while it has no rows. */
export function TimelinePlaceholder({
  status,
  filter,
  emptyAction,
  onRetry,
}: TimelinePlaceholderProps): ReactElement {
  const { t } = useTranslation();
  switch (status) {
    case "pending":
      return <LoadingState label={t("journal.loading")} />;
    case "error":
      return (
        <EmptyState
          icon="error-outline"
          tone="error"
          title={t("journal.loadFailedTitle")}
          body={t("journal.loadFailedBody")}
        >
          <Button label={t("common.retry")} onPress={onRetry} />
        </EmptyState>
      );
    case "success":
      return (
        <EmptyState
          icon={EMPTY_ICONS[filter]}
          title={t(`journal.empty.${filter}.title`)}
          body={t(`journal.empty.${filter}.body`)}
        >
          {emptyAction}
        </EmptyState>
      );
  }
}
