import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { BandSheet } from "@/components/settings/band-sheet";
import { formatBandWithUnit } from "@/components/settings/band-text";
import { useAppServices } from "@/composition/services-context";
import { ListRow } from "@/design-system";
import type { Sensor } from "@/domain/readings/sensor";
import { useSensorFormat } from "@/screens/hooks/use-sensor-format";
import { useSettings } from "@/screens/hooks/use-settings";

export function DefaultTargetRow({ sensor }: { sensor: Sensor }): ReactElement {
  const { t } = useTranslation();
  const { settings } = useAppServices();
  const format = useSensorFormat(sensor);
  const settingName = `${sensor}Band` as const;
  const band = useSettings((state) => state[settingName]);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListRow
        title={t(`readings.sensor.${sensor}`)}
        value={formatBandWithUnit(band, format)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <BandSheet
          title={t(`settings.defaultTargets.sheetTitle.${sensor}`)}
          body={t("settings.defaultTargets.sheetBody")}
          sensor={sensor}
          format={format}
          band={band}
          onSave={(nextBand) => settings.saveSetting(settingName, nextBand)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
