import type { FakeModule } from "@test/fakes/module/fake-module";
import { createContext, type ReactNode, useContext } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import {
  AppText,
  type ColorTokens,
  opacities,
  radii,
  spacing,
  useThemedStyles,
} from "@/design-system";
import type { Simulator } from "../simulator";

export type PanelTargets = { simulator: Simulator; module: FakeModule };

/** The fakes are plain mutable objects, so each control re-renders the panel after a press. */
export const RefreshPanelContext = createContext<() => void>(() => {});

type PanelSectionProps = {
  title: string;
  /** One line of live state. */
  status?: string;
  children: ReactNode;
};

export function PanelSection({
  title,
  status,
  children,
}: PanelSectionProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.section}>
      <View>
        <AppText variant="rowTitle">{title}</AppText>
        {status ? (
          <AppText variant="detail" color="textSubdued" numberOfLines={1}>
            {status}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

type ControlRowProps = { label: string; children: ReactNode };

export function ControlRow({ label, children }: ControlRowProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <AppText variant="captionStrong" color="textSubdued" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

type ChipProps = {
  label: string;
  onPress: () => void;
  /** Undefined for an action, which is drawn outlined. */
  isSelected?: boolean;
};

export function Chip({ label, onPress, isSelected }: ChipProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const refreshPanel = useContext(RefreshPanelContext);
  const isAction = isSelected === undefined;
  return (
    <Pressable
      role={isAction ? "button" : "radio"}
      aria-checked={isSelected}
      onPress={() => {
        onPress();
        refreshPanel();
      }}
      style={({ pressed }) => [
        styles.chip,
        isAction && styles.actionChip,
        isSelected && styles.selectedChip,
        pressed && styles.pressedChip,
      ]}
    >
      <AppText
        variant="captionStrong"
        color={isSelected ? "primaryButtonText" : "textPrimary"}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

type ChoiceRowProps<Value> = {
  label: string;
  /** Pairs of label and value, in display order. */
  options: [string, Value][];
  value: NoInfer<Value>;
  onChange: (value: NoInfer<Value>) => void;
};

export function ChoiceRow<const Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactNode {
  return (
    <ControlRow label={label}>
      {options.map(([optionLabel, optionValue]) => (
        <Chip
          key={optionLabel}
          label={optionLabel}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </ControlRow>
  );
}

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    section: {
      gap: spacing.gap,
      padding: spacing.gutter,
      borderRadius: radii.card,
      backgroundColor: colors.card,
    },
    row: { flexDirection: "row", gap: spacing.sm },
    label: { width: 76, paddingTop: 7 },
    chips: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: 6 },
    chip: {
      paddingHorizontal: 11,
      paddingVertical: 6,
      borderRadius: radii.segment,
      borderWidth: 1,
      borderColor: "transparent",
      backgroundColor: colors.control,
    },
    actionChip: { borderColor: colors.divider, backgroundColor: "transparent" },
    selectedChip: { backgroundColor: colors.primaryButton },
    pressedChip: { opacity: opacities.pressed },
  });
