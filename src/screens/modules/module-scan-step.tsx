import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { AdvertisementRow } from "@/components/modules/advertisement-row";
import { ScanPulse } from "@/components/modules/scan-pulse";
import { useAppServices } from "@/composition/services-context";
import { Button, EmptyState, RowGroup, ScreenLayout } from "@/design-system";
import type { PairingState } from "@/domain/modules/module-pairing";
import { ScanProblemNotice } from "./scan-problem-notice";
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
  const { bluetooth, pairing, savedModules, scanner } = useAppServices();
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
  const isBlocked = hasProblem || phase === "locationOff" || phase === "failed";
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
      <ScanProblemNotice
        phase={phase}
        pairingFailure={
          pairingState.phase === "failed" ? pairingState.failure : null
        }
      />
      {isEmpty && (
        <EmptyState
          icon="search-off"
          title={t("modules.scan.emptyTitle")}
          body={t("modules.scan.emptyBody")}
        />
      )}
      {isBlocked && (
        <EmptyState
          icon="sensors-off"
          title={t("modules.scan.blockedTitle")}
          body={t("modules.scan.blockedBody")}
        />
      )}
      {!isEmpty && !isBlocked && pairingState.phase !== "failed" && (
        <ScanPulse isActive={phase === "scanning"} />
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
