import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Button,
  type ButtonAction,
  radii,
  Surface,
  spacing,
} from "@/design-system";
import { PUMP_TONES } from "./pump-appearance";
import type { PumpRunView } from "./pump-run-view";

type StopBarProps = {
  nickname: string;
  run: PumpRunView;
  stopAction: ButtonAction;
};

export function StopBar({
  nickname,
  run,
  stopAction,
}: StopBarProps): ReactElement {
  const { t } = useTranslation();
  const { pump, phase } = run;
  const status =
    phase === "running"
      ? t("dosing.run.shortSecondsLeft", { seconds: run.remainingSec })
      : t(`dosing.run.phase.${phase}`);
  return (
    <Surface
      isFilled
      isPadded={false}
      tone={phase === "unconfirmed" ? "warning" : PUMP_TONES[pump]}
      style={styles.bar}
    >
      <View accessible style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {nickname}
        </AppText>
        <AppText variant="detail">
          {t("dosing.run.title", {
            pump: t(`dosing.pump.${pump}`),
            phase: status,
          })}
        </AppText>
      </View>
      <Button size="compact" {...stopAction} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
    padding: spacing.sm,
    paddingLeft: spacing.gutter,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
});
