import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useModuleServices } from "@/composition/services-context";
import {
  Button,
  IconButton,
  ScreenLayout,
  SegmentedPicker,
  spacing,
} from "@/design-system";
import {
  FILTER_SOURCES,
  TIMELINE_FILTERS,
  type TimelineFilter,
} from "@/domain/journal/timeline";
import { ModuleHeader } from "@/screens/modules/module-header";
import { TimelineList } from "./timeline-list";

export function JournalScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hardwareId } = useModuleServices();
  const [filter, setFilter] = useState<TimelineFilter>("all");
  const showsEntries = FILTER_SOURCES[filter].includes("journal_entries");

  const addEntry = (): void => {
    // The new entry must be visible on return.
    if (!showsEntries) setFilter("all");
    navigation.navigate("JournalEntry", { hardwareId });
  };

  const actions = (
    <>
      <IconButton
        icon="ios-share"
        accessibilityLabel={t("dataExport.title")}
        onPress={() => navigation.navigate("Export", { hardwareId })}
      />
      <IconButton
        icon="add"
        variant="primary"
        accessibilityLabel={t("journal.addEntry")}
        onPress={addEntry}
      />
    </>
  );

  return (
    <ScreenLayout
      hasTabBar
      scrollable={false}
      header={<ModuleHeader trailing={actions} />}
    >
      <View style={styles.filters}>
        <SegmentedPicker
          accessibilityLabel={t("journal.filterLabel")}
          options={TIMELINE_FILTERS.map((value) => ({
            value,
            label: t(`journal.filter.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <TimelineList
        filter={filter}
        emptyAction={
          showsEntries ? (
            <Button label={t("journal.addFirstEntry")} onPress={addEntry} />
          ) : undefined
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
});
