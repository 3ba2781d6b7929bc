import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { AdvertisementRow } from "@/components/modules/advertisement-row";
import { ScanPulse } from "@/components/modules/scan-pulse";
import { useAppServices } from "@/composition/services-context";
import {
  Button,
  EmptyState,
  Notice,
  RowGroup,
  ScreenLayout,
} from "@/design-system";
import type { PairingState } from "@/domain/modules/module-pairing";
import { BluetoothNotice } from "./bluetooth-notice";
import { ScanProgress } from "./scan-progress";

type ModuleScanStepProps = {
  header: ReactElement;
  pairingState: Exclude<PairingState, { phase: "naming" }>;
  onOpenModule: (hardwareId: string) => void;
};

export function ModuleScanStep({
  header,
  pairingState,
  onOpenModule,
}: ModuleScanStepProps): ReactElement {
  const { t } = useTranslation();
  const { bluetooth, dependencies, pairing, savedModules, scanner } =
    useAppServices();
  const { phase, endsAtMs, advertisements } = useStore(scanner.store);
  const hasProblem = useStore(
    bluetooth.store,
    ({ problem }) => problem !== null,
  );

  useEffect(() => {
    if (hasProblem) return;
    void scanner.scanModules();
    return () => scanner.resetScan();
  }, [hasProblem, scanner]);

  const rescanModules = (): void => {
    pairing.cancelPairing();
    void scanner.scanModules();
  };
  const selectModule = async (bleDeviceId: string): Promise<void> => {
    scanner.stopScan();
    const hardwareId = await pairing.connectCandidate(bleDeviceId);
    if (hardwareId) onOpenModule(hardwareId);
  };
  const isSearching = phase === "scanning" || phase === "waiting";
  const isEmpty = phase === "finished" && advertisements.length === 0;

  return (
    <ScreenLayout
      header={header}
      footer={
        !isSearching &&
        phase !== "idle" && (
          <Button
            icon="refresh"
            label={t("modules.scan.rescan")}
            variant={advertisements.length > 0 ? "secondary" : "primary"}
            onPress={rescanModules}
          />
        )
      }
    >
      <BluetoothNotice />
      {phase === "locationOff" && (
        <Notice
          tone="warning"
          icon="location-off"
          title={t("modules.scan.locationOffTitle")}
          body={t("modules.scan.locationOffBody")}
          action={{
            label: t("connection.openSettings"),
            onPress: () =>
              void dependencies.systemSettings.openLocationSettings(),
          }}
        />
      )}
      {phase === "failed" && (
        <Notice
          tone="error"
          icon="error-outline"
          title={t("modules.scan.failedTitle")}
          body={t("modules.scan.failedBody")}
        />
      )}
      {pairingState.phase === "failed" && !hasProblem && (
        <Notice
          tone="error"
          icon="bluetooth-disabled"
          title={t(`connection.failure.${pairingState.failure}.title`)}
          body={t(`connection.failure.${pairingState.failure}.body`)}
        />
      )}
      {isEmpty ? (
        <EmptyState
          icon="search-off"
          title={t("modules.scan.emptyTitle")}
          body={t("modules.scan.emptyBody")}
        />
      ) : (
        pairingState.phase !== "failed" && (
          <ScanPulse isActive={phase === "scanning"} />
        )
      )}
      {isSearching && <ScanProgress phase={phase} endsAtMs={endsAtMs} />}
      {advertisements.length > 0 && (
        <RowGroup label={t("modules.scan.nearby")}>
          {advertisements.map((advertisement) => (
            <AdvertisementRow
              key={advertisement.bleDeviceId}
              advertisement={advertisement}
              savedNickname={
                savedModules.findByBleDeviceId(advertisement.bleDeviceId)
                  ?.nickname
              }
              isConnecting={
                pairingState.phase === "connecting" &&
                pairingState.bleDeviceId === advertisement.bleDeviceId
              }
              onPress={() => selectModule(advertisement.bleDeviceId)}
            />
          ))}
        </RowGroup>
      )}
    </ScreenLayout>
  );
}
