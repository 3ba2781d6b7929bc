import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, type ReactElement, type ReactNode, use } from "react";
import { useStore } from "zustand";
import type { AppServices } from "./create-app-services";
import type { ModuleServices } from "./create-module-services";

const AppServicesContext = createContext<AppServices | null>(null);
const ModuleServicesContext = createContext<ModuleServices | null>(null);

export function AppServicesProvider({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}): ReactElement {
  return (
    <AppServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        {children}
      </QueryClientProvider>
    </AppServicesContext>
  );
}

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) throw new Error("useAppServices needs an AppServicesProvider");
  return services;
}

/** Gives `children` one module's services, and renders nothing once that module is removed. */
export function ModuleScope({
  hardwareId,
  children,
}: {
  hardwareId: string;
  children: ReactNode;
}): ReactElement | null {
  const { moduleDirectory, savedModules } = useAppServices();
  const isSaved = useStore(savedModules.store, ({ modules }) =>
    modules.some((module) => module.hardwareId === hardwareId),
  );
  const services = moduleDirectory.findServices(hardwareId);
  if (!isSaved || !services) return null;
  return (
    <ModuleServicesContext key={hardwareId} value={services}>
      {children}
    </ModuleServicesContext>
  );
}

export function useModuleServices(): ModuleServices {
  const services = use(ModuleServicesContext);
  if (!services) throw new Error("useModuleServices needs a ModuleScope");
  return services;
}
