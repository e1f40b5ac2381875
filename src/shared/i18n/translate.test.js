import {setLocale, t} from "./i18n";

afterEach(() => setLocale("en-US"));

test("a user's text stays as it was typed", () => {
  const title = "$& {{title}} $t(common.save) <b>";
  expect(t("gifts.toShopping", {title})).toBe(`Add to the shopping list: ${title}`);
});

test("a string that was asked for before follows a change of language", () => {
  expect(t("common.save")).toBe("Save");
  setLocale("cs");
  expect(t("common.save")).toBe("Uložit");
});
