import type { Page } from "@playwright/test";
import type { PreviewPage } from "../e2e/support/preview-page";
import { expect, test } from "./support/fixtures";

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).click();

async function openJournal(page: Page, nickname = "Tent A") {
  await page.getByText(nickname, { exact: true }).click();
  await page.getByRole("tab", { name: "Journal" }).click();
}

/** Adds the outcomes and the long text that the demo scenario lacks. */
function seedRareRows(app: PreviewPage) {
  return app.controlSimulator(({ storage, modules }) => {
    const id = `'${modules[0].hardwareId}'`;
    const getTime = (ageMinutes: number) => Date.now() - ageMinutes * 60_000;
    return storage.database.execAsync(`
      INSERT INTO doses (id, module_id, command_id, kind, pump, requested_sec, actual_sec,
        started_at, result, failure, flow_rate_ml_per_sec, value_before, value_after) VALUES
        ('d1', ${id}, 'd1', 'reservoir', 'nutrient', 20, 12, ${getTime(1)}, 'stopped', NULL, 1.2, 1.62, 1.84),
        ('d2', ${id}, 'd2', 'external', 'phDown', 60, 3, ${getTime(2)}, 'failed', 'endNotConfirmed', 1.2, NULL, NULL),
        ('d3', ${id}, 'd3', 'flowMeasurement', 'phUp', 30, 30, ${getTime(6)}, 'done', NULL, NULL, NULL, NULL);
      INSERT INTO calibrations (id, module_id, probe, mode, points_json, completed_at, status)
        VALUES ('c1', ${id}, 'ph', 'multi', '[]', ${getTime(3)}, 'unconfirmed');
      INSERT INTO firmware_updates (id, module_id, from_version, to_version, completed_at, result)
        VALUES ('f1', ${id}, '1.4.1', '1.4.2', ${getTime(4)}, 'installed');
      INSERT INTO journal_entries (id, module_id, kind, occurred_at, note, volume_ml)
        VALUES ('e1', ${id}, 'nutrientAdjusted', ${getTime(5)}, '${"Bloom mix by syringe. ".repeat(90)}', 120.5);`);
  });
}

test("timeline", async ({ app, page }) => {
  await app.open("?scenario=demo");
  await openJournal(page);
  await expect(page.getByText(/Roots are white/)).toBeVisible();
  await app.capture("journal");
  await page.getByRole("radio", { name: "Probes" }).click();
  await expect(page.getByText("pH calibrated").first()).toBeVisible();
  await app.capture("journal-probes");
});

test("rare rows and editing", async ({ app, page }) => {
  await app.open("?scenario=demo");
  await seedRareRows(app);
  await openJournal(page);
  await expect(page.getByText("Unconfirmed")).toBeVisible();
  await app.capture("journal-rare-rows");
  await pressButton(page, /Nutrient adjusted by hand/);
  await expect(page.getByText(/of 2000 characters/)).toBeVisible();
  await app.capture("journal-entry-edit");
  await pressButton(page, "Delete entry");
  await app.capture("journal-entry-delete");
});

test("empty and disconnected", async ({ app, page }) => {
  await app.open("?scenario=demo");
  await app.controlSimulator(({ storage }) =>
    storage.database.execAsync("DELETE FROM readings"),
  );
  await openJournal(page, "Herb shelf");
  await expect(page.getByText("Nothing here yet")).toBeVisible();
  await app.capture("journal-empty");
  await pressButton(page, "Export data");
  await expect(page.getByText("Nothing to export yet")).toBeVisible();
  await app.capture("export-empty");
});

test("read failure", async ({ app, page }) => {
  await app.open("?scenario=demo");
  await page.getByText("Tent A", { exact: true }).click();
  await app.controlSimulator(({ storage }) => {
    storage.database.getAllAsync = () =>
      Promise.reject(new Error("disk I/O error"));
  });
  await page.getByRole("tab", { name: "Journal" }).click();
  await expect(page.getByText("Couldn't load this list")).toBeVisible();
  await app.capture("journal-error");
  await pressButton(page, "Export data");
  await expect(page.getByText("Couldn't read your data")).toBeVisible();
  await app.capture("export-read-error");
});

test("loading", async ({ app, page }) => {
  await app.open("?scenario=demo");
  await openJournal(page);
  await expect(page.getByText(/Roots are white/)).toBeVisible();
  await app.controlSimulator(({ storage }) => {
    storage.database.getAllAsync = () => new Promise(() => {});
  });
  await pressButton(page, /Roots are white/);
  await app.capture("journal-entry-loading");
  await pressButton(page, "Close");
  await page.getByRole("radio", { name: "Probes" }).click();
  await app.capture("journal-loading");
  await pressButton(page, "Export data");
  await app.capture("export-loading");
});

test("entry read failure", async ({ app, page }) => {
  await app.open("?scenario=demo");
  await openJournal(page);
  await expect(page.getByText(/Roots are white/)).toBeVisible();
  await app.controlSimulator(({ storage }) => {
    storage.database.getAllAsync = () =>
      Promise.reject(new Error("disk I/O error"));
  });
  await pressButton(page, /Roots are white/);
  await expect(page.getByText("Couldn't open this entry")).toBeVisible();
  await app.capture("journal-entry-error");
});

test("new entry", async ({ app, page }) => {
  await app.open("?scenario=demo");
  await openJournal(page);
  await pressButton(page, "Add entry");
  await app.capture("journal-entry-new");
  await page.getByRole("radio", { name: "Reservoir change" }).click();
  await page.getByLabel("Volume (optional)").fill("1,200");
  await pressButton(page, "Save");
  await app.capture("journal-entry-invalid");
  await pressButton(page, /^When/);
  await pressButton(page, "A day earlier");
  await app.capture("journal-entry-time");
  await pressButton(page, "Done");
  await pressButton(page, "Close");
  await app.capture("journal-entry-discard");
  await pressButton(page, "Keep editing");
  await page.getByLabel("Volume (optional)").fill("40");
  await pressButton(page, "Save");
  await expect(page.getByRole("dialog")).toBeVisible();
  await app.capture("journal-entry-reset-learning");
});

test("export", async ({ app, page }) => {
  await app.open("?scenario=demo");
  await openJournal(page);
  await pressButton(page, "Export data");
  await expect(page.getByRole("radio", { name: /Readings/ })).toBeVisible();
  await app.capture("export");
  await pressButton(page, "Export CSV");
  await expect(page.getByText("Your file was prepared")).toBeVisible();
  await app.capture("export-shared");

  // The fifth write stays pending until the screenshot is taken, and then fails.
  await app.controlSimulator(({ dependencies }) => {
    let writeCount = 0;
    dependencies.exportFiles.createFile = async () => ({
      appendText: () =>
        new Promise((resolve, reject) => {
          if (++writeCount < 5) resolve();
          else setTimeout(reject, 60_000, new Error("No space left"));
        }),
      share: async () => {},
      discard: async () => {},
    });
  });
  await pressButton(page, "Export CSV");
  await expect(page.getByText(/^1,500 of/)).toBeVisible();
  await app.capture("export-progress");
  await app.advanceTime(60_000);
  await expect(page.getByText("Couldn't export")).toBeVisible();
  await app.capture("export-failed");
});

test("running dose", async ({ app, page }) => {
  await app.open("?scenario=demo");
  await page.getByText("Tent A", { exact: true }).click();
  await page.getByRole("tab", { name: "Dosing" }).click();
  await page
    .getByRole("button", { name: "Longer pH Up dose" })
    .click({ clickCount: 40 });
  await pressButton(page, /^Dose pH Up/);
  await pressButton(page, /anyway$/);
  await page.getByRole("tab", { name: "Journal" }).click();
  await expect(page.getByText("Running", { exact: true })).toBeVisible();
  await app.capture("journal-running");
  await pressButton(page, "Export data");
  await expect(page.getByRole("radio", { name: /Readings/ })).toBeVisible();
  await app.capture("export-stop-bar");
});
