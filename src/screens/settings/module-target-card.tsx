import omit from "lodash/omit";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { BandSheet } from "@/components/settings/band-sheet";
import { formatBandWithUnit } from "@/components/settings/band-text";
import { formatPublishedPh } from "@/components/settings/crop-text";
import { TargetCard } from "@/components/settings/target-card";
import { useAppServices } from "@/composition/services-context";
import type { Sensor } from "@/domain/readings/sensor";
import type { TargetBands } from "@/domain/readings/target-band";
import { findCrop } from "@/domain/settings/crops";
import { getBandSource } from "@/domain/settings/module-targets";
import { getDefaultBands } from "@/domain/settings/settings";
import { useFormatters } from "@/i18n/locale-provider";
import {
  useSavedModule,
  useTargetBands,
} from "@/screens/hooks/use-saved-module";
import { useSensorFormat } from "@/screens/hooks/use-sensor-format";
import { useSettings } from "@/screens/hooks/use-settings";

export function ModuleTargetCard({ sensor }: { sensor: Sensor }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const format = useSensorFormat(sensor);
  const { savedModules } = useAppServices();
  const module = useSavedModule();
  const band = useTargetBands()[sensor];
  const defaultBand = useSettings(getDefaultBands)[sensor];
  const [isEditing, setIsEditing] = useState(false);

  const source = getBandSource(module, sensor);
  const crop = findCrop(module.cropId);
  const defaultBandText = formatBandWithUnit(defaultBand, format);
  const notes: string[] = [
    source === "default"
      ? t("settings.targets.followsDefault")
      : t("settings.targets.defaultBand", { band: defaultBandText }),
  ];
  if (crop && sensor === "ph") {
    notes.push(
      t("settings.targets.cropHint", {
        crop: t(`settings.crop.name.${crop.id}`),
        ph: formatPublishedPh(crop, formatters),
      }),
    );
  }

  const saveBands = (targetBands: Partial<TargetBands>): Promise<void> =>
    savedModules.updateModule(module.hardwareId, { targetBands });
  const resetAction = {
    label: t("settings.targets.useDefault", { band: defaultBandText }),
    onReset: () => saveBands(omit(module.targetBands, sensor)),
  };

  return (
    <>
      <TargetCard
        sensor={sensor}
        format={format}
        band={band}
        source={source}
        notes={notes}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <BandSheet
          title={t(`settings.targets.sheetTitle.${sensor}`)}
          body={t("settings.targets.sheetBody", { nickname: module.nickname })}
          sensor={sensor}
          format={format}
          band={band}
          onSave={(nextBand) =>
            saveBands({ ...module.targetBands, [sensor]: nextBand })
          }
          resetAction={source === "default" ? undefined : resetAction}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
