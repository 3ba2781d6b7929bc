import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { createSensorFormat } from "@/components/readings/sensor-format";
import { useAppServices } from "@/composition/services-context";
import { AppText, BottomSheet, OptionList } from "@/design-system";
import { getDisplayUnit, NUTRIENT_UNITS } from "@/domain/readings/display-unit";
import { useFormatters } from "@/i18n/locale-provider";
import { useSettings } from "@/screens/hooks/use-settings";
import { useSaveFailureSnackbar } from "./use-save-failure-snackbar";

/** Mount it only while it is open. */
export function NutrientUnitSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { settings } = useAppServices();
  const showSaveFailure = useSaveFailureSnackbar();
  const { tempUnit, nutrientUnit, ecBand } = useSettings((state) => state);

  const options = NUTRIENT_UNITS.map((value) => {
    const unit = getDisplayUnit("ec", { tempUnit, nutrientUnit: value });
    const band = createSensorFormat(unit, formatters, t).formatBand(ecBand);
    return {
      value,
      label: t(`settings.nutrientUnit.name.${value}`),
      detail: t("settings.nutrientUnit.example", { band }),
    };
  });

  return (
    <BottomSheet
      visible
      title={t("settings.nutrientUnit.title")}
      closeLabel={t("common.close")}
      onClose={onClose}
    >
      <AppText color="textSubdued">{t("settings.nutrientUnit.body")}</AppText>
      <OptionList
        accessibilityLabel={t("settings.nutrientUnit.title")}
        options={options}
        value={nutrientUnit}
        onChange={(value) =>
          settings
            .saveSetting("nutrientUnit", value)
            .then(onClose, showSaveFailure)
        }
      />
    </BottomSheet>
  );
}
