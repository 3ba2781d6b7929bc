import type { Locator, Page } from "@playwright/test";

/** Opens a sensor's Reading detail from Devices. `sensorName` is as a tile announces it. */
export async function openReadingDetail(
  page: Page,
  nickname: string,
  sensorName: string,
): Promise<void> {
  await page.getByText(nickname, { exact: true }).click();
  await page
    .getByRole("button", { name: new RegExp(`^${sensorName},`) })
    .click();
  await page.getByRole("radiogroup", { name: "Period" }).waitFor();
}

/** Selects a period and waits for its chart. */
export async function showChart(page: Page, period: string): Promise<Locator> {
  await page.getByRole("radio", { name: period }).click();
  const span = period === "1 hour" ? "hour" : period;
  const chart = page.getByRole("img", { name: `chart for the last ${span}` });
  await chart.waitFor();
  return chart;
}
