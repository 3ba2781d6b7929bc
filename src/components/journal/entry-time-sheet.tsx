import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { addMinutes } from "date-fns/addMinutes";
import { startOfMinute } from "date-fns/startOfMinute";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, ConfirmationSheet, NumberStepper } from "@/design-system";
import { useFormatters } from "@/i18n/locale-provider";
import { formatDayTitle } from "./day-sections";

const TIME_UNITS = [
  { unit: "day", addSteps: addDays },
  { unit: "hour", addSteps: addHours },
  { unit: "minute", addSteps: addMinutes },
] as const;

type EntryTimeSheetProps = {
  /** Epoch milliseconds. */
  timeMs: number;
  onChange: (timeMs: number) => void;
  onClose: () => void;
};

/** Moves `timeMs` by days, hours and minutes, never past the present. Mount it only while it is open. */
export function EntryTimeSheet({
  timeMs,
  onChange,
  onClose,
}: EntryTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const nowMs = Date.now();
  const isPast = timeMs < startOfMinute(nowMs).getTime();

  return (
    <ConfirmationSheet
      visible
      title={t("journal.timeSheet.title")}
      closeLabel={t("common.close")}
      onClose={onClose}
      primaryAction={{ label: t("common.done"), onPress: onClose }}
    >
      <View accessible aria-live="polite">
        <AppText variant="rowTitle" color="textSubdued" align="center">
          {formatDayTitle(timeMs, nowMs, t, formatters)}
        </AppText>
        <AppText variant="metric" align="center">
          {formatters.formatDate(timeMs, "time")}
        </AppText>
      </View>
      {/* Each stepper's value is a step count relative to `timeMs`. */}
      {TIME_UNITS.map(({ unit, addSteps }) => (
        <NumberStepper
          key={unit}
          value={0}
          min={Number.MIN_SAFE_INTEGER}
          max={isPast ? Number.MAX_SAFE_INTEGER : 0}
          decrementLabel={t(`journal.timeSheet.${unit}.earlier`)}
          incrementLabel={t(`journal.timeSheet.${unit}.later`)}
          onChange={(stepCount) =>
            onChange(
              Math.min(addSteps(timeMs, stepCount).getTime(), Date.now()),
            )
          }
        >
          <AppText variant="rowTitle">
            {t(`journal.timeSheet.${unit}.label`)}
          </AppText>
        </NumberStepper>
      ))}
    </ConfirmationSheet>
  );
}
