import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { PUMP_ICONS, PUMP_TONES } from "@/components/dosing/pump-appearance";
import { useModuleServices } from "@/composition/services-context";
import {
  AppText,
  Button,
  ConfirmationSheet,
  ListRow,
  useSnackbar,
} from "@/design-system";
import { findPendingMeasurement } from "@/domain/dosing/advice/measurement";
import { getPumpResponses } from "@/domain/dosing/advice/response-estimate";
import { PUMPS, type Pump } from "@/domain/dosing/dose-event";

type ResetLearningSheetProps = { visible: boolean; onClose: () => void };

export function ResetLearningSheet({
  visible,
  onClose,
}: ResetLearningSheetProps): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { doseAdvisor } = useModuleServices();
  const history = useStore(doseAdvisor.history.store);
  const pendingPump = findPendingMeasurement(doseAdvisor.getContext())?.pump;
  const getDoseCount = (pump: Pump): number =>
    getPumpResponses(history, pump).length + (pump === pendingPump ? 1 : 0);
  const hasLearned = PUMPS.some((pump) => getDoseCount(pump) > 0);

  const reportFailure = (): void =>
    showSnackbar({ tone: "error", message: t("common.saveFailed") });
  const resetPump = (pump: Pump): Promise<void> =>
    doseAdvisor.history.resetLearning([pump]).catch(reportFailure);
  const resetAllPumps = (): Promise<void> =>
    doseAdvisor.history.resetLearning(PUMPS).then(() => {
      showSnackbar({ tone: "positive", message: t("dosing.reset.allDone") });
      onClose();
    }, reportFailure);

  const doneAction = { label: t("common.done"), onPress: onClose };
  const resetAction = {
    label: t("dosing.reset.resetAll"),
    onPress: resetAllPumps,
  };
  return (
    <ConfirmationSheet
      visible={visible}
      title={t("dosing.reset.title")}
      closeLabel={t("common.close")}
      onClose={onClose}
      primaryAction={doneAction}
      secondaryAction={hasLearned ? resetAction : undefined}
    >
      <AppText color="textSubdued">{t("dosing.reset.body")}</AppText>
      <View>
        {PUMPS.map((pump) => {
          const name = t(`dosing.pump.${pump}`);
          const count = getDoseCount(pump);
          const resetButton = (
            <Button
              size="compact"
              variant="secondary"
              label={t("dosing.reset.reset")}
              accessibilityLabel={t("dosing.reset.resetPump", { pump: name })}
              onPress={() => resetPump(pump)}
            />
          );
          return (
            <ListRow
              key={pump}
              icon={PUMP_ICONS[pump]}
              iconTone={PUMP_TONES[pump]}
              title={name}
              detail={
                count > 0
                  ? t("dosing.reset.learned", { count })
                  : t("dosing.reset.nothingLearned")
              }
              trailing={count > 0 && resetButton}
            />
          );
        })}
      </View>
    </ConfirmationSheet>
  );
}
