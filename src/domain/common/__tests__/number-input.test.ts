import { parseNumberInput } from "../number-input";

it.each([
  ["5.8", 5.8],
  ["5,8", 5.8],
  [" 5.8 ", 5.8],
  ["5 , 8", 5.8],
  [",5", 0.5],
  ["5.", 5],
  ["1,413", 1.413],
  ["-2", -2],
  ["− 2,5", -2.5],
  ["1,200.5", 1200.5],
  ["1.200,5", 1200.5],
  ["５.８", 5.8],
])("parses %j in a decimal field as %d", (text, value) => {
  expect(parseNumberInput(text, "decimal")).toEqual({ isValid: true, value });
});

it.each(["1200", "1,200", "1.200", "1 200", "1\u202f200", "1'200", "1200.0"])(
  "parses %j in a whole-number field as 1200",
  (text) => {
    expect(parseNumberInput(text, "whole")).toEqual({
      isValid: true,
      value: 1200,
    });
  },
);

it.each([
  ["", "decimal", "empty"],
  ["  ", "decimal", "empty"],
  ["abc", "decimal", "notNumber"],
  ["5 8", "decimal", "notNumber"],
  ["5.8.1", "decimal", "notNumber"],
  ["1e3", "decimal", "notNumber"],
  ["0x10", "decimal", "notNumber"],
  ["Infinity", "decimal", "notNumber"],
  ["-", "decimal", "notNumber"],
  ["12,5", "whole", "notWhole"],
  ["0,200", "whole", "notWhole"],
  ["1,200", "either", "ambiguous"],
] as const)("rejects %j in a %s field as %s", (text, kind, problem) => {
  expect(parseNumberInput(text, kind)).toEqual({ isValid: false, problem });
});

it.each([
  "de-DE",
  "sv-SE",
  "ar-EG",
  "fa-IR",
  "he-IL",
  "bn-BD",
  "mr-IN",
  "my-MM",
])("parses a negative decimal as %s writes it", (languageTag) => {
  const text = new Intl.NumberFormat(languageTag).format(-9.5);

  expect(parseNumberInput(text, "decimal")).toEqual({
    isValid: true,
    value: -9.5,
  });
});
