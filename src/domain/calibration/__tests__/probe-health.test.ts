import { MS_PER_DAY } from "@/domain/common/time";
import type { CalibrationRecord } from "../calibration-record";
import { assessProbeHealth } from "../probe-health";
import { summarizeProbe } from "../probe-summary";
import { createRecord } from "./create-record";

const IDEAL_SLOPE_AT_25_C = 59.16;

function createPhRecord(
  slopeMvPerPh: number,
  offsetMv: number,
  overrides: Partial<CalibrationRecord> = {},
) {
  return createRecord(
    [
      [7, offsetMv],
      [4, offsetMv + 3 * slopeMvPerPh],
    ],
    overrides,
  );
}

function createEcRecord(slope: number, overrides: Partial<CalibrationRecord>) {
  return createRecord(
    [
      [1.413, 1.413 * slope],
      [12.88, 12.88 * slope],
    ],
    { probe: "ec", ...overrides },
  );
}

describe("a raw pH electrode", () => {
  it.each([
    [84, "replace"],
    [85, "clean"],
    [89, "clean"],
    [90, "good"],
    [105, "good"],
    [106, "clean"],
    [110, "clean"],
    [111, "replace"],
  ])("grades a slope of %d percent as %s", (slopePercent, grade) => {
    const record = createPhRecord(
      (IDEAL_SLOPE_AT_25_C * slopePercent) / 100,
      0,
    );

    expect(assessProbeHealth(record, [])).toMatchObject({
      grade,
      slopePercent,
    });
  });

  it.each([
    [-60.1, "replace"],
    [-60, "clean"],
    [-30, "good"],
    [30, "good"],
    [30.1, "clean"],
    [60, "clean"],
    [60.1, "replace"],
    [200, "replace"],
  ])("grades an offset of %d mV as %s", (offsetMv, grade) => {
    const record = createPhRecord(IDEAL_SLOPE_AT_25_C, offsetMv);

    expect(assessProbeHealth(record, [])).toMatchObject({ grade, offsetMv });
  });

  it.each([
    [10, 100],
    [25, 95],
    [null, 95],
  ])(
    "at tempC %s rates 56.18 mV per pH as %d percent",
    (tempC, slopePercent) => {
      const record = createPhRecord(56.18, 0, { tempC });

      expect(assessProbeHealth(record, [])?.slopePercent).toBe(slopePercent);
    },
  );

  it("computes the offset at pH 7 from a pH 6.86 buffer", () => {
    const record = createRecord([
      [6.86, 8.28],
      [4, 177.48],
    ]);

    expect(assessProbeHealth(record, [])?.offsetMv).toBeCloseTo(0);
  });

  it("grades a slope in the wrong direction as replace", () => {
    const record = createPhRecord(-IDEAL_SLOPE_AT_25_C, 0);

    expect(assessProbeHealth(record, [])?.grade).toBe("replace");
  });
});

describe("a single point", () => {
  it.each([
    [5, null],
    [45, "clean"],
    [70, "replace"],
  ])("at %d mV has no slope and the grade %s", (offsetMv, grade) => {
    expect(assessProbeHealth(createRecord([[7, offsetMv]]), [])).toEqual({
      basis: "offsetOnly",
      grade,
      slopePercent: null,
      offsetMv,
    });
  });

  it.each([
    ["an EC probe", createRecord([[1.413, 150]], { probe: "ec" })],
    ["an amplified board", createRecord([[7, 1500]])],
  ])("does not grade %s", (_, record) => {
    const history = [createEcRecord(220, { completedAt: 1 })];

    expect(assessProbeHealth(record, history)?.grade).toBeNull();
  });

  it("is not assessed in an unfinished multi-point calibration", () => {
    const record = createRecord([[7, 70]], { mode: "multi" });

    expect(assessProbeHealth(record, [])).toBeNull();
  });
});

describe("a comparison with the first calibration", () => {
  it("does not grade the first calibration of an amplified board", () => {
    const history = [createPhRecord(58, 0, { completedAt: 1 })];

    expect(assessProbeHealth(createPhRecord(175, 1500), history)).toMatchObject(
      { basis: "noBaseline", grade: null },
    );
  });

  it("grades an amplified board by its first slope", () => {
    const history = [createPhRecord(175, 1500, { completedAt: 1 })];

    expect(assessProbeHealth(createPhRecord(154, 1500), history)).toMatchObject(
      { grade: "clean", slopePercent: 88 },
    );
  });

  it.each([
    [190, 95, "good"],
    [160, 80, "clean"],
    [120, 60, "replace"],
  ])(
    "rates an EC slope of %d as %d percent of the first successful one: %s",
    (slope, slopePercent, grade) => {
      const history = [
        createEcRecord(150, { completedAt: 3 }),
        createEcRecord(200, { completedAt: 2 }),
        createEcRecord(500, { completedAt: 1, status: "cancelled" }),
      ];

      expect(
        assessProbeHealth(createEcRecord(slope, {}), history),
      ).toMatchObject({ grade, slopePercent });
    },
  );

  it("ignores calibrations from before the probe was replaced", () => {
    const history = [
      createEcRecord(100, { completedAt: 2, isNewProbe: true }),
      createEcRecord(200, { completedAt: 1 }),
    ];

    expect(
      assessProbeHealth(createEcRecord(100, {}), history)?.slopePercent,
    ).toBe(100);
  });
});

describe("summarizeProbe", () => {
  it.each([
    [29.9, false],
    [30, true],
  ])("after %d days has isDue %s", (ageDays, isDue) => {
    const history = [createPhRecord(58, 0, { completedAt: 0 })];

    expect(summarizeProbe("ph", history, ageDays * MS_PER_DAY).isDue).toBe(
      isDue,
    );
  });

  it("keeps the grade of a worn probe whose calibration was cancelled", () => {
    const history = [
      createPhRecord(40, 0, { completedAt: 2, status: "cancelled" }),
      createPhRecord(58, 0, { completedAt: 1 }),
    ];

    expect(summarizeProbe("ph", history, 3)).toMatchObject({
      grade: "replace",
      calibratedAt: 1,
    });
  });
});
