import { type ReactNode, useContext } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../atoms/app-text";
import { IconButton } from "../atoms/icon-button";
import { useEntryProgress } from "../theme/use-entry-progress";
import { useThemedStyles } from "../theme/use-themed-styles";
import { type ColorTokens, radii, sizes, spacing } from "../tokens";
import { ScreenAccessoryContext } from "./screen-accessory";
import { SnackbarOutlet } from "./snackbar";

export type BottomSheetProps = {
  visible: boolean;
  title: string;
  /** Called by the close button, the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  closeLabel: string;
  /** Actions that stay visible while the content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
};

const slideDistance = 120;

/**
 * iOS cannot present two modals at once, or replace one with another reliably.
 * A flow of several steps therefore uses one sheet whose content changes.
 */
export function BottomSheet({
  visible,
  ...props
}: BottomSheetProps): ReactNode {
  return visible ? <VisibleSheet {...props} /> : null;
}

function VisibleSheet({
  title,
  onClose,
  closeLabel,
  footer,
  children,
}: Omit<BottomSheetProps, "visible">): ReactNode {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const accessory = useContext(ScreenAccessoryContext);
  const progress = useEntryProgress();
  const scrimOpacity = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const sheetPosition = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * slideDistance }],
  }));
  const closeSheet = (): void => onClose();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={closeSheet}
    >
      <Animated.View style={[styles.scrim, scrimOpacity]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Pressable
          testID="sheet-scrim"
          accessible={false}
          tabIndex={-1}
          onPress={closeSheet}
          style={[styles.scrimTarget, { minHeight: insets.top + spacing.lg }]}
        />
        <Animated.View
          onAccessibilityEscape={closeSheet}
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom + spacing.gap },
            sheetPosition,
          ]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            <View style={styles.header}>
              <View style={styles.title}>
                <AppText role="heading" variant="screenTitle">
                  {title}
                </AppText>
              </View>
              <IconButton
                icon="close"
                variant="secondary"
                accessibilityLabel={closeLabel}
                onPress={closeSheet}
              />
            </View>
            {children}
          </ScrollView>
          {accessory}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
      <SnackbarOutlet />
    </Modal>
  );
}

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    scrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
    container: { flex: 1 },
    scrimTarget: { flexGrow: 1, outlineStyle: "solid", outlineWidth: 0 },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      overflow: "hidden",
      backgroundColor: colors.card,
    },
    scrollView: { flexGrow: 0 },
    content: {
      gap: spacing.gap,
      padding: spacing.gutter,
      paddingBottom: spacing.sm,
    },
    header: {
      flexDirection: "row",
      alignItems: "flex-start",
      gap: spacing.gap,
    },
    title: { flex: 1, minHeight: sizes.touchTarget, justifyContent: "center" },
    footer: {
      gap: 10,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.sm,
    },
  });
