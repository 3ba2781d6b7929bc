import { type ReactNode, type Ref, useEffect, useState } from "react";
import {
  AccessibilityInfo,
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from "react-native";
import { AppText } from "../atoms/app-text";
import { useActiveColorScheme, useColorTokens } from "../theme/color-scheme";
import { selectStyles } from "../theme/select-styles";
import { useThemedStyles } from "../theme/use-themed-styles";
import {
  type ColorTokens,
  fontFamilies,
  radii,
  sizes,
  spacing,
  typography,
} from "../tokens";

type TextFieldProps = Omit<TextInputProps, "style"> & {
  label: string;
  /** Shown under the input, instead of `hint`. */
  error?: string | null;
  hint?: string;
  /** A unit, shown at the end of the input. */
  suffix?: string;
  /** Applies to the whole field, label included. */
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  error,
  hint,
  suffix,
  style,
  accessibilityLabel = label,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const colors = useColorTokens();
  const scheme = useActiveColorScheme();
  const [isFocused, setIsFocused] = useState(false);
  const message = error || hint;

  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  return (
    <View style={[styles.field, style]}>
      <AppText variant="bodyStrong">{label}</AppText>
      <View
        style={selectStyles(styles, "frame", {
          focused: isFocused,
          invalid: Boolean(error),
        })}
      >
        <TextInput
          aria-label={accessibilityLabel}
          accessibilityHint={message}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textSubdued}
          cursorColor={colors.textPrimary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {suffix ? (
          <AppText
            variant="detailLarge"
            color="textSubdued"
            style={styles.suffix}
          >
            {suffix}
          </AppText>
        ) : null}
      </View>
      {message ? (
        <AppText
          role={error ? "alert" : undefined}
          variant="caption"
          color={error ? "error" : "textSubdued"}
        >
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const inputPadding = 14;

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    field: { gap: 6 },
    frame: {
      flexDirection: "row",
      alignItems: "center",
      borderRadius: radii.control,
      borderWidth: sizes.stroke,
      borderColor: colors.control,
      backgroundColor: colors.control,
    },
    focused: { borderColor: colors.textPrimary },
    invalid: { borderColor: colors.error },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.button - 2 * sizes.stroke,
      paddingHorizontal: inputPadding,
      paddingVertical: spacing.gap,
      // No lineHeight: iOS shifts the text of a single-line input that has one.
      fontFamily: fontFamilies.regular,
      fontSize: typography.rowTitle.fontSize,
      color: colors.textPrimary,
      // The frame shows the focus.
      outlineStyle: "solid",
      outlineWidth: 0,
    },
    multiline: {
      minHeight: sizes.multilineField,
      maxHeight: 2 * sizes.multilineField,
      textAlignVertical: "top",
    },
    suffix: { paddingEnd: inputPadding },
  });
