import type { AppCore, FeatureService } from "@/composition/core";

export function createFirmwareReleases(_app: AppCore): FeatureService {
  return {};
}
