import { installFakeTimers } from "@test/support/fake-timers";
import { TimelineSeeder } from "@test/support/seed-timeline";
import { startConnectedModule } from "@test/support/start-services";
import range from "lodash/range";
import { parse } from "papaparse";
import { createJournalColumns } from "@/components/export/journal-columns";
import { createReadingColumns } from "@/components/export/reading-columns";
import type { UnitPreferences } from "@/domain/readings/display-unit";
import { createTranslator } from "@/i18n/create-translator";
import { seedReadings } from "../../../../bench/support/seed-history";

installFakeTimers();

const { t } = createTranslator();
const METRIC_UNITS: UnitPreferences = { tempUnit: "C", nutrientUnit: "mScm" };
const EXPORT_DURATION_MS = 50;
const DOSE_REQUEST = { pump: "phUp", requestedSec: 5 } as const;

async function startExporter(readingCount = 0) {
  const { app, dependencies, module, services } = await startConnectedModule();
  const { dosing } = services;
  const { database, exportFiles } = dependencies;
  const moduleId = module.hardwareId;
  await database.runAsync("DELETE FROM readings");
  await seedReadings(database, moduleId, readingCount);
  const controller = new AbortController();
  const request = {
    moduleId,
    fileName: "export.csv",
    decimalSeparator: ".",
    signal: controller.signal,
    onProgress: jest.fn(),
  } as const;
  const runExport = async (result: Promise<void>) => {
    await Promise.all([
      result,
      jest.advanceTimersByTimeAsync(EXPORT_DURATION_MS),
    ]);
    const text = exportFiles.getSharedFiles()[0]?.text ?? "";
    const options = { header: true, skipEmptyLines: true };
    return parse<Record<string, string>>(text, options).data;
  };
  return {
    database,
    dosing,
    exportFiles,
    controller,
    request,
    seeder: new TimelineSeeder(database, moduleId),
    exportReadings: (units = METRIC_UNITS) =>
      runExport(
        app.exporter.exportReadings({
          ...request,
          columns: createReadingColumns(units, t),
        }),
      ),
    exportJournal: () =>
      runExport(
        app.exporter.exportJournal({
          ...request,
          columns: createJournalColumns(
            METRIC_UNITS,
            t,
            () => dosing.store.getState().activeDose,
          ),
        }),
      ),
  };
}

describe("readings", () => {
  it("starts with a byte order mark and a header with units", async () => {
    const { exportReadings, exportFiles } = await startExporter(1);

    await exportReadings();

    expect(exportFiles.files[0]?.text).toMatch(
      /^\uFEFFTime,pH,EC \(mS\/cm\),Water temperature \(°C\),/,
    );
  });

  it("writes the time as ISO 8601 with an offset", async () => {
    const { exportReadings, database } = await startExporter(1);
    await database.runAsync("UPDATE readings SET taken_at = 1700000000000");

    const time = (await exportReadings())[0]?.Time ?? "";

    expect(time).toMatch(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(Z|[+-]\d\d:\d\d)$/);
    expect(Date.parse(time)).toBe(1_700_000_000_000);
  });

  it("converts values to the selected units", async () => {
    const { exportReadings, database } = await startExporter(1);
    await database.runAsync("UPDATE readings SET ec_ms_cm = 1.8, temp_c = 20");

    const rows = await exportReadings({
      tempUnit: "F",
      nutrientUnit: "ppm500",
    });

    expect(rows).toMatchObject([
      { "EC (ppm 500)": "900", "Water temperature (°F)": "68" },
    ]);
  });

  it("leaves the cell of a probe error empty", async () => {
    const { exportReadings, database } = await startExporter(1);
    await database.runAsync("UPDATE readings SET ph = NULL");

    expect(await exportReadings()).toMatchObject([{ pH: "" }]);
  });

  it("writes every reading once, oldest first", async () => {
    const { exportReadings } = await startExporter(1001);

    const times = (await exportReadings()).map((row) =>
      Date.parse(`${row.Time}`),
    );

    expect(times).toHaveLength(1001);
    expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
  });

  it("reports progress after each batch of 500 rows", async () => {
    const { exportReadings, request } = await startExporter(1001);

    await exportReadings();

    expect(request.onProgress.mock.calls).toEqual([[500], [1000], [1001]]);
  });

  it("runs a timer between two batches", async () => {
    const { exportReadings, request } = await startExporter(1001);
    let batchCountAtTimer = 0;
    request.onProgress.mockImplementationOnce(() =>
      setTimeout(() => {
        batchCountAtTimer = request.onProgress.mock.calls.length;
      }, 0),
    );

    await exportReadings();

    expect(batchCountAtTimer).toBe(1);
  });

  it("lets a dose start before the export ends", async () => {
    const { exportReadings, dosing, request } = await startExporter(20_000);
    request.onProgress.mockImplementationOnce(() =>
      dosing.startDose(DOSE_REQUEST),
    );
    const phases: unknown[] = [];
    request.onProgress.mockImplementation(() =>
      phases.push(dosing.store.getState().activeDose?.phase),
    );

    await exportReadings();

    expect(phases).toContain("running");
  });

  it("deletes the file when aborted", async () => {
    const { exportReadings, exportFiles, controller, request } =
      await startExporter(1001);
    request.onProgress.mockImplementation(() => controller.abort());

    await exportReadings();

    expect(exportFiles.files).toMatchObject([{ status: "discarded" }]);
  });

  it("rejects and deletes the file when a write fails", async () => {
    const { exportReadings, exportFiles } = await startExporter(1);
    exportFiles.isDiskFull = true;

    await expect(exportReadings()).rejects.toThrow("No space left");

    expect(exportFiles.files).toMatchObject([{ status: "discarded" }]);
  });
});

describe("journal", () => {
  it("writes a dose with its volume and measured response", async () => {
    const { exportJournal, seeder } = await startExporter();
    await seeder.insertDose({
      flowRateMlPerSec: 1.2,
      valueBefore: 6.63,
      valueAfter: 6.21,
    });

    expect(await exportJournal()).toMatchObject([
      {
        Type: "Dose",
        Item: "pH Down",
        Result: "Done",
        "Requested (s)": "4",
        "Volume (mL)": "4.8",
        "pH before": "6.63",
        "pH after": "6.21",
        "EC before (mS/cm)": "",
      },
    ]);
  });

  it("writes each outcome that was not confirmed as such", async () => {
    const { exportJournal, seeder } = await startExporter();
    await seeder.insertFirmwareUpdate({ result: "unconfirmed" });
    await seeder.insertCalibration({ status: "unconfirmed" });
    await seeder.insertDose({ result: "failed", failure: "startNotConfirmed" });

    expect((await exportJournal()).map((row) => row.Result)).toEqual([
      "Failed: May have run",
      "Unconfirmed",
      "Unconfirmed",
    ]);
  });

  it("writes a dose in progress as running", async () => {
    const { exportJournal, dosing } = await startExporter();
    void dosing.startDose(DOSE_REQUEST);
    await jest.advanceTimersByTimeAsync(1000);

    expect(await exportJournal()).toMatchObject([{ Result: "Running" }]);
  });

  it("writes every item once when a dose is added between batches", async () => {
    const { exportJournal, seeder, dosing, request } = await startExporter();
    await seeder.insertNotes(501);
    request.onProgress.mockImplementationOnce(() =>
      dosing.startDose(DOSE_REQUEST),
    );

    const notes = (await exportJournal()).map((row) => row.Note);

    expect(notes).toEqual(range(1, 502).map((number) => `Note ${number}`));
  });

  it("writes every item across batches", async () => {
    const { exportJournal, seeder } = await startExporter();
    await seeder.insertNotes(501);

    const rows = await exportJournal();

    expect(rows).toHaveLength(501);
    expect(rows.at(-1)?.Note).toBe("Note 501");
  });
});
