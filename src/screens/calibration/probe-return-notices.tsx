import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useModuleServices } from "@/composition/services-context";
import { Notice } from "@/design-system";
import { PROBES } from "@/domain/calibration/calibration-record";
import { useFocusedStore } from "@/screens/hooks/use-focused-store";

/** One notice for each probe that a calibration took out of the reservoir. */
export function ProbeReturnNotices(): ReactElement {
  const { t } = useTranslation();
  const { calibration, liveReadings } = useModuleServices();
  const probes = useFocusedStore(liveReadings.store, ({ excludedSensors }) =>
    PROBES.filter((probe) => excludedSensors[probe]),
  );
  return (
    <>
      {probes.map((probe) => (
        <Notice
          key={probe}
          tone="warning"
          icon="science"
          title={t("calibration.probeReturn.title", {
            probe: t(`readings.sensor.${probe}`),
          })}
          body={t("calibration.probeReturn.body")}
          action={{
            label: t("calibration.probeReturn.confirm"),
            onPress: () => calibration.markProbeReturned(probe),
          }}
        />
      ))}
    </>
  );
}
