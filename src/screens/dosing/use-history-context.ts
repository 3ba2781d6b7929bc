import { useEffect } from "react";
import { useModuleServices } from "@/composition/services-context";
import { MS_PER_MINUTE, MS_PER_SECOND } from "@/domain/common/time";
import type { HistoryContext } from "@/domain/dosing/advice/advice-context";
import { findMixing } from "@/domain/dosing/advice/mixing";
import { useClockTick } from "@/screens/hooks/use-clock-tick";
import { useFocusedStore } from "@/screens/hooks/use-focused-store";

/** Renders the caller on a change, every second while anything mixes, and otherwise every minute. */
export function useHistoryContext(): HistoryContext {
  const { doseAdvisor } = useModuleServices();
  const history = useFocusedStore(doseAdvisor.history.store, (state) => state);
  const settings = useFocusedStore(
    doseAdvisor.settings.store,
    (state) => state,
  );
  const context = { nowMs: Date.now(), history, settings };
  useClockTick(findMixing(context, "ph") ? MS_PER_SECOND : MS_PER_MINUTE);
  // A disconnected module sends no reading that would reveal a jump of the clock.
  useEffect(() => doseAdvisor.history.synchronizeClock());
  return context;
}
