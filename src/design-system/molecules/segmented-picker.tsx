import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../atoms/app-text";
import { TouchTarget } from "../atoms/touch-target";
import { useThemedStyles } from "../theme/use-themed-styles";
import { type ColorTokens, radii, spacing } from "../tokens";

type SegmentedPickerProps<Value> = {
  options: readonly {
    value: Value;
    label: string;
    accessibilityLabel?: string;
  }[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
  /** True inside a card or a sheet, where the track needs the screen's colour. */
  isInset?: boolean;
};

export function SegmentedPicker<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
  isInset = false,
}: SegmentedPickerProps<Value>): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, isInset && styles.insetTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchTarget
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="bodyStrong"
                align="center"
                color={isSelected ? "primaryButtonText" : "textSubdued"}
              >
                {option.label}
              </AppText>
            </View>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    track: {
      flexDirection: "row",
      flexWrap: "wrap",
      maxWidth: "100%",
      paddingHorizontal: spacing.xs,
      borderRadius: radii.control,
      backgroundColor: colors.card,
    },
    insetTrack: { backgroundColor: colors.background },
    target: { flexGrow: 1, paddingVertical: spacing.xs },
    segment: {
      flexGrow: 1,
      justifyContent: "center",
      paddingHorizontal: 10,
      paddingVertical: spacing.xs,
      borderRadius: radii.segment,
    },
    selected: { backgroundColor: colors.primaryButton },
  });
