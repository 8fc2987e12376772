const { dirname, join } = require("node:path");

const lucide = dirname(require.resolve("lucide-react-native"));
const ESM_PACKAGES =
  "react-native|@react-native|expo|@expo|@shopify/flash-list|standard-navigation";

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/src"],
  testMatch: ["**/*.test.ts?(x)"],
  resolver: require.resolve("react-native-worklets/jest/resolver.js"),
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@test/(.*)$": "<rootDir>/test/$1",
    "^lucide-react-native/icons/(.*)$": join(lucide, "icons/$1.js"),
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES}))`,
    "/node_modules/react-native-worklets/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  setupFilesAfterEnv: ["<rootDir>/test/native-mocks.tsx", "<rootDir>/test/setup.ts"],
});

module.exports = {
  projects: [project("ios"), project("android")],
  // The first test of a cold run also compiles React Native.
  testTimeout: 120_000,
};
