import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
  AppText,
  type ColorTokens,
  Icon,
  radii,
  spacing,
  TouchTarget,
  toneColorNames,
  useThemedStyles,
} from "@/design-system";
import { ENTRY_KINDS, type EntryKind } from "@/domain/journal/journal-entry";
import { ENTRY_APPEARANCES } from "./entry-appearance";

/** Fits the longest word of a label, at 100% text size. */
const OPTION_MIN_WIDTH = 84;

type EntryKindPickerProps = {
  value: EntryKind;
  onChange: (kind: EntryKind) => void;
};

export function EntryKindPicker({
  value,
  onChange,
}: EntryKindPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const minWidth = OPTION_MIN_WIDTH * useWindowDimensions().fontScale;
  return (
    <View
      role="radiogroup"
      aria-label={t("journal.form.kindLabel")}
      style={styles.group}
    >
      {ENTRY_KINDS.map((kind) => {
        const isSelected = kind === value;
        const label = t(`journal.form.kind.${kind}`);
        const { icon, tone } = ENTRY_APPEARANCES[kind];
        const iconColor = toneColorNames[tone].foreground;
        return (
          <TouchTarget
            key={kind}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(kind)}
            style={[styles.option, { minWidth }, isSelected && styles.selected]}
          >
            <Icon
              name={icon}
              color={isSelected ? "primaryButtonText" : iconColor}
            />
            <AppText
              variant="captionStrong"
              align="center"
              color={isSelected ? "primaryButtonText" : "textPrimary"}
            >
              {label}
            </AppText>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    option: {
      flexGrow: 1,
      flexBasis: "30%",
      alignItems: "center",
      justifyContent: "center",
      gap: spacing.xxs,
      padding: spacing.sm,
      borderRadius: radii.control,
      backgroundColor: colors.card,
    },
    selected: { backgroundColor: colors.primaryButton },
  });
