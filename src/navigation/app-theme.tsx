import { DefaultTheme, ThemeProvider } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { useColorScheme } from "react-native";
import { useStore } from "zustand";
import { ColorSchemeProvider, colorTokens } from "@/design-system";
import type { SettingsService } from "@/domain/settings/settings-service";

/** Applies the theme setting to the design system, the navigators and the system bars. */
export function AppTheme({
  settings,
  children,
}: {
  settings: SettingsService;
  children: ReactNode;
}): ReactElement {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const theme = useStore(settings.store, (state) => state.theme);
  const scheme = theme === "system" ? systemScheme : theme;
  const { background } = colorTokens[scheme];
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === "dark",
      colors: { ...DefaultTheme.colors, background, card: background },
    }),
    [scheme, background],
  );

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <ColorSchemeProvider scheme={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </ColorSchemeProvider>
  );
}
