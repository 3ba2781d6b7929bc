import { createTranslator } from "../create-translator";
import { createFormatters } from "../formatters";

const NOW_MS = new Date(2027, 0, 10, 12).getTime();
const FRIDAY_EVENING_MS = new Date(2027, 0, 8, 21, 12).getTime();

function createRegionFormatters(
  languageTag: string,
  uses24HourClock: boolean | null = null,
) {
  return createFormatters(
    { languageTag, uses24HourClock },
    createTranslator().t,
  );
}

describe("formatNumber", () => {
  it.each([
    ["en-US", "1200.50"],
    ["de-DE", "1200,50"],
    ["fr-FR", "1200,50"],
    ["de-CH", "1200.50"],
  ])("writes 1200.5 in %s as %s", (languageTag, expected) => {
    expect(createRegionFormatters(languageTag).formatNumber(1200.5, 2)).toBe(
      expected,
    );
  });

  it.each([
    [2, "2.0"],
    [1.25, "1.25"],
  ])("writes %d with one or two decimals as %s", (value, expected) => {
    expect(createRegionFormatters("en-US").formatNumber(value, 2, 1)).toBe(
      expected,
    );
  });

  it("writes a value that rounds to zero without a sign", () => {
    expect(createRegionFormatters("en-US").formatNumber(-0.04, 1)).toBe("0.0");
  });
});

describe("formatDate", () => {
  it.each([
    ["en-US", null, /^9:12\sPM$/],
    ["en-US", true, /^21:12$/],
    ["en-GB", null, /^21:12$/],
    ["en-GB", false, /^9:12\spm$/],
    ["fi-FI", null, /^21\.12$/],
  ])(
    "writes the time in %s with uses24HourClock %s",
    (languageTag, uses24HourClock, expected) => {
      const { formatDate } = createRegionFormatters(
        languageTag,
        uses24HourClock,
      );

      expect(formatDate(FRIDAY_EVENING_MS, "time")).toMatch(expected);
    },
  );
});

describe("formatDay", () => {
  it.each([
    ["en-US", "Jan 8"],
    ["en-GB", "8 Jan"],
    ["de-DE", "8. Jan."],
  ])("writes a day of this year in %s as %s", (languageTag, expected) => {
    const { formatDay } = createRegionFormatters(languageTag);

    expect(formatDay(FRIDAY_EVENING_MS, NOW_MS)).toBe(expected);
  });

  it("adds the year to a day of another year", () => {
    const { formatDay } = createRegionFormatters("en-GB");

    expect(formatDay(new Date(2026, 11, 31).getTime(), NOW_MS)).toBe(
      "31 Dec 2026",
    );
  });
});

it.each([
  ["today 10:05", new Date(2027, 0, 10, 10, 5)],
  ["yesterday 23:59", new Date(2027, 0, 9, 23, 59)],
  ["8 Jan 21:12", new Date(2027, 0, 8, 21, 12)],
])("formatMoment writes %j", (expected, date) => {
  const { formatMoment } = createRegionFormatters("en-GB");

  expect(formatMoment(date.getTime(), NOW_MS)).toBe(expected);
});

it.each([
  [-5, "just now"],
  [0.9, "just now"],
  [59, "59 min ago"],
  [23 * 60, "23 h ago"],
  [24 * 60, "yesterday"],
  [72 * 60, "3 days ago"],
])("formatAge writes an age of %d min as %j", (ageMinutes, expected) => {
  const { formatAge } = createRegionFormatters("en-GB");

  expect(formatAge(NOW_MS - ageMinutes * 60_000, NOW_MS)).toBe(expected);
});
