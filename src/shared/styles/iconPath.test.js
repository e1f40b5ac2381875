import CircleCheck from "@lucide/icons/icons/circle-check";
import Square from "@lucide/icons/icons/square";
import {readdirSync, readFileSync} from "node:fs";
import {iconPath} from "./iconPath";

test("a rounded square keeps its size and corners", () => {
  expect(iconPath(Square)).toBe(
    "M3 3m2 0h14a2 2 0 0 1 2 2v14a2 2 0 0 1 -2 2h-14a2 2 0 0 1 -2 -2v-14a2 2 0 0 1 2 -2z",
  );
});

test("a relative stroke after a circle still starts from the origin", () => {
  expect(iconPath(CircleCheck)).toMatch(/^M2 12a10 10 0 1 0 20 0a10 10 0 1 0 -20 0zM0 0m/);
});

test("every icon that the app imports becomes a path", () => {
  const sources = readdirSync("src", {recursive: true}).filter((name) => /\.jsx?$/.test(name));
  const icons = new Set(
    sources.flatMap(
      (name) => readFileSync(`src/${name}`, "utf8").match(/@lucide\/icons\/icons\/[\w-]+/g) ?? [],
    ),
  );
  expect(icons.size).toBeGreaterThan(30);
  for (const name of icons) {
    const icon = require(name);
    expect(iconPath(icon.default ?? icon)).toMatch(/^M[\d\s.,MLHVCSQTAZ-]+$/i);
  }
});
