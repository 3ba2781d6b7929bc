import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../atoms/app-text";
import { Icon } from "../atoms/icon";
import { TouchTarget } from "../atoms/touch-target";
import { sizes, spacing } from "../tokens";

type OptionRowProps = {
  label: string;
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
};

/** One radio button. `OptionList` renders a whole group. */
export function OptionRow({
  label,
  detail,
  isSelected,
  onPress,
}: OptionRowProps): ReactNode {
  return (
    <TouchTarget
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="rowTitle">{label}</AppText>
        {detail ? (
          <AppText variant="detail" color="textSubdued">
            {detail}
          </AppText>
        ) : null}
      </View>
      <Icon
        name={isSelected ? "check-circle" : "radio-button-unchecked"}
        color={isSelected ? "positive" : "textSubdued"}
      />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    minHeight: sizes.listRow,
    paddingVertical: spacing.gap,
  },
  text: { flex: 1, gap: spacing.xxs },
});
