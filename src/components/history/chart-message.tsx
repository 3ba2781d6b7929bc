import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  type IconGlyph,
  IconTile,
  spacing,
  type Tone,
} from "@/design-system";

type ChartMessageProps = {
  icon: IconGlyph;
  tone: Tone;
  title: string;
  body: string;
  /** An action, under the text. */
  children?: ReactNode;
};

/** Fills the chart's card when there is nothing to plot. */
export function ChartMessage({
  icon,
  tone,
  title,
  body,
  children,
}: ChartMessageProps): ReactElement {
  return (
    <View style={styles.message}>
      <IconTile icon={icon} tone={tone} />
      <AppText role="heading" variant="rowTitle" align="center">
        {title}
      </AppText>
      <AppText variant="caption" color="textSubdued" align="center">
        {body}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.gap,
    padding: spacing.lg,
  },
});
