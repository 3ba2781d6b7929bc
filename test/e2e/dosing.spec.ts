import { expect, test } from "./support/fixtures";

test("doses as suggested and logs the measured response", async ({
  app,
  page,
}) => {
  await app.open("?scenario=demo");
  await page.getByText("Tent A").click();
  await page.getByRole("tab", { name: "Dosing" }).click();
  await app.controlSimulator((simulator) =>
    simulator.setReadingFrame('{"ph":6.63,"ec":1.84,"t":21.4,"st":[1,1,1]}'),
  );

  await page.getByRole("button", { name: "Use" }).click();
  await page.getByRole("button", { name: "Dose pH Down" }).click();
  await expect(page.getByText(/^Mixing · /)).toBeVisible();
  await app.controlSimulator((simulator) =>
    simulator.setReadingFrame('{"ph":6.21,"ec":1.84,"t":21.4,"st":[1,1,1]}'),
  );
  await app.skipTime(5 * 60_000);
  await page.getByRole("button", { name: "Dose log" }).click();

  await expect(page.getByText(/pH\s6\.63\s→\s6\.21/)).toBeVisible();
});

test("keeps one Stop button in view on a small phone", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open("?scenario=demo");
  await page.getByText("Tent A").click();
  await page.getByRole("tab", { name: "Dosing" }).click();
  await app.controlSimulator((simulator) =>
    simulator.setReadingFrame('{"ph":6.1,"ec":1.25,"t":21.4,"st":[1,1,1]}'),
  );
  // At the earlier, higher EC this dose would ask for confirmation.
  await expect(page.getByText("1.25", { exact: true })).toBeVisible();
  await page
    .getByRole("button", { name: "Longer Nutrient dose" })
    .click({ clickCount: 24 });
  const stopButtons = page.getByRole("button", { name: /^Stop Nutrient/ });

  await page.getByRole("button", { name: "Dose Nutrient" }).click();
  // The Stop bar also shows while the card scrolls into view.
  await expect(async () => {
    await expect(stopButtons).toHaveCount(1);
    await expect(stopButtons).toBeInViewport({ ratio: 1, timeout: 1000 });
  }).toPass({ timeout: 20_000 });
  await page
    .getByRole("button", { name: "Dose pH Up" })
    .scrollIntoViewIfNeeded();

  await expect(stopButtons.last()).toBeInViewport({ ratio: 1 });
});
