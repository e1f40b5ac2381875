import {screen} from "@testing-library/react-native";
import {dependencies} from "../../package.json";
import licenses from "../../src/shared/assets/data/package-licenses.json";
import {launch, openTab, tap} from "../support/app";

test("every dependency but the build plugin has a whole licence text, not just its name", () => {
  const covered = licenses.flatMap(({packages}) => packages);
  const names = Object.entries(dependencies).map(
    ([name, version]) => /^npm:(.+)@/.exec(version)?.[1] ?? name,
  );
  expect(names.filter((name) => !covered.includes(name))).toEqual(["expo-build-properties"]);
  expect(licenses.filter(({paragraphs}) => paragraphs.join().length < 300)).toEqual([]);
});

test("About leads to each package's licence", async () => {
  await launch();
  await openTab("Settings");
  await tap("About");
  await tap("Open-source licences");
  await tap("@babel/runtime");
  expect(screen.getByText(/^Copyright.*Sebastian McKenzie/)).toBeOnTheScreen();
});
