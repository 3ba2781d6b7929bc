import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { UpdateStageList } from "@/components/firmware/update-stage-list";
import { useModuleServices } from "@/composition/services-context";
import {
  Button,
  EmptyState,
  Notice,
  playHaptic,
  ScreenLayout,
} from "@/design-system";
import { MIN_BATTERY_PERCENT } from "@/domain/firmware/battery-rule";
import {
  isUnconfirmed,
  type UpdateBlocker,
  type UpdateOutcome,
} from "@/domain/firmware/firmware-update";
import { StackHeader } from "@/screens/common/stack-header";
import { useSavedModule } from "@/screens/hooks/use-saved-module";
import { BluetoothNotice } from "@/screens/modules/bluetooth-notice";

type UpdateFailureStepProps = {
  outcome: Exclude<UpdateOutcome, { status: "installed" }>;
  isRetrying: boolean;
};

export function UpdateFailureStep({
  outcome,
  isRetrying,
}: UpdateFailureStepProps): ReactElement {
  const { t } = useTranslation();
  const { firmwareUpdater } = useModuleServices();
  const { nickname, firmwareVersion } = useSavedModule();
  const isVersionUnknown = isUnconfirmed(outcome);
  useEffect(() => {
    if (!isRetrying) playHaptic("error");
  }, [isRetrying]);

  const versionNotice = (
    <Notice
      icon={isVersionUnknown ? "help-outline" : "memory"}
      title={
        isVersionUnknown
          ? t("firmware.moduleVersion.unknown")
          : t("firmware.moduleVersion.known", { version: firmwareVersion })
      }
    />
  );

  return (
    <ScreenLayout
      header={<StackHeader title={t("firmware.title")} subtitle={nickname} />}
      footer={
        <Button
          icon="refresh"
          label={t("common.retry")}
          isLoading={isRetrying}
          onPress={() => void firmwareUpdater.startUpdate()}
        />
      }
    >
      <BluetoothNotice />
      {outcome.status === "blocked" ? (
        <>
          <BlockerMessage blocker={outcome.blocker} />
          {versionNotice}
        </>
      ) : (
        <>
          <Notice
            tone={isVersionUnknown ? "warning" : "error"}
            icon="error-outline"
            title={t(`firmware.failure.${outcome.failure}.title`)}
            body={t(`firmware.failure.${outcome.failure}.body`)}
          />
          {versionNotice}
          <UpdateStageList
            currentStage={outcome.stage}
            currentStatus="failed"
          />
        </>
      )}
    </ScreenLayout>
  );
}

function BlockerMessage({ blocker }: { blocker: UpdateBlocker }): ReactElement {
  const { t } = useTranslation();
  if (blocker === "batteryLow") {
    return (
      <EmptyState
        icon="battery-alert"
        tone="warning"
        title={t("firmware.batteryLow.title")}
        body={t("firmware.batteryLow.body", { percent: MIN_BATTERY_PERCENT })}
      />
    );
  }
  const isDisconnected = blocker === "notConnected";
  return (
    <EmptyState
      icon={isDisconnected ? "bluetooth-disabled" : "hourglass-top"}
      tone="warning"
      title={t(`connection.blocked.${blocker}`)}
      body={t(`firmware.blocked.${isDisconnected ? blocker : "occupied"}`)}
    />
  );
}
