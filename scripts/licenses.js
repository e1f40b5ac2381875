// Writes the licences of the npm packages that ship in the app. With --check, it only compares.
const {readFileSync, writeFileSync} = require("node:fs");
const {join} = require("node:path");
const {getProjectLicenses} = require("generate-license-file");

const root = join(__dirname, "..");
const target = join(root, "src/shared/assets/data/package-licenses.json");
const installed = (path) => join(root, "node_modules", path);

// Dependencies of the app's packages that never reach a bundle. What only they need is left out too.
const NOT_SHIPPED = [
  "/^@babel\\/(?!runtime)/",
  "/^@expo\\/(cli|config|env|fingerprint|image-utils|local-build|metro|require-utils|schema-utils)/",
  "/^@react-native\\/(codegen|community-cli-plugin|gradle-plugin)/",
  "/^@types\\//",
  "/^babel-/",
  "/^lightningcss/",
  "css-select",
  "expo-build-properties",
  "expo-modules-autolinking",
  "firebase",
  "hermes-compiler",
  "https-proxy-agent",
  "metro-source-map",
  "node-fetch",
  "react-devtools-core",
  "tailwindcss",
  "yargs",
];

// Packages whose licence text is not where the tool looks for it.
const REACT_NATIVE_PARTS = [
  "@react-native/assets-registry",
  "@react-native/js-polyfills",
  "@react-native/normalize-colors",
  "@react-native/virtualized-lists",
  "metro-runtime",
];
const LICENSE_FILES = {
  ...Object.fromEntries(
    REACT_NATIVE_PARTS.map((name) => [name, installed("react-native/LICENSE")]),
  ),
  "libphonenumber-js": installed("libphonenumber-js/LICENSE"),
  "pretendard-std": installed("pretendard-std/dist/LICENSE.txt"),
};

/** Without their fixed line breaks, so that they wrap on a phone. */
const paragraphsOf = (text) =>
  text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter(Boolean);

async function main() {
  const found = await getProjectLicenses(join(root, "package.json"), {
    exclude: NOT_SHIPPED,
    replace: LICENSE_FILES,
    omitVersions: true,
  });
  const licenses = found
    .map(({dependencies, content, notices}) => ({
      packages: [...new Set(dependencies)].sort(),
      paragraphs: [content, ...notices].flatMap(paragraphsOf),
    }))
    .sort((a, b) => (JSON.stringify(a) < JSON.stringify(b) ? -1 : 1));
  const text = `${JSON.stringify(licenses, null, 2)}\n`;

  if (!process.argv.includes("--check")) writeFileSync(target, text);
  else if (readFileSync(target, "utf8") !== text) {
    console.error("The licence notices are out of date. Run: npm run licenses");
    process.exitCode = 1;
  }
}

main();
