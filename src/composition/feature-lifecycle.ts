import type { FeatureService } from "./core";

export async function loadFeatures(features: object): Promise<void> {
  await Promise.all(
    Object.values(features).map((feature: FeatureService) =>
      feature.loadState?.(),
    ),
  );
}

export function disposeFeatures(features: object): void {
  for (const feature of Object.values(features) as FeatureService[]) {
    feature.dispose?.();
  }
}
