const {
  createNativeProject,
  createNodeProject,
} = require("./test/support/jest-projects");

// A zone with an offset and daylight saving time, so that no test passes only in UTC.
process.env.TZ = "America/New_York";

// The extension selects the project: `.test.ts` runs in plain Node, and
// `.test.tsx` under both platform presets.
module.exports = {
  testTimeout: 120_000,
  projects: [
    createNodeProject(["**/*.test.ts"]),
    createNativeProject("ios", ["**/*.test.tsx"]),
    createNativeProject("android", ["**/*.test.tsx"]),
  ].map((project) => ({
    ...project,
    setupFilesAfterEnv: [
      ...(project.setupFilesAfterEnv ?? []),
      "<rootDir>/test/support/fail-on-console.js",
    ],
  })),
};
