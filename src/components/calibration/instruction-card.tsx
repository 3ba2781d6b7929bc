import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Surface, spacing } from "@/design-system";
import type { Probe } from "@/domain/calibration/calibration-record";
import { ProbeIllustration } from "./probe-illustration";

type InstructionCardProps = {
  action: "rinse" | "place";
  probe: Probe;
  isCompact: boolean;
};

export function InstructionCard({
  action,
  probe,
  isCompact,
}: InstructionCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Surface accessible style={styles.card}>
      <ProbeIllustration
        action={action}
        probe={probe}
        height={isCompact ? 88 : 150}
      />
      <View style={styles.text}>
        <AppText variant="cardTitle">
          {t(`calibration.prepare.${action}Title`)}
        </AppText>
        <AppText variant={isCompact ? "caption" : "body"} color="textSubdued">
          {t(`calibration.prepare.${action}Body`)}
        </AppText>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.gutter },
  text: { flex: 1, gap: spacing.xs },
});
