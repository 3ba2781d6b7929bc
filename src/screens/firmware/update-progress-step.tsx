import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { UpdateGauge } from "@/components/firmware/update-gauge";
import { UpdateStageList } from "@/components/firmware/update-stage-list";
import { Notice, ScreenHeader, ScreenLayout } from "@/design-system";
import type { VersionChange } from "@/domain/firmware/firmware-update";
import type { UpdateProgress } from "@/domain/firmware/update-progress";
import { useSavedModule } from "@/screens/hooks/use-saved-module";

export function UpdateProgressStep(
  update: VersionChange & { progress: UpdateProgress },
): ReactElement {
  const { t } = useTranslation();
  const { nickname } = useSavedModule();
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t("firmware.progress.title", { name: nickname })}
          subtitle={t(`firmware.stage.${update.progress.stage}`)}
        />
      }
      footer={
        <Notice
          tone="warning"
          icon="bluetooth-searching"
          title={t("firmware.progress.warning")}
        />
      }
    >
      <UpdateGauge {...update} />
      <UpdateStageList
        currentStage={update.progress.stage}
        currentStatus="active"
      />
    </ScreenLayout>
  );
}
