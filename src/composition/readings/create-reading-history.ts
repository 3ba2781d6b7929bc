import type { AppCore, FeatureService } from "@/composition/core";

export function createReadingHistory(_app: AppCore): FeatureService {
  return {};
}
