import { Archivo_400Regular } from "@expo-google-fonts/archivo/400Regular";
import { Archivo_600SemiBold } from "@expo-google-fonts/archivo/600SemiBold";
import { Archivo_800ExtraBold } from "@expo-google-fonts/archivo/800ExtraBold";
import { SpaceMono_400Regular } from "@expo-google-fonts/space-mono/400Regular";
import type { FontSource } from "expo-font";
import { iconFont } from "./atoms/icon";
import { fontFamilies } from "./tokens";

/** The fonts to load with expo-font before the first render. */
export const fontAssets: Record<string, FontSource> = {
  [fontFamilies.regular]: Archivo_400Regular,
  [fontFamilies.semiBold]: Archivo_600SemiBold,
  [fontFamilies.extraBold]: Archivo_800ExtraBold,
  [fontFamilies.mono]: SpaceMono_400Regular,
  ...iconFont,
};
