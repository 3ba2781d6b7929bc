import { expect, test } from "./support/fixtures";

test.use({ locale: "de-DE" });

test("resolves a module's targets from the default and a crop preset after a reload", async ({
  app,
  page,
}) => {
  await app.open("?scenario=demo");
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: /Nutrients/ }).click();
  await page.getByRole("radio", { name: /500 scale/ }).click();
  await page.getByRole("button", { name: /5,5–6,5/ }).click();
  await page.getByLabel("Lowest").fill("5,8");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("5,8–6,5")).toBeVisible();
  await page.getByRole("button", { name: "Close" }).click();

  await page.getByText("Tent A").click();
  await page.getByRole("button", { name: "Module settings" }).click();
  await page.getByRole("button", { name: /^Crop/ }).click();
  await page.getByLabel("Search crops").fill("leeks");
  await page.getByRole("radio", { name: /Leek/ }).click();
  await expect(page.getByLabel("Search crops")).toBeHidden();

  await app.open();
  await page.getByText("Tent A").click();

  await page.getByRole("button", { name: "Module settings" }).click();
  await expect(page.getByText("5,8–6,5 · 700–900 ppm 500")).toBeVisible();
});
