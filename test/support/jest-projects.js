const path = require("node:path");

const rootDir = path.resolve(__dirname, "../..");

const sourcePaths = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@test/(.*)$": "<rootDir>/test/$1",
};

/** Packages that publish ES modules or uncompiled source. */
const transformedPackages = [
  "(jest-)?react-native.*",
  "@react-native.*",
  "@react-navigation",
  "@?expo.*",
  "standard-navigation",
  "d3-.*",
  "internmap",
];

const sharedOptions = {
  rootDir,
  transformIgnorePatterns: [
    `/node_modules/(?!(${transformedPackages.join("|")})/)`,
    "/node_modules/@react-native/babel-preset/",
  ],
};

/** Plain Node, because jest-expo replaces `fetch` and the crypto functions with stubs. */
function createNodeProject(testMatch) {
  return {
    ...sharedOptions,
    displayName: "node",
    testEnvironment: "node",
    testMatch,
    transform: { "\\.(m?js|tsx?)$": "babel-jest" },
    moduleNameMapper: sourcePaths,
  };
}

/** React Native's own components, resolved for `platform` ("ios" or "android"). */
function createNativeProject(platform, testMatch) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    transform: { "\\.mjs$": "babel-jest" },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/support/native-setup.js"],
    moduleNameMapper: {
      ...sourcePaths,
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable/index.ts",
    },
  };
}

module.exports = { createNativeProject, createNodeProject };
