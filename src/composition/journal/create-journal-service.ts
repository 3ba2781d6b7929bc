import type { AppCore, FeatureService } from "@/composition/core";

export function createJournalService(_app: AppCore): FeatureService {
  return {};
}
