import type { AppCore, FeatureService, ModuleCore } from "@/composition/core";

export function createCalibrationService(
  _app: AppCore,
  _module: ModuleCore,
): FeatureService {
  return {};
}
