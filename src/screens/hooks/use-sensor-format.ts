import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import {
  createSensorFormat,
  type SensorFormat,
} from "@/components/readings/sensor-format";
import { getDisplayUnit } from "@/domain/readings/display-unit";
import type { Sensor } from "@/domain/readings/sensor";
import { useFormatters } from "@/i18n/locale-provider";
import { useSettings } from "./use-settings";

export function useSensorFormat(sensor: Sensor): SensorFormat {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const unit = useSettings((settings) => getDisplayUnit(sensor, settings));
  return useMemo(
    () => createSensorFormat(unit, formatters, t),
    [unit, formatters, t],
  );
}
