import { expect, test } from "./support/fixtures";
import { swipeModuleRow } from "./support/swipe-module-row";

test("goes from first run to a dose and a switched relay", async ({
  app,
  page,
}) => {
  await app.open();
  await page.getByRole("button", { name: "Allow Bluetooth" }).click();
  await page.getByRole("button", { name: "Add module" }).click();
  await page.getByRole("button", { name: /A41F/ }).click();
  await page.getByLabel("Name").fill("Tent A");
  await page.getByRole("button", { name: "Save module" }).click();
  await expect(
    page.getByRole("button", { name: /^pH, 6\.\d\d/ }),
  ).toBeVisible();

  await page.getByRole("tab", { name: "Dosing" }).click();
  await page.getByRole("button", { name: "Dose pH Down" }).click();
  await page.getByRole("button", { name: "Dose log" }).click();
  await expect(page.getByText("Done")).toBeVisible();

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "Relays" }).click();
  await page.getByRole("switch", { name: "Relay 2" }).click();
  await expect(page.getByRole("switch", { name: "Relay 2" })).toBeChecked();

  const commands = await app.controlSimulator((simulator) =>
    simulator.getReceivedCommands(),
  );
  expect(commands.filter(({ cmd }) => cmd !== "info")).toMatchObject([
    { cmd: "dose", pump: "phDown", sec: 1 },
    { cmd: "relay", index: 1, on: true },
  ]);
});

test("renames a module by a swipe, and keeps the name after a reload", async ({
  app,
  page,
}) => {
  await app.open("?scenario=demo");

  await swipeModuleRow(page, "Tomatoes");
  await page.getByRole("button", { name: "Rename", exact: true }).click();
  await page.getByLabel("Name", { exact: true }).fill("Cherry tomatoes");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await app.open();

  await expect(page.getByText("Cherry tomatoes")).toBeVisible();
});
