import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type KeyboardTypeOptions, Platform, StyleSheet } from "react-native";
import type { SensorFormat } from "@/components/readings/sensor-format";
import { TextField } from "@/design-system";
import { convertToDisplay } from "@/domain/readings/display-unit";
import { PHYSICAL_RANGES, type Sensor } from "@/domain/readings/sensor";
import type { BandLimit, LimitProblem } from "@/domain/settings/band-input";
import { useFormatters } from "@/i18n/locale-provider";

type BandLimitFieldProps = Pick<
  ComponentProps<typeof TextField>,
  "value" | "onChangeText" | "onSubmitEditing"
> & {
  limit: BandLimit;
  sensor: Sensor;
  format: SensorFormat;
  problem: LimitProblem | undefined;
};

/** The decimal pad has no minus sign. */
const SIGNED_KEYBOARD: KeyboardTypeOptions =
  Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

export function BandLimitField({
  limit,
  sensor,
  format,
  problem,
  ...inputProps
}: BandLimitFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const minValue = convertToDisplay(PHYSICAL_RANGES[sensor].min, format.unit);
  const maxValue = convertToDisplay(PHYSICAL_RANGES[sensor].max, format.unit);
  const label = t(`settings.band.${limit}`);
  const unit = format.unitLabel;

  const describeProblem = (limitProblem: LimitProblem): string => {
    if (limitProblem === "notAboveMin") return t("settings.band.notAboveMin");
    if (limitProblem === "outOfRange") {
      return t("settings.band.outOfRange", {
        min: formatNumber(minValue),
        max: formatNumber(maxValue),
      });
    }
    return t(`common.numberProblem.${limitProblem}`);
  };

  return (
    <TextField
      {...inputProps}
      label={unit ? t("settings.band.labelWithUnit", { label, unit }) : label}
      error={problem && describeProblem(problem)}
      keyboardType={minValue < 0 ? SIGNED_KEYBOARD : "decimal-pad"}
      returnKeyType="done"
      selectTextOnFocus
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
