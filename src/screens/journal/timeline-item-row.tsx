import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { createDoseRowView } from "@/components/journal/dose-row-view";
import {
  createCalibrationRowView,
  createEntryRowView,
  createFirmwareRowView,
} from "@/components/journal/record-row-views";
import { TimelineRow } from "@/components/journal/timeline-row";
import { useModuleServices } from "@/composition/services-context";
import {
  type DoseItem,
  getDoseProgress,
  type TimelineItem,
} from "@/domain/journal/timeline";
import { useFocusedStore } from "@/screens/hooks/use-focused-store";
import { useRowFormat } from "./use-row-format";

export const TimelineItemRow = memo(function TimelineItemRow({
  item,
}: {
  item: TimelineItem;
}): ReactElement {
  const navigation = useNavigation();
  const { hardwareId } = useModuleServices();
  const format = useRowFormat();
  const { id, occurredAt } = item;

  switch (item.source) {
    case "doses":
      return <DoseRow dose={item} />;
    case "calibrations":
      return (
        <TimelineRow
          view={createCalibrationRowView(item, format)}
          occurredAt={occurredAt}
          onPress={() =>
            navigation.navigate("CalibrationDetail", {
              hardwareId,
              calibrationId: id,
            })
          }
        />
      );
    case "firmware_updates":
      return (
        <TimelineRow
          view={createFirmwareRowView(item, format)}
          occurredAt={occurredAt}
        />
      );
    case "journal_entries":
      return (
        <TimelineRow
          view={createEntryRowView(item, format)}
          occurredAt={occurredAt}
          onPress={() =>
            navigation.navigate("JournalEntry", { hardwareId, entryId: id })
          }
        />
      );
  }
});

function DoseRow({ dose }: { dose: DoseItem }): ReactElement {
  const { dosing, doseRecorder } = useModuleServices();
  const format = useRowFormat();
  const progress = useFocusedStore(dosing.store, ({ activeDose }) =>
    getDoseProgress(dose.id, activeDose),
  );
  // The recorder has a dose's result before the database does. Without it, a dose that has
  // just ended would show as failed until the query runs again.
  const { result, failure, actualSec } =
    doseRecorder.findDose(dose.commandId) ?? dose;
  const latestDose = { ...dose, result, failure, actualSec };
  return (
    <TimelineRow
      view={createDoseRowView(latestDose, progress, format)}
      occurredAt={dose.occurredAt}
    />
  );
}
