import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  useAppServices,
  useModuleServices,
} from "@/composition/services-context";
import { AppText, Button, type ColorName } from "@/design-system";
import { useFocusedStore } from "@/screens/hooks/use-focused-store";

/** The next step towards an update: Download, Reconnect or Update. */
export function UpdateActions(): ReactElement {
  const { t } = useTranslation();
  const { firmwareReleases } = useAppServices();
  const { availability, firmwareUpdater, link } = useModuleServices();
  const { state, failure } = useFocusedStore(link.store, (status) => status);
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
  if (blockReason === "notConnected") {
    const reconnectHint =
      failure && failure !== "unreachable"
        ? t(`connection.failure.${failure}.body`)
        : t("firmware.reconnectHint");
    return (
      <>
        <ActionHint text={reconnectHint} />
        <Button
          icon="bluetooth-searching"
          label={t("connection.reconnect")}
          isLoading={state !== "disconnected"}
          onPress={() => void link.connectModule()}
        />
      </>
    );
  }
  const hint =
    blockReason && !isBusy
      ? t("firmware.blockedHint", {
          reason: t(`connection.blocked.${blockReason}`),
        })
      : t("firmware.restartWarning");
  return (
    <>
      <ActionHint text={hint} color="warning" />
      <Button
        label={t("firmware.update")}
        disabled={blockReason !== null}
        isLoading={isBusy}
        onPress={() => void firmwareUpdater.startUpdate()}
      />
    </>
  );
}

function ActionHint({
  text,
  color = "textSubdued",
}: {
  text: string;
  color?: ColorName;
}): ReactElement {
  return (
    <AppText variant="captionStrong" color={color} align="center">
      {text}
    </AppText>
  );
}
