import { expect, test } from "./support/fixtures";

test("updates the firmware, resuming after a dropped link", async ({
  app,
  page,
}) => {
  await app.open("?scenario=demo");
  await app.controlSimulator(({ modules }) => {
    modules[0].ota.dropLinkAtOffset = 200_000;
  });
  await page.getByText("Tent A").click();
  await page.getByRole("button", { name: /^Firmware,/ }).click();

  await page.getByRole("button", { name: "Update", exact: true }).click();
  await expect(page.getByText("The connection dropped")).toBeVisible({
    timeout: 60_000,
  });
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByText("Firmware updated").last()).toBeVisible({
    timeout: 60_000,
  });
  await page.getByRole("button", { name: "Done" }).click();

  await expect(
    page.getByRole("button", { name: "Firmware, Version 1.4.2" }),
  ).toBeVisible();
});
