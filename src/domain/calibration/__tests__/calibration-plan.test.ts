import { normalizeReference } from "../calibration-plan";

it.each([
  ["ph", 7, 6, 6],
  ["ph", 7, 8, 8],
  ["ph", 7, 8.01, null],
  ["ph", 4, 2.99, null],
  ["ph", 7, 7000, null],
  ["ec", 12.88, 10.304, 10.304],
  ["ec", 12.88, 15.456, 15.456],
  ["ec", 12.88, 15.457, null],
  ["ec", 1.413, 1.13, null],
  ["ec", 1.413, 1413, 1.413],
] as const)(
  "for %s %d normalizes %d to %s",
  (probe, nominal, typedValue, expected) => {
    expect(normalizeReference(probe, nominal, typedValue)).toBe(expected);
  },
);
