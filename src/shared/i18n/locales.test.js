import {readdirSync, readFileSync} from "node:fs";
import {join} from "node:path";
import {LOCALES} from "../domain/constants";
import {VARIANTS} from "./i18n";

const ROOT = join(__dirname, "../../..");
const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (tree, prefix = "") =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const stringsOf = (locale) => new Map(flatten(require(`./locales/${locale}`)));
const placeholdersOf = (text) => [...new Set(text.match(/\{\{\w+\}\}|\{\w+\}/g))].sort().join();

const english = stringsOf("en-US");
const baseKeys = [...new Set([...english.keys()].map((key) => key.replace(PLURAL, "")))];

function keysNeededIn(locale) {
  const {pluralCategories} = new Intl.PluralRules(locale).resolvedOptions();
  return baseKeys.flatMap((key) =>
    english.has(key) ? key : pluralCategories.map((form) => `${key}_${form}`),
  );
}

describe.each(LOCALES)("%s", (locale) => {
  const strings = stringsOf(locale);
  const needed = keysNeededIn(locale);

  test("has every key and plural form, and no other", () => {
    const base = VARIANTS[locale] ? stringsOf(VARIANTS[locale]) : new Map();
    expect(needed.filter((key) => !(strings.get(key) ?? base.get(key))?.trim())).toEqual([]);
    expect(
      [...strings.keys()].filter(
        (key) => !needed.includes(key) || strings.get(key) === base.get(key),
      ),
    ).toEqual([]);
  });

  test("keeps every placeholder", () => {
    const sourceOf = (key) => english.get(key.replace(PLURAL, "_other")) ?? "";
    expect(
      [...strings].filter(([key, text]) => placeholdersOf(text) !== placeholdersOf(sourceOf(key))),
    ).toEqual([]);
  });
});

describe("the code", () => {
  const files = ["src", "scripts", "plugins"]
    .flatMap((folder) =>
      readdirSync(join(ROOT, folder), {recursive: true}).map((file) => join(ROOT, folder, file)),
    )
    .filter((file) => /\.jsx?$/.test(file) && !file.includes(".test."));
  const code = files.map((file) => readFileSync(file, "utf8")).join("\n");
  const areas = new Set(baseKeys.map((key) => key.split(".")[0]));
  const matches = (pattern) => [...code.matchAll(pattern)].map(([, text]) => text);
  const literals = matches(/"(\w+\.[\w.-]+)"/g);
  // `types.${type}` uses every key that fits it.
  const templates = matches(/`(\w+\.(?:[\w.-]|\$\{[^`}]+\})+)`/g).filter((text) =>
    areas.has(text.split(".")[0]),
  );
  const patterns = templates.map(
    (text) => new RegExp(`^${text.replace(/\$\{[^}]+\}/g, "[\\w-]+")}$`),
  );

  test("uses every key", () => {
    expect(
      baseKeys.filter(
        (key) => !literals.includes(key) && !patterns.some((pattern) => pattern.test(key)),
      ),
    ).toEqual([]);
  });

  test("asks for no key that is missing", () => {
    const asked = literals.filter(
      (text) => areas.has(text.split(".")[0]) && !/\.(json|png)$/.test(text),
    );
    const isKnown = (text) => baseKeys.some((key) => key === text || key.startsWith(`${text}.`));
    expect(asked.filter((text) => !isKnown(text))).toEqual([]);
    expect(matches(/\bt\(\s*"([^"]+)"/g).filter((key) => !baseKeys.includes(key))).toEqual([]);
  });
});
