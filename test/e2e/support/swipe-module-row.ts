import type { Page } from "@playwright/test";

/** Swipes a row of Devices to the left. */
export async function swipeModuleRow(
  page: Page,
  nickname: string,
): Promise<void> {
  const title = page.getByText(nickname, { exact: true });
  await title.hover();
  const { y } = await title.boundingBox();
  await page.mouse.move(300, y + 40);
  await page.mouse.down();
  await page.mouse.move(80, y + 40, { steps: 12 });
  await page.mouse.up();
}
