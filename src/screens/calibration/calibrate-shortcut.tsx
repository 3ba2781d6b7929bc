import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  describeMostUrgentProbe,
  needsCalibration,
} from "@/components/calibration/probe-summary-text";
import { ShortcutCard } from "@/components/dashboard/shortcut-card";
import { useModuleServices } from "@/composition/services-context";
import { useFormatters } from "@/i18n/locale-provider";
import { useProbeSummary } from "./use-calibration-history";

export function CalibrateShortcut(): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const { hardwareId } = useModuleServices();
  const summaries = [useProbeSummary("ph"), useProbeSummary("ec")];
  return (
    <ShortcutCard
      icon="science"
      title={t("calibration.title")}
      detail={describeMostUrgentProbe(summaries, t, formatters)}
      needsAttention={summaries.some(needsCalibration)}
      onPress={() => navigation.navigate("Calibrate", { hardwareId })}
    />
  );
}
