import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { RetentionPicker } from "@/components/history/retention-picker";
import { useAppServices } from "@/composition/services-context";
import { ConfirmationSheet } from "@/design-system";
import {
  countPurgedReadings,
  type Purge,
} from "@/domain/history/reading-retention";
import { useFormatters } from "@/i18n/locale-provider";
import { useSettings } from "@/screens/hooks/use-settings";
import { useSaveFailureSnackbar } from "@/screens/settings/use-save-failure-snackbar";
import { PurgeSummary } from "./purge-summary";

/** Both steps return a `ConfirmationSheet`, so they share one modal. Mount it only while it is open. */
export function RetentionSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoment } = useFormatters();
  const showFailure = useSaveFailureSnackbar();
  const { retention } = useAppServices().readingHistory;
  const savedDayCount = useSettings((settings) => settings.retentionDays);
  const [dayCount, setDayCount] = useState(savedDayCount);
  const [plan, setPlan] = useState<{ dayCount: number; purges: Purge[] }>();
  const sheetProps = { visible: true, closeLabel: t("common.cancel"), onClose };

  const saveOrAsk = async (): Promise<void> => {
    const purges =
      dayCount < savedDayCount ? await retention.planPurges(dayCount) : [];
    if (purges.length > 0) return setPlan({ dayCount, purges });
    await retention.changeRetention(dayCount, []);
    onClose();
  };

  if (!plan?.purges[0]) {
    return (
      <ConfirmationSheet
        {...sheetProps}
        title={t("history.retention.title")}
        primaryAction={{
          label: t("common.save"),
          onPress: () => saveOrAsk().catch(showFailure),
        }}
      >
        <RetentionPicker dayCount={dayCount} onChange={setDayCount} />
      </ConfirmationSheet>
    );
  }
  return (
    <ConfirmationSheet
      {...sheetProps}
      title={t("history.purge.title", {
        count: countPurgedReadings(plan.purges),
      })}
      // The safe answer takes the position of Save, so that a double tap deletes nothing.
      primaryAction={{
        label: t("history.purge.confirm"),
        variant: "dangerSubtle",
        onPress: () =>
          retention
            .changeRetention(plan.dayCount, plan.purges)
            .then(onClose, showFailure),
      }}
      secondaryAction={{
        label: t("history.purge.keep"),
        variant: "primary",
        onPress: onClose,
      }}
    >
      <PurgeSummary
        purges={plan.purges}
        explanation={t("history.purge.shortenBody", {
          time: formatMoment(plan.purges[0].cutoffMs, Date.now()),
        })}
      />
    </ConfirmationSheet>
  );
}
