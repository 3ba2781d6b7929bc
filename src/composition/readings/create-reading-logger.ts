import type { AppCore, FeatureService, ModuleCore } from "@/composition/core";

export function createReadingLogger(
  _app: AppCore,
  _module: ModuleCore,
): FeatureService {
  return {};
}
