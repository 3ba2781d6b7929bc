import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { AppText, NumberStepper } from "@/design-system";
import {
  MAX_DOSE_SEC,
  MIN_DOSE_SEC,
  type Pump,
} from "@/domain/dosing/dose-event";
import { useFormatters } from "@/i18n/locale-provider";
import { formatVolume } from "./dose-text";

type RunTimeStepperProps = {
  pump: Pump;
  runSec: number;
  minSec?: number;
  /** Adds the volume under the run time. */
  flowRateMlPerSec?: number | null;
  onChange: (runSec: number) => void;
  style?: StyleProp<ViewStyle>;
};

export function RunTimeStepper({
  pump,
  runSec,
  minSec = MIN_DOSE_SEC,
  flowRateMlPerSec = null,
  onChange,
  style,
}: RunTimeStepperProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const names = { pump: t(`dosing.pump.${pump}`) };
  return (
    <NumberStepper
      value={runSec}
      min={minSec}
      max={MAX_DOSE_SEC}
      onChange={onChange}
      decrementLabel={t("dosing.shorter", names)}
      incrementLabel={t("dosing.longer", names)}
      style={style}
    >
      <AppText variant="value">
        {t("dosing.seconds", { seconds: runSec })}
      </AppText>
      {flowRateMlPerSec !== null && (
        <AppText variant="detail" color="textSubdued">
          {t("dosing.millilitres", {
            volume: formatVolume(runSec * flowRateMlPerSec, formatters),
          })}
        </AppText>
      )}
    </NumberStepper>
  );
}
