import type { AppCore, FeatureService, ModuleCore } from "@/composition/core";

export function createDoseAdvisor(
  _app: AppCore,
  _module: ModuleCore,
): FeatureService {
  return {};
}
