import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createSafeguardView } from "@/components/dosing/safeguard-view";
import { useModuleServices } from "@/composition/services-context";
import { AppText, ConfirmationSheet, ListRow } from "@/design-system";
import { MS_PER_SECOND } from "@/domain/common/time";
import {
  findSafeguards,
  type PlannedDose,
  type Safeguard,
} from "@/domain/dosing/advice/safeguards";
import { useFormatters } from "@/i18n/locale-provider";
import { useClockTick } from "@/screens/hooks/use-clock-tick";
import { useSavedModule } from "@/screens/hooks/use-saved-module";
import { useSensorFormat } from "@/screens/hooks/use-sensor-format";

type DoseConfirmationSheetProps = {
  dose: PlannedDose;
  /** Receives the safeguards that the sheet showed at the tap. */
  onConfirm: (confirmedKinds: Safeguard["kind"][]) => void;
  onClose: () => void;
};

/** Names every safeguard that applies to `dose`, and keeps the list current while it is open. */
export function DoseConfirmationSheet({
  dose,
  onConfirm,
  onClose,
}: DoseConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const formats = { ph: useSensorFormat("ph"), ec: useSensorFormat("ec") };
  const { nickname } = useSavedModule();
  const { doseAdvisor } = useModuleServices();
  useClockTick(MS_PER_SECOND);

  const { pump, runSec } = dose;
  const context = doseAdvisor.getContext();
  const safeguards = findSafeguards(context, dose);
  const isClear = safeguards.length === 0;
  const isRepeat = safeguards.some(
    (safeguard) => safeguard.kind === "mixing" && safeguard.dose?.pump === pump,
  );
  const viewContext = { ...context, pump, nickname, formats, formatters, t };

  return (
    <ConfirmationSheet
      visible
      title={t(`dosing.confirm.${isRepeat ? "titleAgain" : "title"}`, {
        pump: t(`dosing.pump.${pump}`),
      })}
      closeLabel={t("common.close")}
      onClose={onClose}
      primaryAction={{ label: t("dosing.confirm.wait"), onPress: onClose }}
      secondaryAction={{
        label: t(`dosing.confirm.${isClear ? "dose" : "doseAnyway"}`, {
          seconds: runSec,
        }),
        onPress: () => onConfirm(safeguards.map(({ kind }) => kind)),
      }}
    >
      {safeguards.map((safeguard) => {
        const { advice, ...row } = createSafeguardView(safeguard, viewContext);
        return (
          <View key={safeguard.kind}>
            <ListRow {...row} iconTone="warning" />
            <AppText
              variant={safeguards.length > 1 ? "caption" : "body"}
              color="textSubdued"
            >
              {advice}
            </AppText>
          </View>
        );
      })}
      {isClear && (
        <ListRow
          icon="check"
          iconTone="positive"
          title={t("dosing.confirm.clear")}
          detail={t("dosing.confirm.clearDetail", { module: nickname })}
        />
      )}
    </ConfirmationSheet>
  );
}
