import {
  type AdviceOverrides,
  createAdviceContext,
  createPastDose,
  createReading,
} from "@test/support/dose-advice";
import { TEST_START_TIME } from "@test/support/fake-timers";
import { PUMPS, type Pump } from "@/domain/dosing/dose-event";
import { findSafeguards } from "../safeguards";

const HOUR_SEC = 3600;

function findDoseSafeguards(
  pump: Pump,
  runSec: number,
  overrides: AdviceOverrides = {},
) {
  return findSafeguards(createAdviceContext(overrides), { pump, runSec });
}

function findKinds(...parameters: Parameters<typeof findDoseSafeguards>) {
  return findDoseSafeguards(...parameters).map(({ kind }) => kind);
}

function createResponse(
  runSec: number,
  valueBefore: number,
  valueAfter: number,
) {
  return { pump: "phDown", runSec, valueBefore, valueAfter } as const;
}

it.each(PUMPS)("finds none for an ordinary %s dose", (pump) => {
  expect(findDoseSafeguards(pump, 5)).toEqual([]);
});

it("names every reason that applies", () => {
  const doses = [
    createPastDose("phDown", 60, 200),
    createPastDose("phDown", 60, 10),
  ];
  const reading = createReading({ ph: 5.2, ecMsCm: 0.1 });

  expect(findKinds("phDown", 1, { doses, reading })).toEqual([
    "mixing",
    "wrongDirection",
    "lowEc",
    "dailyLimit",
  ]);
});

describe("mixing", () => {
  it.each([
    [72, [{ kind: "mixing", remainingMs: 228_000 }]],
    [299, [{ kind: "mixing", remainingMs: 1000 }]],
    [300, []],
  ])("counts 5 minutes from a dose that ended %i s ago", (ageSec, expected) => {
    const doses = [createPastDose("phDown", 4, ageSec)];

    expect(findDoseSafeguards("phDown", 4, { doses })).toMatchObject(expected);
  });

  it.each([
    ["phUp", "phDown", ["mixing"]],
    ["nutrient", "phDown", ["mixing"]],
    ["nutrient", "nutrient", ["mixing"]],
    ["phDown", "nutrient", []],
  ] as const)("after %s, finds for %s: %j", (earlier, pump, expected) => {
    expect(
      findKinds(pump, 1, { doses: [createPastDose(earlier, 4, 10)] }),
    ).toEqual(expected);
  });

  it.each([
    ["phAdjusted", "phUp", ["mixing"]],
    ["phAdjusted", "nutrient", []],
    ["nutrientAdjusted", "nutrient", ["mixing"]],
    ["topUp", "nutrient", []],
  ] as const)("after a %s entry, finds for %s: %j", (kind, pump, expected) => {
    const occurredAt = TEST_START_TIME - 60_000;
    const disturbances = [{ kind, occurredAt, storedOccurredAt: occurredAt }];

    expect(findKinds(pump, 1, { disturbances })).toEqual(expected);
  });

  it("counts an unconfirmed dose as given in full", () => {
    const dose = createPastDose("phDown", 60, 290, {
      result: "failed",
      actualSec: 0,
    });

    expect(findKinds("phDown", 1, { doses: [dose] })).toEqual(["mixing"]);
  });

  it("limits remainingMs to the mixing time for a dose in the future", () => {
    const doses = [createPastDose("phDown", 4, -HOUR_SEC)];

    expect(findDoseSafeguards("phDown", 1, { doses })).toMatchObject([
      { remainingMs: 300_000 },
    ]);
  });
});

describe("direction", () => {
  it.each([
    ["phUp", { ph: 6.51 }, ["wrongDirection"]],
    ["phUp", { ph: 6.504 }, []],
    ["phDown", { ph: 6.9 }, []],
    ["phDown", { ph: 5.49 }, ["wrongDirection"]],
    ["nutrient", { ecMsCm: 2.1 }, ["wrongDirection"]],
  ] as const)("for %s at %j finds %j", (pump, values, expected) => {
    expect(findKinds(pump, 1, { reading: createReading(values) })).toEqual(
      expected,
    );
  });
});

describe("probes", () => {
  const reading = createReading({ ph: null });

  it.each([
    ["stale", { reading: null }],
    ["probeError", { reading }],
    [
      "outOfReservoir",
      { reading, excludedSensors: { ph: true, ec: false, temp: false } },
    ],
  ])("reports the cause %s", (cause, overrides) => {
    expect(findDoseSafeguards("phUp", 1, overrides)).toEqual([
      { kind: "noReading", cause },
    ]);
  });

  it("ignores an error of the other pump's probe", () => {
    expect(findDoseSafeguards("nutrient", 1, { reading })).toEqual([]);
  });

  it.each([
    [0.19, ["lowEc"]],
    [0.2, []],
  ])("at %f mS/cm finds %j", (ecMsCm, expected) => {
    expect(
      findKinds("phUp", 1, { reading: createReading({ ecMsCm }) }),
    ).toEqual(expected);
  });
});

describe("24-hour limit", () => {
  const doses = [
    createPastDose("phDown", 60, 25 * HOUR_SEC),
    createPastDose("phUp", 60, 3 * HOUR_SEC),
    createPastDose("phDown", 60, 2 * HOUR_SEC, {
      result: "failed",
      actualSec: 0,
    }),
    createPastDose("phDown", 60, HOUR_SEC, {
      result: "stopped",
      actualSec: 50,
    }),
  ];

  it.each([
    [10, []],
    [11, [{ kind: "dailyLimit", usedSec: 110, limitSec: 120 }]],
  ])("with 110 s counted, finds for %i s: %j", (runSec, expected) => {
    expect(findDoseSafeguards("phDown", runSec, { doses })).toEqual(expected);
  });
});

describe("no effect", () => {
  it.each([
    [
      "30 s moved 0.04",
      [createResponse(20, 6.42, 6.4), createResponse(10, 6.44, 6.42)],
      ["noEffect"],
    ],
    ["30 s moved 0.05", [createResponse(30, 6.45, 6.4)], []],
    ["29 s moved nothing", [createResponse(29, 6.4, 6.4)], []],
    [
      "30 s moved it the wrong way",
      [createResponse(30, 6.3, 6.4)],
      ["noEffect"],
    ],
    [
      "the latest dose worked again",
      [createResponse(5, 6.4, 6.2), createResponse(60, 6.4, 6.4)],
      [],
    ],
  ])("when %s", (_, responses, expected) => {
    expect(findKinds("phDown", 1, { responses })).toEqual(expected);
  });
});

describe("overshoot", () => {
  const responses = [createResponse(4, 6.8, 6.4)];

  it.each([
    [5, []],
    [6, [{ kind: "overshoot", expectedValue: expect.closeTo(5.4) }]],
  ])(
    "at pH 6.00 and 0.1 per second, finds for %i s: %j",
    (runSec, expected) => {
      expect(findDoseSafeguards("phDown", runSec, { responses })).toEqual(
        expected,
      );
    },
  );

  it("includes the runs that are still mixing", () => {
    const doses = [createPastDose("phDown", 4, 5, { valueBefore: 6 })];

    expect(findKinds("phDown", 2, { responses, doses })).toEqual([
      "mixing",
      "overshoot",
    ]);
  });
});
