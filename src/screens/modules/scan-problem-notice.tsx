import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppServices } from "@/composition/services-context";
import { Notice } from "@/design-system";
import type { ConnectionFailure } from "@/domain/link/connection-status";
import type { ScanState } from "@/domain/modules/module-scanner";
import { useBluetoothRemedy } from "@/screens/hooks/use-bluetooth-remedy";
import { BluetoothNotice } from "./bluetooth-notice";

type ScanProblemNoticeProps = {
  phase: ScanState["phase"];
  pairingFailure: ConnectionFailure | null;
};

/** Shows the most basic reason why a scan or a connection did not work. */
export function ScanProblemNotice({
  phase,
  pairingFailure,
}: ScanProblemNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { systemSettings } = useAppServices().dependencies;
  if (useBluetoothRemedy()) return <BluetoothNotice />;
  if (phase === "locationOff") {
    return (
      <Notice
        tone="warning"
        icon="location-off"
        title={t("modules.scan.locationOffTitle")}
        body={t("modules.scan.locationOffBody")}
        action={{
          label: t("connection.openSettings"),
          onPress: () => void systemSettings.openLocationSettings(),
        }}
      />
    );
  }
  if (phase === "failed") {
    return (
      <Notice
        tone="error"
        icon="error-outline"
        title={t("modules.scan.failedTitle")}
        body={t("modules.scan.failedBody")}
      />
    );
  }
  return (
    pairingFailure && (
      <Notice
        tone="error"
        icon="bluetooth-disabled"
        title={t(`connection.failure.${pairingFailure}.title`)}
        body={t(`connection.failure.${pairingFailure}.body`)}
      />
    )
  );
}
