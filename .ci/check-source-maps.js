// Fails when a production bundle holds development code.
// Usage: node .ci/check-source-maps.js <exportDirectory>
const fs = require("node:fs");
const path = require("node:path");

// Metro writes each source as "/" plus its path from the repository root.
const ENTRY_SOURCE = "/index.tsx";
const DEVELOPMENT_SOURCE =
  /^\/(dev|test|bench)\/|^\/src\/(.+\/)?__tests__\/|^\/node_modules\/tankside-dev\//;

function findViolations(exportDirectory, platform) {
  const directory = path.join(exportDirectory, "_expo/static/js", platform);
  const sources = fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .map((fileName) => fs.readFileSync(path.join(directory, fileName), "utf8"))
    .flatMap((json) => JSON.parse(json).sources);
  // Without this, a missing map or another path format would pass unchecked.
  if (!sources.includes(ENTRY_SOURCE)) {
    return [`No source map in ${directory} lists ${ENTRY_SOURCE}`];
  }
  return sources
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
    .map((source) => `The ${platform} bundle holds ${source}`);
}

const violations = ["ios", "android"].flatMap((platform) =>
  findViolations(process.argv[2], platform),
);
for (const violation of violations) console.error(violation);
process.exitCode = violations.length === 0 ? 0 : 1;
