import { parseVolumeInput } from "../journal-entry";

it.each([
  ["5,8", "topUp", 5800],
  [" 5.8 ", "reservoirChange", 5800],
  ["4.35", "topUp", 4350],
  ["12,5", "phAdjusted", 12.5],
  ["  ", "topUp", null],
  ["5", "note", null],
] as const)("parses %j for kind %s as %s mL", (input, kind, volumeMl) => {
  expect(parseVolumeInput(input, kind)).toEqual({ volumeMl });
});

it.each([
  ["0", "outOfRange"],
  ["-4", "outOfRange"],
  ["100001", "outOfRange"],
  ["1,200", "ambiguous"],
  ["a jug", "notNumber"],
])("rejects %j as %s", (input, problem) => {
  expect(parseVolumeInput(input, "topUp")).toEqual({ problem });
});
