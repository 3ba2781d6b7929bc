import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { describeFlowRate } from "@/components/dosing/dose-text";
import { PUMP_ICONS, PUMP_TONES } from "@/components/dosing/pump-appearance";
import { useModuleServices } from "@/composition/services-context";
import { AppText, BottomSheet, ListRow } from "@/design-system";
import { PUMPS } from "@/domain/dosing/dose-event";
import { useFormatters } from "@/i18n/locale-provider";

/** Lists each pump's flow rate, and opens its measurement. */
export function PumpFlowSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const { hardwareId, doseAdvisor } = useModuleServices();
  const { flowRateMlPerSec } = useStore(doseAdvisor.settings.store);
  return (
    <BottomSheet
      visible
      title={t("dosing.settings.pumpFlow")}
      closeLabel={t("common.close")}
      onClose={onClose}
    >
      <AppText color="textSubdued">{t("dosing.settings.pumpFlowBody")}</AppText>
      <View>
        {PUMPS.map((pump) => (
          <ListRow
            key={pump}
            icon={PUMP_ICONS[pump]}
            iconTone={PUMP_TONES[pump]}
            title={t(`dosing.pump.${pump}`)}
            detail={describeFlowRate(flowRateMlPerSec[pump], formatters, t)}
            onPress={() => {
              onClose();
              navigation.navigate("PumpFlow", { hardwareId, pump });
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
