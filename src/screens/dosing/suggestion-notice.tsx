import noop from "lodash/noop";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { useModuleServices } from "@/composition/services-context";
import { Notice, playHaptic } from "@/design-system";
import { suggestNextStep } from "@/domain/dosing/advice/suggestion";
import { PUMP_SENSORS, type Pump } from "@/domain/dosing/dose-event";
import { useFocusedStore } from "@/screens/hooks/use-focused-store";
import { useSensorFormat } from "@/screens/hooks/use-sensor-format";
import { useHistoryContext } from "./use-history-context";

/** `onUse` runs after the pump's stepper is set. */
export function SuggestionNotice({
  onUse,
}: {
  onUse: (pump: Pump) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { doseAdvisor, liveReadings } = useModuleServices();
  const formats = { ph: useSensorFormat("ph"), ec: useSensorFormat("ec") };
  const historyContext = useHistoryContext();
  const suggestion = useFocusedStore(liveReadings.store, () =>
    suggestNextStep({ ...doseAdvisor.getContext(), ...historyContext }),
  );
  if (!suggestion) return null;

  if (suggestion.kind === "awaitStableReading") {
    // It has the size of a suggestion, so that a change of stability does not move the Dose buttons.
    return (
      <Notice
        title={t("dosing.suggestion.settling")}
        body={t("dosing.suggestion.settlingBody")}
        action={{
          label: t("dosing.suggestion.use"),
          disabled: true,
          onPress: noop,
        }}
      />
    );
  }
  if (suggestion.kind === "addWater") {
    return (
      <Notice
        tone="warning"
        title={t("dosing.suggestion.addWater")}
        body={t("dosing.suggestion.addWaterBody")}
      />
    );
  }
  const pumpName = t(`dosing.pump.${suggestion.pump}`);
  if (suggestion.kind === "dilute") {
    return (
      <Notice
        tone="warning"
        title={t("dosing.suggestion.dilute", { pump: pumpName })}
        body={t("dosing.suggestion.diluteBody")}
      />
    );
  }

  const { pump, runSec } = suggestion;
  const values = { pump: pumpName, seconds: runSec };
  const { formatValue, appendUnit } = formats[PUMP_SENSORS[pump]];
  const body =
    suggestion.kind === "testDose"
      ? t("dosing.suggestion.testDoseBody")
      : t("dosing.suggestion.expected", {
          value: appendUnit(formatValue(suggestion.expectedValue)),
          count: suggestion.responseCount,
        });
  const applySuggestion = (): void => {
    doseAdvisor.settings.setRunSec(pump, runSec);
    playHaptic("selection");
    AccessibilityInfo.announceForAccessibility(
      t("dosing.suggestion.applied", values),
    );
    onUse(pump);
  };
  return (
    <Notice
      tone="warning"
      title={t(`dosing.suggestion.${suggestion.kind}`, values)}
      body={body}
      action={{ label: t("dosing.suggestion.use"), onPress: applySuggestion }}
    />
  );
}
