import { expect, test } from "./support/fixtures";

test.use({ viewport: { width: 1280, height: 800 } });

test("the panel's demo button starts the app with two connected modules", async ({
  app,
  page,
}) => {
  await app.open("?panel=on");

  await page.getByRole("button", { name: "Demo with history" }).click();

  await expect(page.getByText("Connected", { exact: true })).toHaveCount(2);
});

test("the panel's first-run button returns to onboarding", async ({
  app,
  page,
}) => {
  await app.open("?panel=on&scenario=demo");

  await page.getByRole("button", { name: "First run" }).click();

  await expect(
    page.getByRole("button", { name: "Allow Bluetooth" }),
  ).toBeVisible();
});

test("storage=broken opens on the storage error", async ({ app, page }) => {
  await app.open("?storage=broken");

  await expect(page.getByText("Can't open your saved data")).toBeVisible();
});
