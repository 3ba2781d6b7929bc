import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { AppText } from "../atoms/app-text";
import { Surface } from "../atoms/surface";
import { type ColorName, radii, spacing } from "../tokens";

type MetricTileProps = {
  label: string;
  value: string;
  valueColor?: ColorName;
  style?: StyleProp<ViewStyle>;
};

/** Grows to share a row. Put tiles in a row with `flexWrap`, for large text. */
export function MetricTile({
  label,
  value,
  valueColor,
  style,
}: MetricTileProps): ReactNode {
  return (
    <Surface
      accessible
      aria-label={`${label}, ${value}`}
      style={[styles.tile, style]}
    >
      <AppText
        variant="detailSmall"
        color="textSubdued"
        align="center"
        isUppercase
      >
        {label}
      </AppText>
      <AppText variant="valueSmall" color={valueColor} align="center">
        {value}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.gap,
    borderRadius: radii.tile,
  },
});
