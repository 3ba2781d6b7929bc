import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  AppText,
  Footnote,
  LinearProgress,
  SectionLabel,
  Surface,
  spacing,
} from "@/design-system";

type ExportProgressProps = { writtenRowCount: number; rowCount: number };

export function ExportProgress({
  writtenRowCount,
  rowCount,
}: ExportProgressProps): ReactElement {
  const { t } = useTranslation();
  // Rows can be added while the export runs.
  const total = Math.max(rowCount, writtenRowCount, 1);
  const progress = writtenRowCount / total;
  return (
    <>
      <Surface style={styles.card}>
        <SectionLabel>{t("dataExport.progressTitle")}</SectionLabel>
        <AppText variant="metric">
          {t("dataExport.progressPercent", {
            percent: Math.floor(progress * 100),
          })}
        </AppText>
        <LinearProgress
          progress={progress}
          tone="positive"
          accessibilityLabel={t("dataExport.progressTitle")}
        />
        <AppText variant="detail" color="textSubdued">
          {t("dataExport.progressRows", { written: writtenRowCount, total })}
        </AppText>
      </Surface>
      <Footnote>{t("dataExport.progressHint")}</Footnote>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
