import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppServices } from "@/composition/services-context";
import { AppText, Button, LinearProgress, Notice } from "@/design-system";
import { useConnectionState } from "@/screens/hooks/use-connection-state";
import { useFocusedStore } from "@/screens/hooks/use-focused-store";
import { useKeepAwake } from "@/screens/hooks/use-keep-awake";

/** The state of the release's file on the phone. */
export function DownloadStatus(): ReactElement {
  const { t } = useTranslation();
  const { firmwareReleases } = useAppServices();
  const isConnected = useConnectionState() === "connected";
  const { cached, imageProgress, imageFailure } = useFocusedStore(
    firmwareReleases.store,
    (state) => state,
  );
  useKeepAwake(imageProgress !== null);

  if (imageProgress) {
    const percent = Math.floor(imageProgress.fraction * 100);
    return (
      <>
        <LinearProgress
          tone="temperature"
          progress={imageProgress.fraction}
          accessibilityLabel={t("firmware.stage.download")}
        />
        <AppText variant="detail" color="textSubdued">
          {t("firmware.release.downloading", { percent })}
        </AppText>
      </>
    );
  }
  if (cached?.isDownloaded) {
    return (
      <Notice
        tone="positive"
        icon="download-done"
        title={t("firmware.release.downloaded")}
      />
    );
  }
  return (
    <>
      {imageFailure && (
        <Notice
          tone="error"
          icon="error-outline"
          title={t(`firmware.failure.${imageFailure}.title`)}
          body={t(`firmware.failure.${imageFailure}.body`)}
        />
      )}
      {isConnected && (
        <Button
          variant="secondary"
          size="compact"
          icon="download"
          label={t("firmware.release.downloadForLater")}
          onPress={() => void firmwareReleases.prepareImage()}
        />
      )}
    </>
  );
}
