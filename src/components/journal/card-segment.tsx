import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  type ColorTokens,
  Divider,
  radii,
  selectStyles,
  spacing,
  useThemedStyles,
} from "@/design-system";

type CardSegmentProps = {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
};

/** One row's part of a card, so that a virtualized list looks like a `RowGroup`. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: CardSegmentProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View
      style={selectStyles(styles, "segment", { first: isFirst, last: isLast })}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    segment: {
      paddingHorizontal: spacing.gutter,
      backgroundColor: colors.card,
    },
    first: {
      paddingTop: spacing.xs,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    last: {
      marginBottom: spacing.gap,
      paddingBottom: spacing.xs,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
  });
