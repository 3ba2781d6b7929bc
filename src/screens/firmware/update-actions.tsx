import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  useAppServices,
  useModuleServices,
} from "@/composition/services-context";
import { AppText, Button } from "@/design-system";
import { useFocusedStore } from "@/screens/hooks/use-focused-store";

/** Update, or Download while the module is out of reach and the phone has no file. */
export function UpdateActions(): ReactElement {
  const { t } = useTranslation();
  const { firmwareReleases } = useAppServices();
  const { availability, firmwareUpdater } = useModuleServices();
  const { blockReason } = useFocusedStore(availability.store, (state) => state);
  const isBusy = useFocusedStore(
    firmwareUpdater.store,
    (state) => state.isBusy,
  );
  const { isDownloaded, isDownloading } = useFocusedStore(
    firmwareReleases.store,
    ({ cached, imageProgress }) => ({
      isDownloaded: cached?.isDownloaded,
      isDownloading: imageProgress !== null,
    }),
  );

  if (blockReason === "notConnected" && !isDownloaded) {
    return (
      <>
        <ActionHint text={t("firmware.downloadHint")} />
        <Button
          icon="download"
          label={t("firmware.release.download")}
          isLoading={isDownloading}
          onPress={() => void firmwareReleases.prepareImage()}
        />
      </>
    );
  }
  const hint = blockReason
    ? t("firmware.blockedHint", {
        reason: t(`connection.blocked.${blockReason}`),
      })
    : t("firmware.restartWarning");
  return (
    <>
      <ActionHint text={hint} />
      <Button
        label={t("firmware.update")}
        disabled={blockReason !== null}
        isLoading={isBusy}
        onPress={() => void firmwareUpdater.startUpdate()}
      />
    </>
  );
}

function ActionHint({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="captionStrong" color="textSubdued" align="center">
      {text}
    </AppText>
  );
}
