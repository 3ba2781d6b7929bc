import { type ReactNode, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import {
  type ColorTokens,
  radii,
  spacing,
  useThemedStyles,
} from "@/design-system";

/** At phone width the panel hides behind a handle that fits in the screen's gutter. */
export function PanelDrawer({ children }: { children: ReactNode }): ReactNode {
  const styles = useThemedStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {isOpen ? <View style={styles.drawer}>{children}</View> : null}
      <Pressable
        role="button"
        aria-label={isOpen ? "Hide simulator" : "Show simulator"}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handle}
      >
        <View style={styles.grip} />
      </Pressable>
    </>
  );
}

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    drawer: {
      position: "absolute",
      inset: 0,
      paddingTop: initialWindowMetrics?.insets.top,
      paddingHorizontal: spacing.gutter,
      backgroundColor: colors.background,
    },
    handle: {
      position: "absolute",
      top: "45%",
      right: 0,
      width: spacing.gutter,
      height: 72,
      alignItems: "center",
      justifyContent: "center",
    },
    grip: {
      width: 5,
      height: 44,
      borderRadius: radii.round,
      backgroundColor: colors.divider,
    },
  });
