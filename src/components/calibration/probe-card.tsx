import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Button,
  CardTitleRow,
  IconTile,
  Pill,
  Surface,
  spacing,
} from "@/design-system";
import type { ProbeSummary } from "@/domain/calibration/probe-summary";
import { useFormatters } from "@/i18n/locale-provider";
import { GradePill } from "./grade-pill";
import {
  describeLastCalibration,
  needsCalibration,
} from "./probe-summary-text";

type ProbeCardProps = {
  summary: ProbeSummary;
  hasProbeError: boolean;
  disabled: boolean;
  onCalibrate: () => void;
};

export function ProbeCard({
  summary,
  hasProbeError,
  disabled,
  onCalibrate,
}: ProbeCardProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const probe = t(`readings.sensor.${summary.probe}`);
  return (
    <Surface style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon="science" tone={summary.probe} />
        <View style={styles.text}>
          <CardTitleRow>
            <AppText role="heading" variant="cardTitle">
              {t("calibration.probeName", { probe })}
            </AppText>
            {hasProbeError ? (
              <Pill
                icon="error-outline"
                tone="error"
                label={t("readings.probeError")}
              />
            ) : (
              summary.grade && <GradePill grade={summary.grade} />
            )}
          </CardTitleRow>
          <AppText
            variant="detail"
            color={needsCalibration(summary) ? "warning" : "textSubdued"}
          >
            {describeLastCalibration(summary, t, formatters)}
          </AppText>
        </View>
      </View>
      {hasProbeError && (
        <AppText variant="caption">
          {t(`readings.probeErrorHelp.${summary.probe}`)}
        </AppText>
      )}
      <Button
        label={t("calibration.wizardTitle", { probe })}
        disabled={disabled}
        onPress={onCalibrate}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  text: { flex: 1, gap: spacing.xs },
});
