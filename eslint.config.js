const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescript = require("typescript-eslint");

/** The other top-level directories that each one may import values from. */
const ALLOWED_IMPORTS = {
  app: ["components", "hooks", "store", "domain", "constants"],
  components: ["hooks", "domain", "constants"],
  hooks: ["store", "domain", "constants"],
  store: ["database", "domain"],
  services: ["database", "domain", "constants"],
  database: ["domain"],
  domain: [],
  constants: ["domain"],
  functions: ["domain", "constants"],
};
const PRODUCT_DIRECTORIES = Object.keys(ALLOWED_IMPORTS);
const TOOLING_DIRECTORIES = ["dev", "test", "bench", "scripts"];

const DEVICE_LIBRARIES =
  "^(firebase(/|$)|@rnmapbox/|react-native-(ble-plx|background-actions)|@react-native-(async-storage|community)/|expo-(audio|crypto|document-picker|file-system|haptics|keep-awake|location|notifications|sharing))";

/** Each of these starts continuous location updates. */
const MAPBOX_LOCATION_EXPORTS = [
  "UserLocation",
  "LocationPuck",
  "locationManager",
];

function restrictImports(directory) {
  const allowed = [directory, ...ALLOWED_IMPORTS[directory]];
  const forbidden = [...PRODUCT_DIRECTORIES, ...TOOLING_DIRECTORIES].filter(
    (name) => !allowed.includes(name),
  );
  const patterns = [
    {
      regex: `^@/(${forbidden.join("|")})/`,
      allowTypeImports: true,
      message: `${directory}/ may import only: ${allowed.join(", ")}.`,
    },
    directory !== "services" && {
      regex: DEVICE_LIBRARIES,
      message: "Device and Firebase libraries are imported only in services/.",
    },
    directory === "domain" && {
      regex: "^(react|expo|firebase)",
      message: "domain/ has no framework dependencies.",
    },
  ].filter(Boolean);
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          patterns,
          paths: [
            { name: "@rnmapbox/maps", importNames: MAPBOX_LOCATION_EXPORTS },
            {
              name: "date-fns",
              message:
                "Import date-fns/<function>: Metro bundles the whole index.",
            },
          ],
        },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.build/", "**/.expo/", "test-results/"]),
  expoConfig,
  {
    // TypeScript checks these, and much faster.
    rules: Object.fromEntries(
      [
        "namespace",
        "named",
        "default",
        "no-unresolved",
        "no-named-as-default",
        "no-named-as-default-member",
        "export",
      ].map((name) => [`import/${name}`, "off"]),
    ),
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["**/*.{test,spec}.{ts,tsx}"],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: "./tsconfig.json" } },
    rules: {
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    settings: { "import/internal-regex": "^@/" },
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", "sibling"],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "never",
        },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "JSXAttribute[name.name='followUserLocation']",
          message: "Location is read only on request.",
        },
        {
          selector:
            ":matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > JSXExpressionContainer > Literal",
          message:
            "A string outside <Text> renders in a browser, and is an error on a phone.",
        },
      ],
    },
  },
  ...PRODUCT_DIRECTORIES.map(restrictImports),
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
]);
