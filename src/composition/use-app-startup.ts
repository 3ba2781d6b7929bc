import { useEffect, useState } from "react";
import type { AppDependencies } from "@/domain/ports/app-dependencies";
import type { SettingsService } from "@/domain/settings/settings-service";
import { NewerSchemaError } from "@/storage/migrations";
import { type AppServices, createAppServices } from "./create-app-services";

export type StartupState =
  | { status: "loading" }
  | { status: "ready"; services: AppServices }
  | { status: "failed"; isSchemaNewer: boolean };

/** Loads the settings and opens the database. Remount the caller to try again. */
export function useAppStartup(
  dependencies: AppDependencies,
  settings: SettingsService,
): StartupState {
  const [state, setState] = useState<StartupState>({ status: "loading" });

  useEffect(() => {
    let services: AppServices | null = null;
    let isEnded = false;
    const endServices = (): void => {
      isEnded = true;
      services?.dispose();
      services = null;
    };
    const handleFailure = (error: unknown): void => {
      if (isEnded) return;
      endServices();
      const isSchemaNewer = error instanceof NewerSchemaError;
      setState({ status: "failed", isSchemaNewer });
    };
    const startServices = async (): Promise<void> => {
      await settings.loadSettings();
      services = await createAppServices(dependencies, settings, handleFailure);
      if (isEnded) endServices();
      else setState({ status: "ready", services });
    };
    startServices().catch(handleFailure);
    return endServices;
  }, [dependencies, settings]);

  return state;
}
