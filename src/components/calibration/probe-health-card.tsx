import compact from "lodash/compact";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  CardTitleRow,
  LinearProgress,
  Pill,
  Surface,
  spacing,
} from "@/design-system";
import type { CalibrationRecord } from "@/domain/calibration/calibration-record";
import {
  assessProbeHealth,
  listEarlierCalibrations,
} from "@/domain/calibration/probe-health";
import { getDueTime } from "@/domain/calibration/probe-summary";
import { useFormatters } from "@/i18n/locale-provider";
import { GRADE_APPEARANCES } from "./calibration-appearance";
import { GradePill } from "./grade-pill";
import { useCalibrationFormat } from "./use-calibration-format";

type ProbeHealthCardProps = {
  record: CalibrationRecord;
  history: CalibrationRecord[];
  hasDueDate?: boolean;
};

/** Renders nothing for a record with too few points. */
export function ProbeHealthCard({
  record,
  history,
  hasDueDate = false,
}: ProbeHealthCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { formatPercent, formatVoltage } = useCalibrationFormat(record.probe);
  const health = assessProbeHealth(record, history);
  if (!health) return null;

  const { basis, grade, slopePercent, offsetMv } = health;
  const [previous] = listEarlierCalibrations(record, history);
  const previousHealth = previous && assessProbeHealth(previous, history);
  const previousPercent =
    previousHealth?.basis === basis ? previousHealth.slopePercent : null;
  const slopeKey = basis === "baseline" ? "slopeOfBaseline" : "slopeOfIdeal";
  const facts = compact([
    slopePercent !== null &&
      t(`calibration.health.${slopeKey}`, {
        percent: formatPercent(slopePercent),
      }),
    offsetMv !== null &&
      t("calibration.health.offset", { voltage: formatVoltage(offsetMv) }),
    previousPercent !== null &&
      t("calibration.health.lastTime", {
        percent: formatPercent(previousPercent),
      }),
    hasDueDate &&
      t("calibration.health.nextDue", {
        day: formatDay(getDueTime(record), Date.now()),
      }),
  ]);
  const notes = compact([
    grade && grade !== "good" && t(`calibration.health.advice.${grade}`),
    basis !== "idealElectrode" &&
      basis !== "baseline" &&
      t(`calibration.health.basis.${basis}`),
    basis === "idealElectrode" &&
      record.tempC === null &&
      t("calibration.health.assumedTemperature"),
  ]);

  return (
    <Surface style={styles.card}>
      <CardTitleRow>
        <AppText variant="rowTitle">{t("calibration.health.title")}</AppText>
        {grade ? (
          <GradePill grade={grade} />
        ) : (
          <Pill label={t("calibration.health.ungraded")} />
        )}
      </CardTitleRow>
      {grade && slopePercent !== null && (
        <LinearProgress
          progress={slopePercent / 100}
          tone={GRADE_APPEARANCES[grade].tone}
          accessibilityLabel={t("calibration.result.slope")}
        />
      )}
      {facts.length > 0 && (
        <View style={styles.facts}>
          {facts.map((fact) => (
            <AppText key={fact} variant="detail" color="textSubdued">
              {fact}
            </AppText>
          ))}
        </View>
      )}
      {notes.length > 0 && (
        <AppText variant="caption">{notes.join(" ")}</AppText>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.gutter,
    rowGap: spacing.xxs,
  },
});
