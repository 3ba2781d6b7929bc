import { Dimensions } from "react-native";
import { maxFontScales, type TextVariant, typography } from "@/design-system";

const FONT_SCALE = 2;

/** Imitates the system's 200% text size, which a browser lacks. Call it before the first render. */
export function applyLargeText(): void {
  for (const [variant, style] of Object.entries(typography)) {
    const scale = maxFontScales[variant as TextVariant] ?? FONT_SCALE;
    style.fontSize = (style.fontSize ?? 0) * scale;
    style.lineHeight = (style.lineHeight ?? 0) * scale;
  }
  Dimensions.get("window").fontScale = FONT_SCALE;
}
