import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).last().click();
}

test("settings", async ({ app, page }) => {
  await app.open("?scenario=demo");
  await pressButton(page, "Settings");
  await app.capture("settings");

  await pressButton(page, /About Tankside/);
  await expect(page.getByText("Version 1.0.0")).toBeVisible();
  await app.capture("settings-about");
  await pressButton(page, "Back");

  await pressButton(page, /Nutrients/);
  await app.capture("settings-nutrient-unit");
  await page.getByRole("radio", { name: /700 scale/ }).click();

  await pressButton(page, /840–1400/);
  await page.getByLabel("Highest").fill("15,000");
  await pressButton(page, "Save");
  await app.capture("settings-band-invalid");

  await page.getByLabel("Highest").fill("1,200");
  await app.controlSimulator((simulator) => {
    simulator.storage.database.isDiskFull = true;
  });
  await pressButton(page, "Save");
  await app.capture("settings-band-save-failed");

  await pressButton(page, "Cancel");
  await app.capture("settings-band-discard");
});

test("module settings", async ({ app, page }) => {
  await app.open("?scenario=demo");
  await page.getByText("Tent A").click();
  await pressButton(page, "Module settings");
  await pressButton(page, /Crop/);
  await app.capture("crop-picker");

  await page.getByLabel("Search crops").fill("mango");
  await app.capture("crop-picker-no-match");

  await page.getByLabel("Search crops").fill("bas");
  await page.getByRole("radio", { name: /Basil/ }).click();
  await expect(page.getByLabel("Search crops")).toBeHidden();
  await app.capture("module-settings");

  await pressButton(page, /Targets/);
  await app.capture("module-targets");

  await pressButton(page, /Crop preset/);
  await app.capture("module-targets-band");

  await page.getByLabel("Highest").fill("1,9");
  await pressButton(page, "Save");
  await pressButton(page, /^Crop Basil/);
  await page.getByLabel("Search crops").fill("zucchini");
  await page.getByRole("radio", { name: /Courgette/ }).click();
  await app.capture("crop-picker-replace");

  await pressButton(page, "Replace target");
  await expect(page.getByLabel("Search crops")).toBeHidden();
  await pressButton(page, "Back");
  await pressButton(page, /^Name/);
  await page
    .getByRole("textbox", { name: "Name" })
    .fill("Greenhouse north wall, lower bed");
  await pressButton(page, "Save");
  await app.capture("module-settings-long-name");
});
