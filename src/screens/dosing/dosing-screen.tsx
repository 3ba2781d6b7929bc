import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useModuleServices } from "@/composition/services-context";
import { listContentStyle, Notice, ScreenLayout } from "@/design-system";
import type { PlannedDose, Safeguard } from "@/domain/dosing/advice/safeguards";
import { PUMPS } from "@/domain/dosing/dose-event";
import { useFocusedStore } from "@/screens/hooks/use-focused-store";
import { ReconnectPrompt } from "@/screens/modules/reconnect-prompt";
import { DoseConfirmationSheet } from "./dose-confirmation-sheet";
import { DosingHeader } from "./dosing-header";
import { DosingReadings } from "./dosing-readings";
import { ActivePumpCard, IdlePumpCard } from "./pump-cards";
import { VisibleStopContext } from "./stop-bars";
import { SuggestionNotice } from "./suggestion-notice";
import { useCardVisibility } from "./use-card-visibility";
import { useDoseFeedback } from "./use-dose-feedback";

export function DosingScreen(): ReactElement {
  const { t } = useTranslation();
  const { hardwareId, availability, dosing, doseAdvisor } = useModuleServices();
  const blockReason = useFocusedStore(
    availability.store,
    (state) => state.blockReason,
  );
  const activePump = useFocusedStore(
    dosing.store,
    ({ activeDose }) => activeDose?.dose.pump ?? null,
  );
  const cards = useCardVisibility(activePump);
  const reportOutcome = useDoseFeedback();
  const [doseToConfirm, setDoseToConfirm] = useState<PlannedDose | null>(null);

  const requestDose = (
    dose: PlannedDose,
    confirmedKinds?: Safeguard["kind"][],
  ): void => {
    if (doseAdvisor.needsConfirmation(dose, confirmedKinds)) {
      // The copy renders an open sheet again, with the safeguard that it did not show yet.
      setDoseToConfirm({ ...dose });
      return;
    }
    setDoseToConfirm(null);
    void doseAdvisor.startDose(dose).then(reportOutcome);
  };

  return (
    <>
      <VisibleStopContext value={cards.isStopInView ? hardwareId : null}>
        <ScreenLayout hasTabBar scrollable={false} header={<DosingHeader />}>
          <ScrollView
            {...cards.scrollProps}
            contentContainerStyle={listContentStyle}
          >
            <ReconnectPrompt />
            <DosingReadings />
            {(blockReason === "calibrating" || blockReason === "updating") && (
              <Notice
                icon="pause-circle-outline"
                title={t(`connection.blocked.${blockReason}`)}
                body={t("dosing.paused")}
              />
            )}
            {blockReason === null && (
              <SuggestionNotice onUse={cards.revealCard} />
            )}
            {PUMPS.map((pump) => (
              <View
                // A new key guarantees an `onLayout`, which decides whether Stop is in view.
                key={`${pump}:${pump === activePump}`}
                onLayout={(event) => cards.onCardLayout(pump, event)}
              >
                {pump === activePump ? (
                  <ActivePumpCard />
                ) : (
                  <IdlePumpCard
                    pump={pump}
                    blockReason={blockReason}
                    onDose={requestDose}
                  />
                )}
              </View>
            ))}
          </ScrollView>
        </ScreenLayout>
      </VisibleStopContext>
      {doseToConfirm && (
        <DoseConfirmationSheet
          dose={doseToConfirm}
          onConfirm={(kinds) => requestDose(doseToConfirm, kinds)}
          onClose={() => setDoseToConfirm(null)}
        />
      )}
    </>
  );
}
