/** The layers under `src/` and the other layers that each may import. */
const allowedImports = {
  domain: [],
  i18n: [],
  "design-system": [],
  storage: ["domain"],
  infrastructure: ["domain"],
  composition: ["domain", "storage"],
  components: ["design-system", "domain", "i18n"],
  screens: [
    "components",
    "composition",
    "design-system",
    "domain",
    "i18n",
    "navigation/routes",
  ],
};

const layerRules = Object.entries(allowedImports).map(([layer, allowed]) => ({
  name: `${layer}-imports`,
  comment: "Imports go one way, so a layer can be read without those above it.",
  severity: "error",
  from: { path: `^src/${layer}/` },
  to: { path: "^src/", pathNot: `^src/(${[layer, ...allowed].join("|")})[/.]` },
}));

module.exports = {
  forbidden: [
    ...layerRules,
    {
      name: "no-circular",
      comment: "Files in a cycle cannot be read or tested separately.",
      severity: "error",
      from: {},
      to: { circular: true },
    },
    {
      name: "no-development-code-in-production",
      comment: "The release must build with dev/, test/ and bench/ deleted.",
      severity: "error",
      from: {},
      to: { path: "^(dev|test|bench)/" },
    },
    {
      name: "infrastructure-only-from-entry-point",
      comment: "Each entry point chooses the adapters; src/ sees only ports.",
      severity: "error",
      from: { path: "^src/", pathNot: "^src/infrastructure/" },
      to: {
        path: [
          "^src/infrastructure/",
          "node_modules/(react-native-ble-plx|@react-native-async-storage)/",
          "node_modules/expo-(battery|crypto|file-system|intent-launcher|keep-awake|linking|network|sharing|sqlite)/",
        ],
      },
    },
    {
      name: "domain-is-framework-free",
      comment: "Domain and storage code runs in plain Node.",
      severity: "error",
      from: { path: "^src/(domain|storage)/" },
      to: { path: "node_modules/(@?react|@?expo|@tanstack)" },
    },
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "/__tests__/" },
    tsConfig: { fileName: "tsconfig.json" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["react-native", "import", "require", "default"],
    },
  },
};
