import { openReadingDetail, showChart } from "../e2e/support/reading-detail";
import { expect, test } from "./support/fixtures";

test("continuous history", async ({ app, page }) => {
  await app.open("?scenario=demo");
  await openReadingDetail(page, "Tent A", "pH");
  for (const period of ["1 hour", "24 hours", "90 days", "30 days"]) {
    await showChart(page, period);
    await app.capture(`history-continuous-${period.replace(" ", "-")}`);
  }
  const chart = await showChart(page, "7 days");
  await chart.click({ position: { x: 245, y: 120 } });
  await app.capture("history-readout");

  await app.controlSimulator((simulator) =>
    simulator.setReadingFrame('{"ph":null,"ec":1.8,"t":21}'),
  );
  await app.advanceTime(2000);
  await showChart(page, "24 hours");
  await app.capture("history-probe-error");
});

test("history from short visits", async ({ app, page }) => {
  await app.open("?scenario=demo");
  await openReadingDetail(page, "Tomatoes", "pH");
  for (const period of ["7 days", "30 days"]) {
    await showChart(page, period);
    await app.capture(`history-visits-${period.replace(" ", "-")}`);
  }
});

test("disconnected", async ({ app, page }) => {
  await app.open("?scenario=demo");
  await openReadingDetail(page, "Herb shelf", "Water");
  await expect(page.getByText("No readings in the last 24")).toBeVisible();
  await app.capture("history-empty");
  await showChart(page, "30 days");
  await app.capture("history-disconnected");
});

test("longest text, loading and failure", async ({ app, page }) => {
  await app.open("?scenario=demo");
  await app.controlSimulator((simulator) =>
    simulator.restartApp(async () => {
      const { storage } = simulator;
      await storage.settingsStorage.setItem(
        "settings.nutrientUnit",
        '"ppm700"',
      );
      await storage.database.execAsync(
        "UPDATE modules SET nickname = 'Greenhouse north wall, bench two' WHERE nickname = 'Tent A'",
      );
    }),
  );
  await openReadingDetail(page, "Greenhouse north wall, bench two", "EC");
  await showChart(page, "30 days");
  await app.capture("history-longest-text");

  await app.controlSimulator(({ storage }) => {
    storage.database.getAllAsync = () => Promise.reject(new Error("I/O error"));
  });
  await page.getByRole("radio", { name: "7 days" }).click();
  await expect(page.getByText("Couldn't load the history")).toBeVisible();
  await app.capture("history-failed");

  await app.controlSimulator(({ storage }) => {
    storage.database.getAllAsync = () => new Promise(() => {});
  });
  await page.getByRole("button", { name: "Back" }).last().click();
  await page.getByRole("button", { name: /^pH,/ }).click();
  await app.capture("history-loading");
});

test("Fahrenheit", async ({ app, page }) => {
  await app.open("?scenario=demo");
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("radio", { name: "°F" }).click();
  await page.getByRole("button", { name: "Close" }).click();
  await openReadingDetail(page, "Tent A", "Water");
  await showChart(page, "7 days");
  await app.capture("history-fahrenheit");
});

test("purge after a clock jump", async ({ app, page }) => {
  await app.open("?scenario=demo");
  await page.clock.setSystemTime(Date.now() + 365 * 24 * 3_600_000);
  await app.controlSimulator((simulator) => simulator.restartApp());
  await page.getByRole("button", { name: "Review" }).waitFor();
  await app.capture("history-purge-notice");
  await page.getByRole("button", { name: "Review" }).click();
  await app.capture("history-purge-review");
});

test("retention", async ({ app, page }) => {
  await app.open("?scenario=demo");
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: /Keep for/ }).click();
  await page.getByRole("radio", { name: "7 days" }).click();
  await app.capture("history-retention");
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Delete readings" }).waitFor();
  await app.capture("history-retention-confirm");
});
