import { useTranslation } from "react-i18next";
import type { RowFormat } from "@/components/journal/row-view";
import { useFormatters } from "@/i18n/locale-provider";
import { useSensorFormat } from "@/screens/hooks/use-sensor-format";

export function useRowFormat(): RowFormat {
  return {
    t: useTranslation().t,
    formatters: useFormatters(),
    sensorFormats: { ph: useSensorFormat("ph"), ec: useSensorFormat("ec") },
  };
}
