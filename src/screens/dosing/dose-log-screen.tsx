import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DoseTotalsCard } from "@/components/dosing/dose-totals-card";
import { ScreenLayout } from "@/design-system";
import { MS_PER_DAY } from "@/domain/common/time";
import {
  HISTORY_DURATION_MS,
  sumDoses,
} from "@/domain/dosing/advice/dose-history";
import { PUMPS } from "@/domain/dosing/dose-event";
import { StackHeader } from "@/screens/common/stack-header";
import { useSavedModule } from "@/screens/hooks/use-saved-module";
import { TimelineList } from "@/screens/journal/timeline-list";
import { useHistoryContext } from "./use-history-context";

export function DoseLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { nickname } = useSavedModule();
  return (
    <ScreenLayout
      scrollable={false}
      header={<StackHeader title={t("dosing.log.title")} subtitle={nickname} />}
    >
      <TimelineList filter="doses" header={<DoseTotals />} />
    </ScreenLayout>
  );
}

function DoseTotals(): ReactElement | null {
  const { history, nowMs } = useHistoryContext();
  if (history.doses.length === 0) return null;
  const totals = PUMPS.map((pump) => ({
    pump,
    day: sumDoses(history, pump, nowMs - MS_PER_DAY),
    week: sumDoses(history, pump, nowMs - HISTORY_DURATION_MS),
  }));
  return <DoseTotalsCard totals={totals} />;
}
