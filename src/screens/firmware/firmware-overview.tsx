import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { InstalledVersionCard } from "@/components/firmware/installed-version-card";
import { ReleaseCard } from "@/components/firmware/release-card";
import { useAppServices } from "@/composition/services-context";
import {
  Button,
  EmptyState,
  Footnote,
  LoadingState,
  Notice,
  ScreenLayout,
} from "@/design-system";
import { MS_PER_MINUTE } from "@/domain/common/time";
import { MIN_BATTERY_PERCENT } from "@/domain/firmware/battery-rule";
import { isUpToDate } from "@/domain/firmware/firmware-release";
import { StackHeader } from "@/screens/common/stack-header";
import { useClockTick } from "@/screens/hooks/use-clock-tick";
import { useFocusedStore } from "@/screens/hooks/use-focused-store";
import { useSavedModule } from "@/screens/hooks/use-saved-module";
import { BluetoothNotice } from "@/screens/modules/bluetooth-notice";
import { DownloadStatus } from "./download-status";
import { UpdateActions } from "./update-actions";
import { useAvailableRelease } from "./use-available-release";

export function FirmwareOverview(): ReactElement {
  const { t } = useTranslation();
  const { firmwareReleases } = useAppServices();
  const { nickname, firmwareVersion } = useSavedModule();
  const availableRelease = useAvailableRelease();
  const { cached, checkStatus } = useFocusedStore(
    firmwareReleases.store,
    ({ cached, checkStatus }) => ({ cached, checkStatus }),
  );
  useClockTick(MS_PER_MINUTE);

  const checkForRelease = (): void => void firmwareReleases.checkForRelease();
  const isCurrent =
    cached !== null && isUpToDate(firmwareVersion, cached.release.version);
  const isInstallableOffline = availableRelease && cached?.isDownloaded;
  const getStatus = (): "updateAvailable" | "upToDate" | null => {
    if (availableRelease) return "updateAvailable";
    return isCurrent && checkStatus === "succeeded" ? "upToDate" : null;
  };
  const hasCheckFailed = checkStatus === "failed";
  const checkFailure = {
    title: t("firmware.checkFailed.title"),
    body: isInstallableOffline
      ? t("firmware.checkFailed.bodyDownloaded")
      : t("firmware.checkFailed.body"),
  };
  const retryAction = { label: t("common.retry"), onPress: checkForRelease };
  const checkButton = hasCheckFailed ? (
    <Button icon="refresh" {...retryAction} />
  ) : (
    <Button
      variant="secondary"
      icon="refresh"
      label={t("firmware.checkAgain")}
      disabled={checkStatus === "checking"}
      onPress={checkForRelease}
    />
  );

  return (
    <ScreenLayout
      header={<StackHeader title={t("firmware.title")} subtitle={nickname} />}
      footer={availableRelease ? <UpdateActions /> : checkButton}
    >
      <InstalledVersionCard
        version={firmwareVersion}
        status={getStatus()}
        isChecking={checkStatus === "checking"}
        checkedAt={cached?.checkedAt}
      />
      {checkStatus === "checking" && !cached && (
        <LoadingState label={t("firmware.checking")} />
      )}
      {hasCheckFailed && !cached && (
        <EmptyState icon="cloud-off" {...checkFailure} />
      )}
      {hasCheckFailed && cached && (
        <Notice
          icon="cloud-off"
          {...checkFailure}
          action={
            availableRelease
              ? { ...retryAction, variant: "surface" }
              : undefined
          }
        />
      )}
      {availableRelease && (
        <>
          {cached?.isDownloaded && <BluetoothNotice />}
          <ReleaseCard release={availableRelease} isInstalled={false}>
            <DownloadStatus />
          </ReleaseCard>
          <Footnote>
            {t("firmware.requirements", { percent: MIN_BATTERY_PERCENT })}
          </Footnote>
        </>
      )}
      {cached?.release.version === firmwareVersion && (
        <ReleaseCard release={cached.release} isInstalled />
      )}
      {cached && !availableRelease && !isCurrent && (
        <Notice
          icon="help-outline"
          title={t("firmware.unrecognizedVersion.title")}
          body={t("firmware.unrecognizedVersion.body", {
            version: cached.release.version,
          })}
        />
      )}
    </ScreenLayout>
  );
}
