const {readdirSync} = require("node:fs");
const expo = require("eslint-config-expo/flat");
const {defineConfig} = require("eslint/config");
const globals = require("globals");

const features = readdirSync(`${__dirname}/src/features`);
const zones = [
  {target: "./src/shared", from: ["./src/app", "./src/features", "./src/notifications"]},
  {target: "./src/notifications", from: ["./src/app", "./src/features"]},
  {target: "./src/features", from: "./src/app"},
  {target: "./src", from: "./test"},
  ...features.map((name) => ({
    target: `./src/features/${name}`,
    from: "./src/features",
    except: [`./${name}`],
  })),
];
const missingOnHermes = [
  {property: "toSorted"},
  {object: "Object", property: "groupBy"},
  {object: "Map", property: "groupBy"},
  {object: "Intl", property: "RelativeTimeFormat"},
  {object: "Intl", property: "ListFormat"},
].map((entry) => ({...entry, message: "Hermes lacks it."}));

module.exports = defineConfig([
  {ignores: ["dist", "android", "ios", ".expo", "test-results", "coverage"]},
  expo,
  {
    rules: {
      "import/named": "error",
      "import/no-named-as-default-member": "off",
      "no-unused-vars": ["error", {ignoreRestSiblings: true, argsIgnorePattern: "^_"}],
    },
  },
  {
    files: ["src/**"],
    ignores: ["**/*.test.*"],
    rules: {
      "import/no-restricted-paths": ["error", {zones}],
      "import/no-cycle": ["error", {ignoreExternal: true}],
      "no-restricted-properties": ["error", ...missingOnHermes],
      "no-console": "error",
    },
  },
  {
    files: ["src/shared/domain/**"],
    ignores: ["**/*.test.*"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            "react*",
            "expo*",
            "zustand",
            "@react*",
            "**/stores/*",
            "**/components/*",
            "**/i18n/*",
          ],
        },
      ],
    },
  },
  {
    files: ["**/*.test.*", "test/**"],
    languageOptions: {globals: {...globals.jest, ...globals.node}},
  },
  {
    files: ["*.js", "scripts/**", "bench/**", "e2e/**", "plugins/**"],
    languageOptions: {globals: globals.node},
  },
]);
