import { useStore } from "zustand";
import {
  useAppServices,
  useModuleServices,
} from "@/composition/services-context";
import { type Module, resolveTargetBands } from "@/domain/modules/module";
import type { TargetBands } from "@/domain/readings/target-band";
import { getDefaultBands } from "@/domain/settings/settings";
import { useSettings } from "./use-settings";

/** The module of the enclosing `ModuleScope`. */
export function useSavedModule(): Module {
  const { savedModules } = useAppServices();
  const { hardwareId } = useModuleServices();
  const module = useStore(savedModules.store, () =>
    savedModules.findModule(hardwareId),
  );
  if (!module) throw new Error(`No saved module has hardwareId ${hardwareId}`);
  return module;
}

/** The module's own bands, and the default for each sensor that has none. */
export function useTargetBands(): TargetBands {
  return resolveTargetBands(useSavedModule(), useSettings(getDefaultBands));
}
