const {readdirSync} = require("node:fs");

const mocks = `${__dirname}/test/support/mocks`;
const untranspiled = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@lucide",
  "@notifee",
  "@exodus",
  "@gorhom",
  "@shopify/flash-list",
  "standard-navigation",
  "nativewind",
  "pretendard",
];

module.exports = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver",
  roots: ["<rootDir>/src", "<rootDir>/test"],
  testMatch: ["**/*.test.{js,jsx}"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: readdirSync(mocks).map((file) => `${mocks}/${file}`),
  moduleNameMapper: {
    "\\.svg$": "<rootDir>/test/support/Picture.jsx",
  },
  transform: {"\\.mjs$": "babel-jest"},
  transformIgnorePatterns: [`/node_modules/(?!(${untranspiled.join("|")}))`],
  // With a cold cache, the first test of a file waits for its screens to be transpiled.
  testTimeout: 240000,
  // A worker keeps each file's copy of React Native. At 2 GB it exits too slowly, and Jest kills it.
  workerIdleMemoryLimit: "400MB",
};
