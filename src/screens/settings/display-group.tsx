import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppServices } from "@/composition/services-context";
import { ListRow, RowGroup, SegmentedPicker } from "@/design-system";
import { TEMP_UNITS } from "@/domain/readings/display-unit";
import { THEMES } from "@/domain/settings/settings";
import { useSettings } from "@/screens/hooks/use-settings";
import { NutrientUnitSheet } from "./nutrient-unit-sheet";
import { useSaveFailureSnackbar } from "./use-save-failure-snackbar";

export function DisplayGroup(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useAppServices();
  const showSaveFailure = useSaveFailureSnackbar();
  const { tempUnit, nutrientUnit, theme } = useSettings((state) => state);
  const [isUnitSheetOpen, setIsUnitSheetOpen] = useState(false);

  return (
    <>
      <RowGroup label={t("settings.display.label")}>
        <ListRow
          title={t("settings.display.temperature")}
          trailing={
            <SegmentedPicker
              isInset
              accessibilityLabel={t("settings.display.temperature")}
              options={TEMP_UNITS.map((value) => ({
                value,
                label: t(`readings.unit.${value}`),
              }))}
              value={tempUnit}
              onChange={(value) =>
                settings.saveSetting("tempUnit", value).catch(showSaveFailure)
              }
            />
          }
        />
        <ListRow
          title={t("settings.display.nutrients")}
          value={t(`settings.nutrientUnit.name.${nutrientUnit}`)}
          onPress={() => setIsUnitSheetOpen(true)}
        />
        <ListRow
          title={t("settings.display.theme")}
          trailing={
            <SegmentedPicker
              isInset
              accessibilityLabel={t("settings.display.theme")}
              options={THEMES.map((value) => ({
                value,
                label: t(`settings.display.themes.${value}`),
              }))}
              value={theme}
              onChange={(value) =>
                settings.saveSetting("theme", value).catch(showSaveFailure)
              }
            />
          }
        />
      </RowGroup>
      {isUnitSheetOpen && (
        <NutrientUnitSheet onClose={() => setIsUnitSheetOpen(false)} />
      )}
    </>
  );
}
