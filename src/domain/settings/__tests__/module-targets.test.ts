import { findCrop } from "../crops";
import { applyCrop, getBandSource } from "../module-targets";

const BASIL_BAND = { min: 1, max: 1.6 };
const CUSTOM_BAND = { min: 5.8, max: 6.2 };

describe("applyCrop", () => {
  it("sets the crop's EC band and keeps the pH band", () => {
    const targets = { cropId: null, targetBands: { ph: CUSTOM_BAND } };

    expect(applyCrop(targets, findCrop("tomato"))).toEqual({
      cropId: "tomato",
      targetBands: { ph: CUSTOM_BAND, ec: { min: 2, max: 4 } },
    });
  });

  it("removes the crop's EC band with the crop", () => {
    const targets = { cropId: "basil", targetBands: { ec: BASIL_BAND } };

    expect(applyCrop(targets, undefined)).toEqual({
      cropId: null,
      targetBands: {},
    });
  });

  it("keeps a custom EC band when the crop is removed", () => {
    const targets = { cropId: "basil", targetBands: { ec: CUSTOM_BAND } };

    expect(applyCrop(targets, undefined).targetBands).toEqual({
      ec: CUSTOM_BAND,
    });
  });
});

it.each([
  ["default", "basil", {}],
  ["crop", "basil", { ec: BASIL_BAND }],
  ["custom", "basil", { ec: CUSTOM_BAND }],
  ["custom", null, { ec: BASIL_BAND }],
  ["custom", "unknownCrop", { ec: BASIL_BAND }],
])(
  "getBandSource returns %s for cropId %s and bands %j",
  (expected, cropId, targetBands) => {
    expect(getBandSource({ cropId, targetBands }, "ec")).toBe(expected);
  },
);
