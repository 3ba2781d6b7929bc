import type { AppCore, FeatureService } from "@/composition/core";

export function createExportService(_app: AppCore): FeatureService {
  return {};
}
