import { type ReactNode, useContext, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColorTokens } from "../theme/color-scheme";
import { spacing } from "../tokens";
import { ScreenAccessoryContext } from "./screen-accessory";

type ScreenLayoutProps = {
  header?: ReactNode;
  /** The main actions, pinned at the bottom and kept above the keyboard. */
  footer?: ReactNode;
  /** False for a child that scrolls by itself; give it `listContentStyle`. */
  scrollable?: boolean;
  /** True above a tab bar, which already covers the bottom inset. */
  hasTabBar?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The `contentContainerStyle` of a list in a `ScreenLayout`. */
export const listContentStyle: ViewStyle = {
  flexGrow: 1,
  gap: spacing.gap,
  paddingHorizontal: spacing.gutter,
  paddingBottom: spacing.gutter,
};

/** Space under a focused input, for its error or hint. */
const focusedInputMargin = 56;

export function ScreenLayout({
  header,
  footer,
  scrollable = true,
  hasTabBar = false,
  contentStyle,
  children,
}: ScreenLayoutProps): ReactNode {
  const colors = useColorTokens();
  const insets = useSafeAreaInsets();
  const accessory = useContext(ScreenAccessoryContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom: bottomInset,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header}
      {scrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + focusedInputMargin}
          keyboardShouldPersistTaps="handled"
          style={styles.content}
          contentContainerStyle={[listContentStyle, contentStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.content, contentStyle]}>{children}</View>
      )}
      <KeyboardStickyView
        enabled={!hasTabBar}
        offset={{ opened: bottomInset }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={{ backgroundColor: colors.background }}
      >
        {accessory}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flex: 1 },
  footer: {
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.gap,
  },
});
