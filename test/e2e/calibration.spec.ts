import { expect, test } from "./support/fixtures";

test("calibrates the pH probe with no simulator panel", async ({
  app,
  page,
}) => {
  await app.open("?scenario=demo");
  await page.getByText("Tent A", { exact: true }).click();
  await page.getByRole("button", { name: /^Calibrate,/ }).click();
  await page.getByRole("button", { name: "Calibrate pH" }).click();
  await page.getByRole("button", { name: "Start" }).click();

  for (const buffer of ["pH 7.00", "pH 4.00"]) {
    await expect(
      page.getByText(`Move the probe to the ${buffer}`),
    ).toBeVisible();
    await page.getByRole("button", { name: "The probe is in the cup" }).click();
    await app.advanceTime(16_000);
    await page.getByRole("button", { name: "Capture" }).click();
  }
  await page.getByRole("button", { name: "Commit" }).click();

  await expect(page.getByText("pH probe calibrated")).toBeVisible();
  await page
    .getByRole("button", { name: "Probe is back in the reservoir" })
    .click();
  await expect(page.getByText("Calibrated just now")).toBeVisible();
});
