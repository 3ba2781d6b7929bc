import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup, ScreenLayout } from "@/design-system";
import { SENSORS } from "@/domain/readings/sensor";
import { StackHeader } from "@/screens/common/stack-header";
import { useSavedModule } from "@/screens/hooks/use-saved-module";
import { CropRow } from "./crop-row";
import { ModuleTargetCard } from "./module-target-card";

export function ModuleTargetsScreen(): ReactElement {
  const { t } = useTranslation();
  const { nickname } = useSavedModule();
  return (
    <ScreenLayout
      header={
        <StackHeader title={t("settings.targets.title")} subtitle={nickname} />
      }
    >
      {SENSORS.map((sensor) => (
        <ModuleTargetCard key={sensor} sensor={sensor} />
      ))}
      <RowGroup footnote={t("settings.targets.footnote")}>
        <CropRow />
      </RowGroup>
    </ScreenLayout>
  );
}
