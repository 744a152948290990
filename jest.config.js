/** Dependencies that are published only as ES modules. */
const ES_MODULES =
  "@exodus|d3-|internmap|ky/|h5wasm|point-in-polygon-hao|robust-predicates|@placemarkio";

const NATIVE_ES_MODULES =
  "react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@rnmapbox|@shopify/flash-list|nativewind|@reduxjs|react-redux|immer|firebase|@firebase|react-error-boundary";

const sharedConfig = {
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/$1",
    // Exported under the "import" condition only, which Jest's resolver does not use.
    "^h5wasm/node$": "<rootDir>/node_modules/h5wasm/dist/node/hdf5_hl.js",
  },
  modulePathIgnorePatterns: ["<rootDir>/(dev|functions)/dist", "/\\.build/"],
};

const createNodeProject = (displayName, directories) => ({
  ...sharedConfig,
  displayName,
  testMatch: directories.map(
    (directory) => `<rootDir>/test/${directory}/**/*.test.ts`,
  ),
  transform: { "\\.(ts|m?js)$": "<rootDir>/test/support/esbuildTransform.js" },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES}|shpjs))`],
  setupFiles: ["<rootDir>/test/support/nodeSetup.ts"],
});

const createNativeProject = (platform) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/native/**/*.test.{ts,tsx}"],
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULES}|${NATIVE_ES_MODULES}))`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  setupFilesAfterEnv: [
    "react-native-gesture-handler/jestSetup",
    "@rnmapbox/maps/setup-jest",
    "<rootDir>/test/native/setup.js",
  ],
});

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  // Simulated phones and Firestore clients retry for ever, as they do in the app.
  forceExit: true,
  projects: [
    createNodeProject("logic", ["domain", "store"]),
    createNodeProject("server", ["server"]),
    createNodeProject("release", ["release"]),
    createNativeProject("ios"),
    createNativeProject("android"),
  ],
};
