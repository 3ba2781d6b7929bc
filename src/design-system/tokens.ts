import type { TextStyle } from "react-native";
import tinycolor from "tinycolor2";

export type ColorScheme = "light" | "dark";

const lightBaseColors = {
  background: "#F0F3EE",
  card: "#FFFFFF",
  control: "#E4E9E2",
  divider: "#CDD5CC",
  scrim: "rgba(12, 18, 16, 0.5)",
  textPrimary: "#0F1713",
  textSubdued: "#55625B",
  primaryButton: "#0F1713",
  primaryButtonText: "#FFFFFF",
  switchThumbOff: "#FFFFFF",
  phLine: "#5B3CC4",
  phFill: "#D9CEFF",
  ecLine: "#0B6E3F",
  ecFill: "#B0EBCA",
  temperatureLine: "#0A5F96",
  temperatureFill: "#B9E1FA",
  warning: "#7F5200",
  warningFill: "#FFD98A",
  warningBackground: "#FFF3D6",
  error: "#B3261A",
  errorBackground: "#FBE5E2",
  positive: "#0B6E3F",
  positiveBackground: "#DDF4E5",
};

type BaseColors = typeof lightBaseColors;

const darkBaseColors: BaseColors = {
  background: "#0C1210",
  card: "#17201C",
  control: "#232E29",
  divider: "#2F3B35",
  scrim: "rgba(0, 0, 0, 0.65)",
  textPrimary: "#F4F8F5",
  textSubdued: "#9FADA5",
  primaryButton: "#F4F8F5",
  primaryButtonText: "#0C1210",
  switchThumbOff: "#9FADA5",
  phLine: "#C4B0FF",
  phFill: "#45348A",
  ecLine: "#6FE3A5",
  ecFill: "#17603F",
  temperatureLine: "#7CD0FF",
  temperatureFill: "#14527A",
  warning: "#FFC24D",
  warningFill: "#6B4A08",
  warningBackground: "#2E2410",
  error: "#FF8A7D",
  errorBackground: "#351B18",
  positive: "#6FE3A5",
  positiveBackground: "#14301F",
};

/** Colours mixed from the card colour. A band is a chart's target range. */
type TintColors = {
  phBand: string;
  ecBand: string;
  temperatureBand: string;
  errorFill: string;
  staleFill: string;
};

export type ColorTokens = BaseColors & TintColors;
export type ColorName = keyof ColorTokens;

function createColorTokens(base: BaseColors): ColorTokens {
  const mixWithCard = (color: string, percent: number): string =>
    tinycolor.mix(base.card, color, percent).toHexString();

  return {
    ...base,
    phBand: mixWithCard(base.phFill, 55),
    ecBand: mixWithCard(base.ecFill, 55),
    temperatureBand: mixWithCard(base.temperatureFill, 55),
    errorFill: mixWithCard(base.error, 28),
    staleFill: mixWithCard(base.textSubdued, 15),
  };
}

export const colorTokens: Record<ColorScheme, ColorTokens> = {
  light: createColorTokens(lightBaseColors),
  dark: createColorTokens(darkBaseColors),
};

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  /** Between cards, and between the parts of a row. */
  gap: 12,
  /** At the screen's edges, and inside a card. */
  gutter: 18,
  lg: 24,
  xl: 32,
} as const;

export const radii = {
  segment: 12,
  control: 16,
  button: 18,
  tile: 20,
  card: 24,
  sheet: 28,
  round: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  button: 56,
  listRow: 54,
  /** The least width of a title, at 100% text size, before its neighbour wraps. */
  titleMinWidth: 108,
  multilineField: 120,
  iconSmall: 16,
  icon: 22,
  iconLarge: 48,
  iconTile: 48,
  iconTileLarge: 104,
  progressTrack: 8,
  stepTrack: 5,
  switchWidth: 54,
  switchHeight: 32,
  switchThumb: 26,
  divider: 1,
  stroke: 2,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.45 } as const;

export const durationsMs = {
  fast: 150,
  normal: 250,
  holdDelay: 350,
  holdRepeat: 90,
  snackbar: 4000,
  errorSnackbar: 7000,
} as const;

/** One family per weight, because Android does not select weights of a custom font. */
export const fontFamilies = {
  regular: "Archivo_400Regular",
  semiBold: "Archivo_600SemiBold",
  extraBold: "Archivo_800ExtraBold",
  mono: "SpaceMono_400Regular",
} as const;

function createTextStyle(
  font: keyof typeof fontFamilies,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return {
    fontFamily: fontFamilies[font],
    fontSize,
    lineHeight,
    letterSpacing,
  };
}

const tabularFigures: TextStyle = { fontVariant: ["tabular-nums"] };

export const typography = {
  metricLarge: {
    ...createTextStyle("extraBold", 68, 74, -2),
    ...tabularFigures,
  },
  metric: { ...createTextStyle("extraBold", 46, 52, -1.2), ...tabularFigures },
  heading: createTextStyle("extraBold", 30, 34, -0.5),
  screenTitle: createTextStyle("extraBold", 26, 30, -0.4),
  screenTitleSmall: createTextStyle("extraBold", 20, 23, -0.2),
  value: { ...createTextStyle("extraBold", 26, 30, -0.3), ...tabularFigures },
  valueSmall: { ...createTextStyle("extraBold", 20, 24), ...tabularFigures },
  cardTitle: createTextStyle("semiBold", 20, 25),
  button: createTextStyle("extraBold", 17, 22),
  rowTitle: createTextStyle("semiBold", 17, 22),
  body: createTextStyle("regular", 16, 23),
  bodyStrong: createTextStyle("semiBold", 15, 20),
  caption: createTextStyle("regular", 14, 20),
  captionStrong: createTextStyle("semiBold", 13, 18),
  label: createTextStyle("extraBold", 13, 18, 1.2),
  labelSmall: createTextStyle("extraBold", 11, 15, 1),
  tabLabel: createTextStyle("semiBold", 12, 16),
  detailLarge: createTextStyle("mono", 14, 20),
  detail: createTextStyle("mono", 12, 17),
  detailSmall: createTextStyle("mono", 11, 15),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** These variants would not fit their space at 200% text size. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  metric: 1.3,
  metricLarge: 1.15,
  heading: 1.5,
  screenTitle: 1.4,
  screenTitleSmall: 1.4,
  tabLabel: 1.25,
};
