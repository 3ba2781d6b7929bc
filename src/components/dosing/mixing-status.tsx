import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Icon, LinearProgress, sizes, spacing } from "@/design-system";
import type { Mixing } from "@/domain/dosing/advice/mixing";
import type { Pump } from "@/domain/dosing/dose-event";
import { useFormatters } from "@/i18n/locale-provider";
import { formatCountdown } from "./dose-text";

type MixingStatusProps = {
  /** The pump of the enclosing card. */
  pump: Pump;
  mixing: Mixing | null;
  mixingDurationMs: number;
  /** Epoch milliseconds until which this pump's last dose can be measured. */
  measurableUntil: number | null;
};

export function MixingStatus({
  pump,
  mixing,
  mixingDurationMs,
  measurableUntil,
}: MixingStatusProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isOwnDose = mixing?.dose?.pump === pump;
  const describeMixing = ({ dose, remainingMs }: Mixing): string => {
    const time = formatCountdown(remainingMs);
    if (!dose) return t("dosing.mixing.byHand", { time });
    return isOwnDose
      ? t("dosing.mixing.own", { time })
      : t("dosing.mixing.other", { time, pump: t(`dosing.pump.${dose.pump}`) });
  };
  const color = isOwnDose ? "warning" : "textSubdued";

  return (
    <View style={styles.status}>
      {mixing && (
        <View style={styles.countdown}>
          <Icon name="hourglass-top" size={sizes.iconSmall} color={color} />
          <AppText variant="detail" color={color} style={styles.text}>
            {describeMixing(mixing)}
          </AppText>
        </View>
      )}
      {mixing && isOwnDose && (
        <LinearProgress
          tone="warning"
          progress={1 - mixing.remainingMs / mixingDurationMs}
          accessibilityLabel={t("dosing.mixing.progress")}
        />
      )}
      {measurableUntil !== null && (
        <AppText variant="caption" color="textSubdued">
          {t(`dosing.mixing.${mixing ? "comeBack" : "awaitingReading"}`, {
            time: formatDate(measurableUntil, "time"),
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.sm },
  countdown: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flex: 1 },
});
