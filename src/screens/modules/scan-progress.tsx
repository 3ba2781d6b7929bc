import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, LinearProgress, spacing } from "@/design-system";
import { MS_PER_SECOND } from "@/domain/common/time";
import { SCAN_DURATION_MS } from "@/domain/modules/module-scanner";
import { useClockTick } from "@/screens/hooks/use-clock-tick";

export function ScanProgress({
  phase,
  endsAtMs,
}: {
  phase: "scanning" | "waiting";
  endsAtMs: number;
}): ReactElement {
  const { t } = useTranslation();
  useClockTick(MS_PER_SECOND);
  const remainingMs = Math.max(0, endsAtMs - performance.now());
  const label = t(`modules.scan.${phase}`);
  return (
    <View style={styles.progress}>
      <View style={styles.labels}>
        <AppText variant="rowTitle">{label}</AppText>
        <AppText variant="detail" color="textSubdued">
          {t("modules.scan.secondsLeft", {
            count: Math.round(remainingMs / MS_PER_SECOND),
          })}
        </AppText>
      </View>
      <LinearProgress
        tone="temperature"
        accessibilityLabel={label}
        progress={phase === "scanning" ? 1 - remainingMs / SCAN_DURATION_MS : 0}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
