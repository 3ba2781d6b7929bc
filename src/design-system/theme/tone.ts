import type { ColorName } from "../tokens";
import { useColorTokens } from "./color-scheme";

export type Tone =
  "neutral" | "positive" | "warning" | "error" | "ph" | "ec" | "temperature";

type ToneColors<Color> = {
  /** Text, icons and lines, on the card, the screen or `background`. */
  foreground: Color;
  /** A strong area. Text on it is `textPrimary`. */
  fill: Color;
  /** A faint area. */
  background: Color;
};

/** Token names, for the `color` prop of `AppText` and `Icon`. */
export const toneColorNames: Record<Tone, ToneColors<ColorName>> = {
  neutral: {
    foreground: "textPrimary",
    fill: "control",
    background: "control",
  },
  positive: {
    foreground: "positive",
    fill: "ecFill",
    background: "positiveBackground",
  },
  warning: {
    foreground: "warning",
    fill: "warningFill",
    background: "warningBackground",
  },
  error: {
    foreground: "error",
    fill: "errorFill",
    background: "errorBackground",
  },
  ph: { foreground: "phLine", fill: "phFill", background: "phBand" },
  ec: { foreground: "ecLine", fill: "ecFill", background: "ecBand" },
  temperature: {
    foreground: "temperatureLine",
    fill: "temperatureFill",
    background: "temperatureBand",
  },
};

/** Returns the colour values of `tone` in the active colour scheme. */
export function useToneColors(tone: Tone): ToneColors<string> {
  const colors = useColorTokens();
  const { foreground, fill, background } = toneColorNames[tone];
  return {
    foreground: colors[foreground],
    fill: colors[fill],
    background: colors[background],
  };
}
