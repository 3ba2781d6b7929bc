import { useTranslation } from "react-i18next";
import { describeDoseFailure } from "@/components/dosing/dose-text";
import { playHaptic, useSnackbar } from "@/design-system";
import type { DoseOutcome } from "@/domain/dosing/dosing-service";

/** Returns a function that tells the grower the outcome of a dose or a stop. */
export function useDoseFeedback(): (outcome: DoseOutcome) => void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return (outcome) => {
    const message = describeDoseFailure(outcome, t);
    if (message) showSnackbar({ tone: "error", message });
    if (outcome.status === "acknowledged") playHaptic("success");
  };
}
