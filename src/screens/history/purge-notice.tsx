import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAppServices } from "@/composition/services-context";
import { ConfirmationSheet, Notice } from "@/design-system";
import { countPurgedReadings } from "@/domain/history/reading-retention";
import { useFormatters } from "@/i18n/locale-provider";
import { useSettings } from "@/screens/hooks/use-settings";
import { PurgeSummary } from "./purge-summary";

/** Asks before a purge that would delete over half of a module's readings. */
export function PurgeNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { readingHistory, savedModules } = useAppServices();
  const { retention } = readingHistory;
  const { heldPurges } = useStore(retention.store);
  const { modules } = useStore(savedModules.store);
  const retentionDays = useSettings((settings) => settings.retentionDays);
  const [isReviewing, setIsReviewing] = useState(false);
  const purges = heldPurges.filter(({ moduleId }) =>
    modules.some(({ hardwareId }) => hardwareId === moduleId),
  );
  if (purges.length === 0) return null;

  return (
    <>
      <Notice
        tone="warning"
        icon="history"
        title={t("history.purge.noticeTitle")}
        body={t("history.purge.noticeBody")}
        action={{
          label: t("history.purge.review"),
          onPress: () => setIsReviewing(true),
        }}
      />
      <ConfirmationSheet
        visible={isReviewing}
        title={t("history.purge.title", { count: countPurgedReadings(purges) })}
        closeLabel={t("common.close")}
        onClose={() => setIsReviewing(false)}
        primaryAction={{
          label: t("history.purge.confirm"),
          variant: "dangerSubtle",
          onPress: () => retention.confirmHeldPurges(),
        }}
        secondaryAction={{
          label: t("history.purge.keep"),
          variant: "primary",
          onPress: () => retention.dismissHeldPurges(),
        }}
      >
        <PurgeSummary
          purges={purges}
          explanation={t("history.purge.heldBody", {
            date: formatDate(Date.now(), "dayMonthYear"),
            retention: t("history.log.days", { count: retentionDays }),
          })}
        />
      </ConfirmationSheet>
    </>
  );
}
