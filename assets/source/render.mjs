// Renders each SVG in this directory to ../<name>.png: node assets/source/render.mjs
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { chromium } from "@playwright/test";

const sourceDirectory = import.meta.dirname;
const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? "/usr/bin/chromium",
});
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });

for (const fileName of await readdir(sourceDirectory)) {
  const { name, ext } = path.parse(fileName);
  if (ext !== ".svg") continue;
  const svg = await readFile(path.join(sourceDirectory, fileName), "utf8");
  await page.setContent(`<body style="margin: 0">${svg}</body>`);
  await page.screenshot({
    path: path.join(sourceDirectory, "..", `${name}.png`),
    omitBackground: true,
  });
}

await browser.close();
