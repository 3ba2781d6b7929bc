import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Divider, Surface, spacing } from "@/design-system";
import type { FirmwareRelease } from "@/domain/firmware/firmware-release";
import { useFormatters } from "@/i18n/locale-provider";

const BYTES_PER_KILOBYTE = 1000;

type ReleaseCardProps = {
  release: FirmwareRelease;
  isInstalled: boolean;
  /** Shown above the notes, which can be long. */
  children?: ReactNode;
};

export function ReleaseCard({
  release,
  isInstalled,
  children,
}: ReleaseCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatNumber } = useFormatters();
  return (
    <Surface style={styles.card}>
      <View style={styles.heading}>
        <AppText
          variant="label"
          color={isInstalled ? "textSubdued" : "temperatureLine"}
          isUppercase
        >
          {t(`firmware.release.${isInstalled ? "installedLabel" : "newLabel"}`)}
        </AppText>
        {!isInstalled && (
          <AppText role="heading" variant="value">
            {t("firmware.release.version", { version: release.version })}
          </AppText>
        )}
        <AppText variant="detail" color="textSubdued">
          {t("firmware.release.details", {
            date: formatDay(release.publishedAt, Date.now()),
            size: formatNumber(
              Math.max(1, release.sizeBytes / BYTES_PER_KILOBYTE),
            ),
          })}
        </AppText>
      </View>
      {children}
      <Divider />
      <AppText color={release.notes ? "textPrimary" : "textSubdued"}>
        {release.notes || t("firmware.release.noNotes")}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  heading: { gap: spacing.xs },
});
