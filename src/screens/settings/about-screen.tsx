import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import { StatementRow } from "@/components/settings/statement-row";
import {
  AppText,
  RowGroup,
  radii,
  ScreenLayout,
  sizes,
  spacing,
} from "@/design-system";
import { StackHeader } from "@/screens/common/stack-header";

const APP_ICON = require("../../../assets/icon.png");

const PRIVACY_TOPICS = [
  { topic: "tracking", icon: "visibility-off" },
  { topic: "storage", icon: "smartphone" },
  { topic: "network", icon: "system-update-alt" },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <ScreenLayout header={<StackHeader title={t("settings.about.title")} />}>
      <View style={styles.identity}>
        <Image aria-hidden source={APP_ICON} style={styles.icon} />
        <AppText variant="heading">{t("modules.appName")}</AppText>
        {version ? (
          <AppText variant="detailLarge" color="textSubdued" selectable>
            {t("settings.about.version", { version })}
          </AppText>
        ) : null}
      </View>
      <RowGroup label={t("settings.about.privacyLabel")}>
        {PRIVACY_TOPICS.map(({ topic, icon }) => (
          <StatementRow
            key={topic}
            icon={icon}
            title={t(`settings.about.privacy.${topic}.title`)}
            body={t(`settings.about.privacy.${topic}.body`)}
          />
        ))}
      </RowGroup>
      <RowGroup label={t("settings.about.creditsLabel")}>
        <StatementRow
          icon="menu-book"
          title={t("settings.about.cropCredit.title")}
          body={t("settings.about.cropCredit.body")}
        />
      </RowGroup>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: sizes.iconTileLarge,
    height: sizes.iconTileLarge,
    borderRadius: radii.card,
  },
  identity: { alignItems: "center", gap: spacing.sm },
});
