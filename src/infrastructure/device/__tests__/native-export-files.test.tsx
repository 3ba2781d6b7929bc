import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { nativeExportFiles } from "../native-export-files";

// expo-file-system publishes an in-memory mock; expo-sharing publishes none.
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const directory = new Directory(Paths.cache, "exports");
const getFile = (name: string) => new File(directory, name);
const listFileNames = () => directory.list().map((entry) => entry.name);

afterEach(() => {
  jest.restoreAllMocks();
  directory.delete();
});

it("appends each part", async () => {
  const file = await nativeExportFiles.createFile("readings.csv");
  await file.appendText("Water (°C)\r\n");
  await file.appendText("21.4\r\n");
  expect(await getFile("readings.csv").text()).toBe("Water (°C)\r\n21.4\r\n");
});

it("replaces a file of the same name", async () => {
  jest.spyOn(Date, "now").mockReturnValue(0);
  await (await nativeExportFiles.createFile("readings.csv")).appendText("old");
  await nativeExportFiles.createFile("readings.csv");
  expect(await getFile("readings.csv").text()).toBe("");
});

it("shares the file as CSV", async () => {
  await (await nativeExportFiles.createFile("readings.csv")).share();
  expect(shareAsync).toHaveBeenCalledWith(getFile("readings.csv").uri, {
    mimeType: "text/csv",
    UTI: "public.comma-separated-values-text",
  });
});

it("deletes a discarded file", async () => {
  await (await nativeExportFiles.createFile("readings.csv")).discard();
  expect(listFileNames()).toEqual([]);
});

it("replaces reserved characters in fileName", async () => {
  await nativeExportFiles.createFile("tent/1#2.csv");
  expect(listFileNames()).toEqual(["tent-1-2.csv"]);
});

it.each([
  [59, ["earlier.csv", "later.csv"]],
  [61, ["later.csv"]],
])("after %d minutes keeps %j", async (ageMinutes, expected) => {
  await nativeExportFiles.createFile("earlier.csv");
  const modifiedAtMs = Number(getFile("earlier.csv").info().modificationTime);
  jest.spyOn(Date, "now").mockReturnValue(modifiedAtMs + ageMinutes * 60_000);
  await nativeExportFiles.createFile("later.csv");
  expect(listFileNames()).toEqual(expected);
});
