import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  type ColorTokens,
  Icon,
  type IconGlyph,
  sizes,
  spacing,
  TouchTarget,
  useThemedStyles,
} from "@/design-system";
import type { ModuleTabParams } from "./routes";

const TAB_ICONS: Record<keyof ModuleTabParams, IconGlyph> = {
  Dashboard: "speed",
  Dosing: "water-drop",
  Relays: "power",
  Journal: "menu-book",
};

export function ModuleTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof ModuleTabParams;
        const isSelected = index === state.index;
        const color = isSelected ? "textPrimary" : "textSubdued";
        return (
          <TouchTarget
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.iconArea, isSelected && styles.selectedArea]}>
              <Icon name={TAB_ICONS[name]} color={color} />
            </View>
            <AppText variant="tabLabel" color={color} numberOfLines={1}>
              {t(`modules.tabs.${name}`)}
            </AppText>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    bar: {
      flexDirection: "row",
      borderTopWidth: sizes.divider,
      borderTopColor: colors.divider,
      backgroundColor: colors.background,
    },
    tab: {
      flex: 1,
      alignItems: "center",
      gap: spacing.xxs,
      paddingVertical: 6,
    },
    iconArea: {
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.xs,
      borderRadius: 15,
      overflow: "hidden",
    },
    selectedArea: { backgroundColor: colors.control },
  });
