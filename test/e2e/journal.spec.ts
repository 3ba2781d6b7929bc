import { readFile } from "node:fs/promises";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ app, page }) => {
  await app.open("?scenario=demo");
  await page.getByText("Tent A", { exact: true }).click();
  await page.getByRole("tab", { name: "Journal" }).click();
});

test("a saved note appears in the Journal and in its export", async ({
  page,
}) => {
  await page.getByRole("button", { name: "Add entry" }).click();
  await page.getByLabel("Your note").fill("=2 trays sown");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(
    page.getByRole("button", { name: /=2 trays sown/ }),
  ).toBeVisible();

  await page.getByRole("button", { name: "Export data" }).click();
  await page.getByRole("radio", { name: /Journal/ }).click();
  const downloadPromise = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export CSV" }).click();
  const text = await readFile(await (await downloadPromise).path(), "utf8");

  expect(text).toContain(",'=2 trays sown\r\n");
});

test("scrolling loads every page and unmounts the rows far above", async ({
  app,
  page,
}) => {
  await app.controlSimulator(({ storage, modules }) =>
    storage.database.runAsync(
      `WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 200)
       INSERT INTO journal_entries (id, module_id, kind, occurred_at, note)
       SELECT 'bulk-' || n, ?1, 'note', ?2 - n * 1000, 'Bulk note ' || n FROM numbers`,
      [modules[0].hardwareId, Date.now()],
    ),
  );
  await page.getByRole("radio", { name: "Notes" }).click();
  await page.getByText("Bulk note 3", { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await page.getByText("Bulk note 200").count()).toBe(1);
  }).toPass({ intervals: [250], timeout: 120_000 });

  await expect(page.getByText("Bulk note 50", { exact: true })).toHaveCount(0);
});
