import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Button,
  type ButtonAction,
  LinearProgress,
  Surface,
  spacing,
} from "@/design-system";
import { PUMP_TONES } from "./pump-appearance";
import type { PumpRunView } from "./pump-run-view";

type PumpRunCardProps = { run: PumpRunView; stopAction: ButtonAction };

export function PumpRunCard({
  run,
  stopAction,
}: PumpRunCardProps): ReactElement {
  const { t } = useTranslation();
  const { pump, phase } = run;
  const tone = phase === "unconfirmed" ? "warning" : PUMP_TONES[pump];
  return (
    <Surface isFilled tone={tone} style={styles.card}>
      <AppText role="heading" variant="label" isUppercase>
        {t("dosing.run.title", {
          pump: t(`dosing.pump.${pump}`),
          phase: t(`dosing.run.phase.${phase}`),
        })}
      </AppText>
      <View style={styles.status}>
        {phase === "running" ? (
          <>
            <AppText variant="metric">
              {run.remainingSec}
              <AppText variant="rowTitle">
                {` ${t("dosing.run.secondsLeft", { total: run.requestedSec })}`}
              </AppText>
            </AppText>
            <LinearProgress
              progress={run.progress}
              tone={tone}
              trackColor="card"
              accessibilityLabel={t("dosing.run.progress")}
            />
          </>
        ) : (
          <AppText>{t(`dosing.run.explanation.${phase}`)}</AppText>
        )}
      </View>
      <Button {...stopAction} />
    </Surface>
  );
}

/** The height of the countdown and its bar, so that Stop does not move between phases. */
const STATUS_MIN_HEIGHT = 72;

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  status: {
    minHeight: STATUS_MIN_HEIGHT,
    justifyContent: "center",
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
});
