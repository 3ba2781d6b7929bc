import { useInfiniteQuery } from "@tanstack/react-query";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";
import { CardSegment } from "@/components/journal/card-segment";
import {
  formatDayTitle,
  groupItemsByDay,
} from "@/components/journal/day-sections";
import { TimelinePlaceholder } from "@/components/journal/timeline-placeholder";
import {
  useAppServices,
  useModuleServices,
} from "@/composition/services-context";
import {
  listContentStyle,
  Notice,
  SectionLabel,
  spacing,
} from "@/design-system";
import { MS_PER_MINUTE } from "@/domain/common/time";
import {
  FILTER_SOURCES,
  type TimelineCursor,
  type TimelineFilter,
} from "@/domain/journal/timeline";
import { useFormatters } from "@/i18n/locale-provider";
import { useClockTick } from "@/screens/hooks/use-clock-tick";
import { useStoredQueryOptions } from "@/screens/hooks/use-stored-query-options";
import { TimelineItemRow } from "./timeline-item-row";

/** Enough to fill the tallest phone, day headers included. */
const INITIAL_CELL_COUNT = 20;

type TimelineListProps = {
  filter: TimelineFilter;
  header?: ReactElement;
  /** Shown under the text of the empty state. */
  emptyAction?: ReactElement;
};

/** The enclosing module's timeline, newest first. It scrolls by itself. */
export function TimelineList({
  filter,
  header,
  emptyAction,
}: TimelineListProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { journal } = useAppServices();
  const { hardwareId } = useModuleServices();
  const query = useInfiniteQuery({
    ...useStoredQueryOptions(["timeline", filter], FILTER_SOURCES[filter]),
    queryFn: ({ pageParam }) =>
      journal.loadPage({ moduleId: hardwareId, filter, cursor: pageParam }),
    initialPageParam: null as TimelineCursor | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const pages = query.data?.pages;
  const sections = useMemo(
    () => groupItemsByDay(pages?.flatMap((page) => page.items) ?? []),
    [pages],
  );
  // "Today" becomes "Yesterday" at midnight.
  useClockTick(MS_PER_MINUTE);

  const loadNextPage = async (): Promise<void> => {
    // A refetch in progress completes first, since cancelling it would keep outdated rows.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  };

  // With rows on screen, the error follows them instead of replacing them.
  const errorNotice = query.isError && sections.length > 0 && (
    <Notice
      tone="error"
      icon="error-outline"
      title={t("journal.loadFailedTitle")}
      body={t("journal.loadFailedBody")}
      action={{
        label: t("common.retry"),
        onPress: query.isFetchNextPageError ? loadNextPage : query.refetch,
      }}
    />
  );

  return (
    <SectionList
      key={filter}
      testID="timeline"
      sections={sections}
      keyExtractor={(item) => item.id}
      initialNumToRender={INITIAL_CELL_COUNT}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[listContentStyle, styles.content]}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <TimelinePlaceholder
          status={query.status}
          filter={filter}
          emptyAction={emptyAction}
          onRetry={() => void query.refetch()}
        />
      }
      ListFooterComponent={errorNotice || null}
      onEndReached={query.hasNextPage && !query.isError ? loadNextPage : null}
      renderSectionHeader={({ section }) => (
        <View style={styles.dayTitle}>
          <SectionLabel>
            {formatDayTitle(section.dayStartMs, Date.now(), t, formatters)}
          </SectionLabel>
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
        >
          <TimelineItemRow item={item} />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { marginBottom: spacing.gap },
  dayTitle: { paddingBottom: 10 },
});
