import { isUpgrade, parseFirmwareRelease } from "../firmware-release";

const record = {
  version: "1.4.2",
  url: "https://firmware.invalid/fw-1.4.2.bin",
  sizeBytes: 412160,
  sha256: "9f2c".repeat(16),
  notes: "Faster EC settling",
  publishedAt: "2024-05-02T09:00:00Z",
};

it("parses the specification's record", () => {
  expect(parseFirmwareRelease(record)).toEqual({
    ...record,
    publishedAt: Date.UTC(2024, 4, 2, 9),
  });
});

it.each([
  [{ sha256: "9F2C".repeat(16) }, { sha256: record.sha256 }],
  [{ notes: undefined }, { notes: "" }],
  [{ sizeBytes: 16_777_216 }, { sizeBytes: 16_777_216 }],
])("accepts %j", (fields, expected) => {
  expect(parseFirmwareRelease({ ...record, ...fields })).toMatchObject(
    expected,
  );
});

it.each([
  { url: "http://firmware.invalid/fw.bin" },
  { url: "file:///fw.bin" },
  { sizeBytes: 16_777_217 },
  { sizeBytes: 0 },
  { sizeBytes: 1.5 },
  { sha256: "9f2c" },
  { version: "latest" },
  { version: "1.x" },
  { publishedAt: "soon" },
])("rejects %j", (fields) => {
  expect(() => parseFirmwareRelease({ ...record, ...fields })).toThrow();
});

it.each([
  ["1.9.0", "1.10.0", true],
  ["1.4.2-rc.1", "1.4.2", true],
  ["v1.3", "1.4.2", true],
  ["1.4.2", "1.4.2", false],
  ["1.10.0", "1.9.0", false],
  ["nightly", "1.4.2", false],
])("isUpgrade from %s to %s is %s", (installedVersion, version, expected) => {
  expect(isUpgrade(installedVersion, version)).toBe(expected);
});
