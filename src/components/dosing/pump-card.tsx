import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Button, IconTile, Surface, spacing } from "@/design-system";
import type { DoseEvent, Pump } from "@/domain/dosing/dose-event";
import type { BlockReason } from "@/domain/modules/module-availability";
import { useFormatters } from "@/i18n/locale-provider";
import { PUMP_ICONS, PUMP_TONES } from "./pump-appearance";
import { RunTimeStepper } from "./run-time-stepper";

type PumpCardProps = {
  pump: Pump;
  runSec: number;
  flowRateMlPerSec: number | null;
  lastDose: DoseEvent | undefined;
  blockReason: BlockReason | null;
  onRunSecChange: (runSec: number) => void;
  onDose: () => void;
  /** Shown under the controls, so that it never moves them. */
  children: ReactNode;
};

export function PumpCard(props: PumpCardProps): ReactElement {
  const { pump, lastDose, blockReason } = props;
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const name = t(`dosing.pump.${pump}`);
  const lastDoseKey =
    lastDose?.result === "failed" ? "lastDoseUnconfirmed" : "lastDose";
  const detail = lastDose
    ? t(`dosing.${lastDoseKey}`, {
        age: formatAge(lastDose.startedAt, Date.now()),
      })
    : t("dosing.noDoses");

  return (
    <Surface style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={PUMP_ICONS[pump]} tone={PUMP_TONES[pump]} />
        <View style={styles.text}>
          <AppText role="heading" variant="rowTitle">
            {name}
          </AppText>
          <AppText variant="detail" color="textSubdued">
            {detail}
          </AppText>
        </View>
      </View>
      <View style={styles.controls}>
        <RunTimeStepper
          pump={pump}
          runSec={props.runSec}
          flowRateMlPerSec={props.flowRateMlPerSec}
          onChange={props.onRunSecChange}
          style={styles.stepper}
        />
        <Button
          size="compact"
          label={t("dosing.dose")}
          accessibilityLabel={t("dosing.dosePump", { pump: name })}
          variant={blockReason ? "secondary" : "primary"}
          disabled={blockReason !== null && blockReason !== "pumpBusy"}
          onPress={props.onDose}
          style={styles.doseButton}
        />
      </View>
      {props.children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  text: { flex: 1, gap: spacing.xxs },
  controls: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  stepper: { flexGrow: 1 },
  doseButton: { flexGrow: 4, paddingHorizontal: spacing.sm },
});
