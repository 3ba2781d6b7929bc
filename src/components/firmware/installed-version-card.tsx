import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText, CardTitleRow, Pill, Surface, spacing } from "@/design-system";
import { useFormatters } from "@/i18n/locale-provider";

/** A longer version uses the smaller type, so that it fits one line. */
const MAX_LARGE_VERSION_LENGTH = 8;

const STATUS_PILLS = {
  upToDate: { tone: "positive", icon: "check" },
  updateAvailable: { tone: "warning", icon: "arrow-upward" },
} as const;

type InstalledVersionCardProps = {
  version: string;
  status: keyof typeof STATUS_PILLS | null;
  isChecking: boolean;
  checkedAt: number | undefined;
};

export function InstalledVersionCard({
  version,
  status,
  isChecking,
  checkedAt,
}: InstalledVersionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const describeCheck = (): string => {
    if (checkedAt === undefined) return t("firmware.installed.neverChecked");
    if (isChecking) return t("firmware.checking");
    const age = formatAge(checkedAt, Date.now());
    return t("firmware.installed.checkedAt", { age });
  };

  return (
    <Surface style={styles.card}>
      <CardTitleRow>
        <AppText variant="label" color="textSubdued" isUppercase>
          {t("firmware.installed.label")}
        </AppText>
        {status && (
          <Pill
            label={t(`firmware.installed.${status}`)}
            {...STATUS_PILLS[status]}
          />
        )}
      </CardTitleRow>
      <AppText
        variant={version.length > MAX_LARGE_VERSION_LENGTH ? "value" : "metric"}
      >
        {version}
      </AppText>
      <AppText variant="detail" color="textSubdued" aria-live="polite">
        {describeCheck()}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xxs } });
