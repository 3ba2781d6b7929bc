import type { AppCore, FeatureService, ModuleCore } from "@/composition/core";

export function createFirmwareUpdater(
  _app: AppCore,
  _module: ModuleCore,
  _releases: FeatureService,
): FeatureService {
  return {};
}
