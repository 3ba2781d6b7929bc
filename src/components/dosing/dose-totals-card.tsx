import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, RowGroup, spacing, toneColorNames } from "@/design-system";
import type { DoseTotal } from "@/domain/dosing/advice/dose-history";
import type { Pump } from "@/domain/dosing/dose-event";
import { useFormatters } from "@/i18n/locale-provider";
import { formatVolume } from "./dose-text";
import { PUMP_TONES } from "./pump-appearance";

type PumpTotals = { pump: Pump; day: DoseTotal; week: DoseTotal };

const PERIODS = ["day", "week"] as const;

export function DoseTotalsCard({
  totals,
}: {
  totals: PumpTotals[];
}): ReactElement {
  const { t } = useTranslation();
  const hasPartialVolume = totals.some(
    ({ week }) => week.volumeMl !== null && week.isVolumePartial,
  );
  const footnotes = [
    t("dosing.log.footnote"),
    hasPartialVolume && t("dosing.log.partialFootnote"),
  ];
  return (
    <RowGroup footnote={footnotes.filter(Boolean).join(" ")}>
      <View aria-hidden style={styles.row}>
        <View style={styles.cell} />
        {PERIODS.map((period) => (
          <AppText
            key={period}
            variant="labelSmall"
            color="textSubdued"
            align="right"
            isUppercase
            style={styles.cell}
          >
            {t(`dosing.log.${period}`)}
          </AppText>
        ))}
      </View>
      {totals.map((pumpTotals) => (
        <PumpTotalsRow key={pumpTotals.pump} {...pumpTotals} />
      ))}
    </RowGroup>
  );
}

function PumpTotalsRow(totals: PumpTotals): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const name = t(`dosing.pump.${totals.pump}`);
  const describeTotal = (total: DoseTotal): string[] => {
    const runTime = t("dosing.seconds", { seconds: total.runSec });
    if (total.volumeMl === null) return [runTime];
    const volume = formatVolume(total.volumeMl, formatters);
    const key = total.isVolumePartial ? "log.partialVolume" : "millilitres";
    return [runTime, t(`dosing.${key}`, { volume })];
  };
  const texts = {
    day: describeTotal(totals.day),
    week: describeTotal(totals.week),
  };

  return (
    <View
      accessible
      aria-label={t("dosing.log.totalsLabel", {
        pump: name,
        day: texts.day.join(", "),
        week: texts.week.join(", "),
      })}
      style={styles.row}
    >
      <AppText
        variant="rowTitle"
        color={toneColorNames[PUMP_TONES[totals.pump]].foreground}
        style={styles.cell}
      >
        {name}
      </AppText>
      {PERIODS.map((period) => {
        const [runTime, volume] = texts[period];
        return (
          <View key={period} style={styles.cell}>
            <AppText variant="valueSmall" align="right">
              {runTime}
            </AppText>
            {volume && (
              <AppText variant="detail" color="textSubdued" align="right">
                {volume}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: 10,
  },
  cell: { flex: 1 },
});
