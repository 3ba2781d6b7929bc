import { expect, test } from "./support/fixtures";
import { openReadingDetail, showChart } from "./support/reading-detail";

test("shows a readout while the pointer drags across the chart", async ({
  app,
  page,
}) => {
  await app.open("?scenario=demo");
  await openReadingDetail(page, "Tent A", "pH");
  const chart = await showChart(page, "7 days");
  const readout = chart.getByText(/\d:\d\d/);

  await chart.hover({ position: { x: 100, y: 120 } });
  await page.mouse.down();
  await chart.hover({ position: { x: 150, y: 120 } });
  await chart.hover({ position: { x: 160, y: 120 } });
  const firstText = await readout.innerText();
  await chart.hover({ position: { x: 300, y: 120 } });
  await expect(readout).not.toHaveText(firstText);
  await page.mouse.up();

  await expect(readout).toBeHidden();
});
