import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CompactReading } from "@/components/readings/compact-reading";
import { StabilityBadge } from "@/components/readings/stability-badge";
import { AppText, Surface, spacing } from "@/design-system";
import { useFormatters } from "@/i18n/locale-provider";
import { useSensorView } from "@/screens/hooks/use-sensor-view";

/** The two readings that the pumps move. */
export const DosingReadings = memo(function DosingReadings(): ReactElement {
  const { t } = useTranslation();
  const { formatMoment } = useFormatters();
  const ph = useSensorView("ph");
  const ec = useSensorView("ec");
  const liveViews = [ph, ec].filter(({ kind }) => kind === "live");
  const isOutOfReservoir = [ph.kind, ec.kind].includes("outOfReservoir");
  return (
    <Surface style={styles.card}>
      <CompactReading view={ph} />
      <CompactReading view={ec} />
      {liveViews.length > 0 && (
        <StabilityBadge isStable={liveViews.every((view) => view.isStable)} />
      )}
      {ph.lastReadingAt !== null && (
        <AppText variant="detailSmall" color="textSubdued">
          {t("readings.lastSeen", {
            time: formatMoment(ph.lastReadingAt, Date.now()),
          })}
        </AppText>
      )}
      {isOutOfReservoir && (
        <AppText variant="detail" color="warning" style={styles.note}>
          {t("readings.outOfReservoir")}
        </AppText>
      )}
    </Surface>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    rowGap: spacing.xs,
    paddingVertical: spacing.gap,
  },
  note: { width: "100%" },
});
