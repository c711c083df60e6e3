const ES_MODULE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@shopify/react-native-skia",
  "@dr.pogodin",
  "@litertjs",
  "gifted-charts-core",
  "image-dimensions",
  "immer",
  "standard-navigation",
];

const sharedConfig = {
  roots: ["<rootDir>/src", "<rootDir>/modules", "<rootDir>/test"],
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`],
};

/** Runs `*.native.test.*` files as they would be resolved on one phone platform. */
const createPhoneProject = (platform) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["**/*.native.test.ts?(x)"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  moduleNameMapper: {
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
  },
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: "logic",
      testMatch: ["**/*.test.ts", "!**/*.native.test.ts"],
      setupFiles: ["<rootDir>/test/support/seed-property-tests.ts"],
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
