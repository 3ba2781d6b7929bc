import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useModuleServices } from "@/composition/services-context";
import { ListRow, RowGroup } from "@/design-system";
import { PUMPS } from "@/domain/dosing/dose-event";
import { PumpFlowSheet } from "./pump-flow-sheet";
import { ResetLearningSheet } from "./reset-learning-sheet";
import { DailyLimitsSheet, MixingTimeSheet } from "./safeguard-sheets";

type SheetName = "mixingTime" | "dailyLimits" | "pumpFlow" | "resetLearning";

export function DosingSettingsGroup(): ReactElement {
  const { t } = useTranslation();
  const { mixingMinutes, dailyLimitSec, flowRateMlPerSec } = useStore(
    useModuleServices().doseAdvisor.settings.store,
  );
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheet(null);
  const limits = PUMPS.map((pump) => dailyLimitSec[pump]).join(" · ");
  const measuredCount = PUMPS.filter(
    (pump) => flowRateMlPerSec[pump] !== null,
  ).length;

  return (
    <>
      <RowGroup label={t("dosing.settings.title")}>
        <ListRow
          title={t("dosing.settings.mixingTime")}
          value={t("dosing.settings.minutes", { minutes: mixingMinutes })}
          onPress={() => setSheet("mixingTime")}
        />
        <ListRow
          title={t("dosing.settings.dailyLimits")}
          value={t("dosing.seconds", { seconds: limits })}
          onPress={() => setSheet("dailyLimits")}
        />
        <ListRow
          title={t("dosing.settings.pumpFlow")}
          value={
            measuredCount > 0
              ? t("dosing.settings.measuredCount", { count: measuredCount })
              : t("dosing.settings.notMeasured")
          }
          onPress={() => setSheet("pumpFlow")}
        />
        <ListRow
          title={t("dosing.reset.title")}
          onPress={() => setSheet("resetLearning")}
        />
      </RowGroup>
      {sheet === "mixingTime" && <MixingTimeSheet onClose={closeSheet} />}
      {sheet === "dailyLimits" && <DailyLimitsSheet onClose={closeSheet} />}
      {sheet === "pumpFlow" && <PumpFlowSheet onClose={closeSheet} />}
      {sheet === "resetLearning" && (
        <ResetLearningSheet visible onClose={closeSheet} />
      )}
    </>
  );
}
