import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { useColorTokens } from "../theme/color-scheme";
import {
  type ColorName,
  maxFontScales,
  type TextVariant,
  typography,
} from "../tokens";

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
  /** Upper-cases the text, except for "pH". */
  isUppercase?: boolean;
};

const caseSensitiveSymbol = "pH";

export function AppText({
  variant = "body",
  color = "textPrimary",
  align,
  isUppercase = false,
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColorTokens();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isUppercase && styles.uppercase,
        style,
      ]}
      {...textProps}
    >
      {isUppercase && typeof children === "string"
        ? preserveSymbolCase(children)
        : children}
    </Text>
  );
}

function preserveSymbolCase(text: string): ReactNode {
  const index = text.indexOf(caseSensitiveSymbol);
  if (index === -1) {
    return text;
  }
  return (
    <>
      {text.slice(0, index)}
      <Text style={styles.originalCase}>{caseSensitiveSymbol}</Text>
      {preserveSymbolCase(text.slice(index + caseSensitiveSymbol.length))}
    </>
  );
}

const styles = StyleSheet.create({
  uppercase: { textTransform: "uppercase" },
  originalCase: { textTransform: "none" },
});
