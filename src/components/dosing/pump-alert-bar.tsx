import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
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
  const title = t(
    `dosing.alert.${isPumpOff ? "resolvedTitle" : "title"}`,
    names,
  );
  const body = t(`dosing.alert.${isPumpOff ? "resolvedBody" : "body"}`);

  // iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
  }, [title, body]);

  return (
    <Surface tone={tone} style={styles.bar}>
      <View accessible role="alert" style={styles.text}>
        <AppText variant="bodyStrong" color={tone}>
          {title}
        </AppText>
        <AppText variant="caption">{body}</AppText>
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
