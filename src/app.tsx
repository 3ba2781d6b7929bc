import { type ReactElement, useReducer, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary } from "@/components/startup/error-boundary";
import type { AppDependencies } from "@/domain/ports/app-dependencies";
import { SettingsService } from "@/domain/settings/settings-service";
import { LocaleProvider } from "@/i18n/locale-provider";
import { AppTheme } from "@/navigation/app-theme";
import { StartupGate } from "@/navigation/startup-gate";

export function App({
  dependencies,
}: {
  dependencies: AppDependencies;
}): ReactElement {
  const [settings] = useState(
    () => new SettingsService(dependencies.settingsStorage),
  );
  const [retryCount, retryStartup] = useReducer((count) => count + 1, 0);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <LocaleProvider>
            <AppTheme settings={settings}>
              <ErrorBoundary>
                <StartupGate
                  key={retryCount}
                  dependencies={dependencies}
                  settings={settings}
                  onRetry={retryStartup}
                />
              </ErrorBoundary>
            </AppTheme>
          </LocaleProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
