// Writes icons.ttf and icon-glyphs.json: the Material Icons that the app uses.
// To add icons: node assets/fonts/subset-icons.mjs <name>...
// To remove one, delete its line from icon-glyphs.json and run this without arguments.
import { readFile, writeFile } from "node:fs/promises";
import subsetFont from "subset-font";

const sourceDirectory = import.meta.resolve(
  "@expo/vector-icons/build/vendor/react-native-vector-icons/",
);
const sourceFontUrl = new URL("Fonts/MaterialIcons.ttf", sourceDirectory);
const sourceGlyphsUrl = new URL(
  "glyphmaps/MaterialIcons.json",
  sourceDirectory,
);
const fontUrl = new URL("icons.ttf", import.meta.url);
const glyphsUrl = new URL("icon-glyphs.json", import.meta.url);

const readJson = async (url) => JSON.parse(await readFile(url, "utf8"));

const sourceGlyphs = await readJson(sourceGlyphsUrl);
const currentNames = Object.keys(await readJson(glyphsUrl));
const glyphs = {};
for (const name of [...currentNames, ...process.argv.slice(2)].sort()) {
  if (!Object.hasOwn(sourceGlyphs, name)) {
    throw new Error(`Material Icons has no glyph named "${name}"`);
  }
  glyphs[name] = sourceGlyphs[name];
}

const font = await subsetFont(
  await readFile(sourceFontUrl),
  String.fromCodePoint(...Object.values(glyphs)),
  { targetFormat: "sfnt" },
);
await writeFile(fontUrl, font);
await writeFile(glyphsUrl, `${JSON.stringify(glyphs, null, 2)}\n`);
