import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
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
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon
              name={icon}
              color={isSelected ? "primaryButtonText" : iconColor}
            />
            <AppText
              variant="bodyStrong"
              color={isSelected ? "primaryButtonText" : "textPrimary"}
              style={styles.label}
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
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: 6,
      maxWidth: "100%",
      paddingHorizontal: spacing.gap,
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
      backgroundColor: colors.card,
    },
    selected: { backgroundColor: colors.primaryButton },
    label: { flexShrink: 1 },
  });
