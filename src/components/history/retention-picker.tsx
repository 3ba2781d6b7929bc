import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, NumberStepper, SegmentedPicker } from "@/design-system";
import { RETENTION_DAYS_RANGE } from "@/domain/settings/settings";

const PRESET_DAY_COUNTS = [7, 14, 30, 60, 90];

export function RetentionPicker({
  dayCount,
  onChange,
}: {
  dayCount: number;
  onChange: (dayCount: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <NumberStepper
        {...RETENTION_DAYS_RANGE}
        value={dayCount}
        onChange={onChange}
        decrementLabel={t("history.retention.fewerDays")}
        incrementLabel={t("history.retention.moreDays")}
      >
        <AppText variant="value">
          {t("history.log.days", { count: dayCount })}
        </AppText>
      </NumberStepper>
      <SegmentedPicker
        isInset
        accessibilityLabel={t("history.retention.presets")}
        options={PRESET_DAY_COUNTS.map((count) => ({
          value: count,
          label: t("history.retention.preset", { count }),
          accessibilityLabel: t("history.log.days", { count }),
        }))}
        value={dayCount}
        onChange={onChange}
      />
      <AppText color="textSubdued">{t("history.retention.body")}</AppText>
    </>
  );
}
