import { formatCsvRows } from "../csv";

it.each(["=1+1", "+1", "-5", "@SUM(A1)", "5.8", "1/2", "007"])(
  "escapes the text %j",
  (text) => {
    expect(formatCsvRows([[text]], ".")).toBe(`'${text}\r\n`);
  },
);

it("escapes a formula that spans several lines", () => {
  expect(formatCsvRows([["=1\n+1"]], ".")).toBe(`"'=1\n+1"\r\n`);
});

it("writes a negative number as a number and null as an empty cell", () => {
  expect(formatCsvRows([[-1.5, null, 0]], ".")).toBe("-1.5,,0\r\n");
});

it("delimits with semicolons when the decimal separator is a comma", () => {
  expect(formatCsvRows([[-1.5, 7, "a"]], ",")).toBe('"-1,5";7;a\r\n');
});

it.each([
  ['5" pot', '"5"" pot"'],
  ["a,b", '"a,b"'],
  ["a;=1", '"a;=1"'],
])("quotes %j", (text, expectedCell) => {
  expect(formatCsvRows([[text]], ".")).toBe(`${expectedCell}\r\n`);
});
