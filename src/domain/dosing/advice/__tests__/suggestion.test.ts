import {
  type AdviceOverrides,
  createAdviceContext,
  createPastDose,
  createReading,
} from "@test/support/dose-advice";
import type { Reading } from "@/domain/readings/reading";
import { DEFAULT_TARGET_BANDS } from "@/domain/readings/target-band";
import { suggestNextStep } from "../suggestion";

function getSuggestion(
  values: Partial<Reading>,
  overrides: AdviceOverrides = {},
) {
  return suggestNextStep(
    createAdviceContext({ reading: createReading(values), ...overrides }),
  );
}

function createResponse(runSec: number, phDrop: number) {
  return {
    pump: "phDown",
    runSec,
    valueBefore: 7,
    valueAfter: 7 - phDrop,
  } as const;
}

it.each([
  ["pH above the band", { ph: 6.8 }, "phDown"],
  ["pH below the band", { ph: 5.2 }, "phUp"],
  ["low EC before ordinary pH", { ph: 7, ecMsCm: 0.9 }, "nutrient"],
  ["pH above 7 before low EC", { ph: 7.1, ecMsCm: 0.9 }, "phDown"],
  ["pH below 5 before high EC", { ph: 4.9, ecMsCm: 2.4 }, "phUp"],
  ["low EC despite a pH probe error", { ph: null, ecMsCm: 0.9 }, "nutrient"],
])("suggests a 1 s test dose for %s", (_, values, pump) => {
  expect(getSuggestion(values)).toEqual({ kind: "testDose", pump, runSec: 1 });
});

it("suggests water for high EC", () => {
  expect(getSuggestion({ ph: 6.8, ecMsCm: 2.4 })).toEqual({ kind: "addWater" });
});

it.each([
  ["both readings are in band", {}, {}],
  ["the probes are unplugged", { ph: 7, ecMsCm: 0, tempC: null }, {}],
  ["the reading is stale", {}, { reading: null }],
  [
    "a dose is mixing",
    { ph: 6.8 },
    { doses: [createPastDose("phDown", 1, 60)] },
  ],
  [
    "the limit is used up",
    { ph: 6.8 },
    { doses: [createPastDose("phDown", 120, 3600)] },
  ],
  [
    "the pump has no effect",
    { ph: 6.8 },
    { responses: [createResponse(30, 0.01)] },
  ],
])("suggests nothing when %s", (_, values, overrides) => {
  expect(getSuggestion(values, overrides)).toBeNull();
});

it.each([
  ["pH", { ph: 6.8, phStable: false }],
  ["EC, which comes first,", { ph: 6.8, ecMsCm: 0.9, ecStable: false }],
])("waits while %s is settling", (_, values) => {
  expect(getSuggestion(values)).toEqual({ kind: "awaitStableReading" });
});

it("aims a quarter of the way into the band", () => {
  const responses = [createResponse(4, 0.4), createResponse(2, 0.2)];

  expect(getSuggestion({ ph: 6.85 }, { responses })).toEqual({
    kind: "dose",
    pump: "phDown",
    runSec: 6,
    expectedValue: expect.closeTo(6.25),
    responseCount: 2,
  });
});

it("uses the latest response when it is stronger than the mean", () => {
  const responses = [createResponse(3, 0.6), createResponse(20, 0.4)];

  expect(getSuggestion({ ph: 6.85 }, { responses })).toMatchObject({
    runSec: 3,
  });
});

it.each([
  [
    "twice the longest measured dose",
    { responses: [createResponse(3, 0.03)] },
    6,
  ],
  [
    "twice a dose with no visible effect",
    { responses: [createResponse(1, -0.01)] },
    2,
  ],
  ["60 s", { responses: [createResponse(50, 0.1)] }, 60],
  [
    "the rest of the 24-hour limit",
    {
      responses: [createResponse(50, 0.1)],
      doses: [createPastDose("phDown", 113, 3600)],
    },
    7,
  ],
])("caps runSec at %s", (_, overrides, runSec) => {
  expect(getSuggestion({ ph: 7.5 }, overrides)).toMatchObject({
    kind: "dose",
    runSec,
  });
});

it("rounds down when rounding up would cross a narrow band", () => {
  const bands = { ...DEFAULT_TARGET_BANDS, ph: { min: 5.8, max: 6 } };

  expect(
    getSuggestion({ ph: 6.75 }, { bands, responses: [createResponse(1, 0.5)] }),
  ).toMatchObject({ runSec: 1 });
});

it("keeps pH Down from crossing the band at twice the measured response", () => {
  const bands = { ...DEFAULT_TARGET_BANDS, ph: { min: 5.5, max: 6 } };

  expect(
    getSuggestion({ ph: 6.8 }, { bands, responses: [createResponse(10, 1)] }),
  ).toMatchObject({ runSec: 6, expectedValue: expect.closeTo(6.2) });
});

it("says to dilute when 1 s would cross the band", () => {
  expect(
    getSuggestion({ ph: 6.6 }, { responses: [createResponse(1, 1.2)] }),
  ).toEqual({ kind: "dilute", pump: "phDown" });
});
