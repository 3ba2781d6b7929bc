import { useFonts } from "expo-font";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import { StorageErrorView } from "@/components/startup/storage-error-view";
import { AppServicesProvider } from "@/composition/services-context";
import { useAppStartup } from "@/composition/use-app-startup";
import { fontAssets, SnackbarProvider } from "@/design-system";
import type { AppDependencies } from "@/domain/ports/app-dependencies";
import type { SettingsService } from "@/domain/settings/settings-service";
import { RootNavigator } from "./root-navigator";

// expo-splash-screen requires this call before the first render.
void preventAutoHideAsync();

type StartupGateProps = {
  dependencies: AppDependencies;
  settings: SettingsService;
  onRetry: () => void;
};

/** Keeps the splash screen up until the fonts, the theme and the saved modules have loaded. */
export function StartupGate({
  dependencies,
  settings,
  onRetry,
}: StartupGateProps): ReactElement | null {
  const startup = useAppStartup(dependencies, settings);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const areFontsSettled = areFontsLoaded || fontError !== null;
  const isReady = areFontsSettled && startup.status !== "loading";

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  if (!isReady) return null;
  if (startup.status === "failed") {
    return (
      <StorageErrorView
        isSchemaNewer={startup.isSchemaNewer}
        onRetry={onRetry}
      />
    );
  }
  return (
    <AppServicesProvider services={startup.services}>
      <SnackbarProvider>
        <RootNavigator />
      </SnackbarProvider>
    </AppServicesProvider>
  );
}
