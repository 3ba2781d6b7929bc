import { TEST_START_TIME } from "@test/support/fake-timers";
import { MS_PER_HOUR } from "@/domain/common/time";
import { getDisplayUnit } from "@/domain/readings/display-unit";
import { DEFAULT_SETTINGS } from "@/domain/settings/settings";
import { createTranslator } from "@/i18n/create-translator";
import { createFormatters } from "@/i18n/formatters";
import { describeChange } from "../change-text";

const { t } = createTranslator();
const formatters = createFormatters(
  { languageTag: "en-GB", uses24HourClock: true },
  t,
);

it.each([
  ["lastVisit", 20, 6.32, "+0.02 since yesterday"],
  ["lastVisit", 2, 6.1, "−0.20 since 10:00"],
  ["lastVisit", 72, 6.304, "No change since 7 Jan"],
  ["hourAgo", 1, 6.38, "Rising 0.08/h"],
  ["hourAgo", 1, 6.25, "Falling 0.05/h"],
  ["hourAgo", 1, 6.3, "Steady for an hour"],
] as const)(
  "compares %s, pH 6.30 at %d h ago, with %d",
  (kind, ageHours, value, expected) => {
    const takenAt = TEST_START_TIME - ageHours * MS_PER_HOUR;
    const baseline = { kind, takenAt, value: 6.3 };
    const unit = getDisplayUnit("ph", DEFAULT_SETTINGS);

    expect(
      describeChange(value, baseline, unit, t, formatters, TEST_START_TIME),
    ).toBe(expected);
  },
);
