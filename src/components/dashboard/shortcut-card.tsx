import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
  AppText,
  Icon,
  type IconGlyph,
  Surface,
  spacing,
} from "@/design-system";

const MIN_WIDTH = 132;

type ShortcutCardProps = {
  icon: IconGlyph;
  title: string;
  detail: string;
  /** Shows `detail` in amber. */
  needsAttention?: boolean;
  onPress: () => void;
};

export function ShortcutCard({
  icon,
  title,
  detail,
  needsAttention = false,
  onPress,
}: ShortcutCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Surface
      isPadded={false}
      style={[styles.card, { flexBasis: MIN_WIDTH * Math.max(1, fontScale) }]}
      onPress={onPress}
      aria-label={`${title}, ${detail}`}
    >
      <Icon name={icon} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText
          variant="detail"
          color={needsAttention ? "warning" : "textSubdued"}
        >
          {detail}
        </AppText>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: 60,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
