import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ShortcutCard } from "@/components/dashboard/shortcut-card";
import { formatCountdown } from "@/components/dosing/dose-text";
import { useModuleServices } from "@/composition/services-context";
import { findMixing } from "@/domain/dosing/advice/mixing";
import { useFormatters } from "@/i18n/locale-provider";
import { useFocusedStore } from "@/screens/hooks/use-focused-store";
import { useHistoryContext } from "./use-history-context";

export function DosingShortcut(): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const navigation = useNavigation();
  const { hardwareId, dosing } = useModuleServices();
  const phase = useFocusedStore(
    dosing.store,
    ({ activeDose }) => activeDose?.phase,
  );
  const context = useHistoryContext();

  const describeStatus = (): string => {
    if (phase) return t(`dosing.run.phase.${phase}`);
    const mixing = findMixing(context, "ph");
    if (mixing) {
      const time = formatCountdown(mixing.remainingMs);
      return t("dosing.shortcut.mixing", { time });
    }
    const lastDose = context.history.doses.at(-1);
    if (!lastDose) return t("dosing.noDoses");
    const age = formatAge(lastDose.startedAt, context.nowMs);
    return t("dosing.shortcut.lastDose", { age });
  };

  return (
    <ShortcutCard
      icon="water-drop"
      title={t("modules.tabs.Dosing")}
      detail={describeStatus()}
      needsAttention={phase === "unconfirmed"}
      onPress={() =>
        navigation.navigate("ModuleTabs", { hardwareId, screen: "Dosing" })
      }
    />
  );
}
