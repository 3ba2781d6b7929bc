import isMatch from "lodash/isMatch";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { FormSheet } from "@/components/common/form-sheet";
import { useModuleServices } from "@/composition/services-context";
import {
  AppText,
  Button,
  NumberStepper,
  spacing,
  useSnackbar,
} from "@/design-system";
import {
  DAILY_LIMIT_SEC_RANGES,
  type DosingSettingsChanges,
  MIXING_MINUTES_RANGE,
} from "@/domain/dosing/advice/dosing-settings";
import { PUMPS } from "@/domain/dosing/dose-event";

/** At 100% text size. Equal widths make the three rows wrap together. */
const PUMP_NAME_WIDTH = 84;

type SheetProps = { onClose: () => void };

export function MixingTimeSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useModuleServices().doseAdvisor.settings;
  const [minutes, setMinutes] = useState(store.getState().mixingMinutes);
  return (
    <SettingsFormSheet
      title={t("dosing.settings.mixingTime")}
      body={t("dosing.settings.mixingTimeBody")}
      changes={{ mixingMinutes: minutes }}
      onClose={onClose}
    >
      <NumberStepper
        {...MIXING_MINUTES_RANGE}
        value={minutes}
        onChange={setMinutes}
        decrementLabel={t("dosing.settings.shorterMixing")}
        incrementLabel={t("dosing.settings.longerMixing")}
      >
        <AppText variant="metric">
          {t("dosing.settings.minutes", { minutes })}
        </AppText>
      </NumberStepper>
    </SettingsFormSheet>
  );
}

export function DailyLimitsSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useModuleServices().doseAdvisor.settings;
  const nameWidth = PUMP_NAME_WIDTH * useWindowDimensions().fontScale;
  const [limits, setLimits] = useState(store.getState().dailyLimitSec);
  return (
    <SettingsFormSheet
      title={t("dosing.settings.dailyLimits")}
      body={t("dosing.settings.dailyLimitsBody")}
      changes={{ dailyLimitSec: limits }}
      onClose={onClose}
    >
      <View>
        {PUMPS.map((pump) => {
          const names = { pump: t(`dosing.pump.${pump}`) };
          return (
            <View key={pump} style={styles.limitRow}>
              <AppText variant="rowTitle" style={{ width: nameWidth }}>
                {names.pump}
              </AppText>
              <NumberStepper
                {...DAILY_LIMIT_SEC_RANGES[pump]}
                value={limits[pump]}
                style={styles.stepper}
                onChange={(limitSec) =>
                  setLimits((current) => ({ ...current, [pump]: limitSec }))
                }
                decrementLabel={t("dosing.settings.lowerLimit", names)}
                incrementLabel={t("dosing.settings.raiseLimit", names)}
              >
                <AppText variant="valueSmall">
                  {t("dosing.seconds", { seconds: limits[pump] })}
                </AppText>
              </NumberStepper>
            </View>
          );
        })}
      </View>
    </SettingsFormSheet>
  );
}

type SettingsFormSheetProps = SheetProps & {
  title: string;
  body: string;
  changes: DosingSettingsChanges;
  children: ReactNode;
};

function SettingsFormSheet({
  title,
  body,
  changes,
  onClose,
  children,
}: SettingsFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { settings } = useModuleServices().doseAdvisor;
  const saveChanges = (): Promise<void> =>
    settings
      .updateSettings(changes)
      .then(onClose, () =>
        showSnackbar({ tone: "error", message: t("common.saveFailed") }),
      );
  return (
    <FormSheet
      title={title}
      hasUnsavedChanges={!isMatch(settings.store.getState(), changes)}
      onClose={onClose}
      footer={<Button label={t("common.save")} onPress={saveChanges} />}
    >
      <AppText color="textSubdued">{body}</AppText>
      {children}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  limitRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  stepper: { flexGrow: 1 },
});
