import { useTranslation } from "react-i18next";
import {
  createPumpRunView,
  type PumpRunView,
} from "@/components/dosing/pump-run-view";
import { useModuleServices } from "@/composition/services-context";
import type { ButtonAction } from "@/design-system";
import type { Pump } from "@/domain/dosing/dose-event";
import { useClockTick } from "@/screens/hooks/use-clock-tick";
import { useFocusedStore } from "@/screens/hooks/use-focused-store";
import { useSavedModule } from "@/screens/hooks/use-saved-module";
import { useDoseFeedback } from "./use-dose-feedback";

const COUNTDOWN_TICK_MS = 250;

/** The module's active dose. Renders the caller while its countdown runs. */
export function usePumpRun(): PumpRunView | null {
  const { dosing } = useModuleServices();
  const { activeDose, isStopping } = useFocusedStore(
    dosing.store,
    (state) => state,
  );
  useClockTick(activeDose?.phase === "running" ? COUNTDOWN_TICK_MS : null);
  return (
    activeDose && createPumpRunView(activeDose, isStopping, performance.now())
  );
}

/** Returns a function that describes the Stop button for `pump`. */
export function useStopAction(): (pump: Pump) => ButtonAction {
  const { t } = useTranslation();
  const { dosing } = useModuleServices();
  const { nickname } = useSavedModule();
  const reportOutcome = useDoseFeedback();
  const isStopping = useFocusedStore(dosing.store, (state) => state.isStopping);
  return (pump) => ({
    label: t("dosing.stop"),
    accessibilityLabel: t("dosing.stopPump", {
      pump: t(`dosing.pump.${pump}`),
      module: nickname,
    }),
    icon: "stop",
    variant: "danger",
    isLoading: isStopping,
    onPress: () => void dosing.stopDose().then(reportOutcome),
  });
}
