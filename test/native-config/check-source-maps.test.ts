import { spawnSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

const SCRIPT_PATH = path.resolve(__dirname, "../../.ci/check-source-maps.js");

function checkSources(sources: string[]) {
  const exportDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "export-"));
  for (const platform of ["ios", "android"]) {
    const directory = path.join(exportDirectory, "_expo/static/js", platform);
    fs.mkdirSync(directory, { recursive: true });
    fs.writeFileSync(
      path.join(directory, "index.hbc.map"),
      JSON.stringify({ sources }),
    );
  }
  const result = spawnSync(process.execPath, [SCRIPT_PATH, exportDirectory], {
    encoding: "utf8",
  });
  fs.rmSync(exportDirectory, { recursive: true });
  return result;
}

it.each([
  "/src/app.tsx",
  "/node_modules/library/dev/index.js",
  "/node_modules/library/test/index.js",
])("accepts %s", (source) => {
  expect(checkSources(["/index.tsx", source]).status).toBe(0);
});

it.each([
  "/dev/index.tsx",
  "/test/fakes/fake-module.ts",
  "/src/domain/__tests__/fixture.ts",
])("rejects %s", (source) => {
  expect(checkSources(["/index.tsx", source])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(source),
  });
});

it("rejects a map that does not list the entry point", () => {
  expect(checkSources(["/repository/index.tsx"]).status).toBe(1);
});
