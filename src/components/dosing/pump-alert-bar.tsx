import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Button,
  type ButtonAction,
  Surface,
  spacing,
} from "@/design-system";
import type { PumpAlert } from "@/domain/dosing/pump-tracker";

type PumpAlertBarProps = {
  nickname: string;
  alert: PumpAlert;
  stopAction: ButtonAction;
  onDismiss: () => void;
};

export function PumpAlertBar({
  nickname,
  alert: { pump, isPumpOff },
  stopAction,
  onDismiss,
}: PumpAlertBarProps): ReactElement {
  const { t } = useTranslation();
  const names = { module: nickname, pump: t(`dosing.pump.${pump}`) };
  const tone = isPumpOff ? "warning" : "error";
  return (
    <Surface tone={tone} style={styles.bar}>
      <View accessible role="alert" aria-live="assertive" style={styles.text}>
        <AppText variant="bodyStrong" color={tone}>
          {t(`dosing.alert.${isPumpOff ? "resolvedTitle" : "title"}`, names)}
        </AppText>
        <AppText variant="caption">
          {t(`dosing.alert.${isPumpOff ? "resolvedBody" : "body"}`)}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button
          size="compact"
          variant="secondary"
          label={t("common.dismiss")}
          onPress={onDismiss}
          style={styles.action}
        />
        {!isPumpOff && (
          <Button size="compact" {...stopAction} style={styles.action} />
        )}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.gap,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
  },
  text: { gap: spacing.xxs },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
