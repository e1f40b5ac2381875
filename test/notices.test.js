import {readFileSync} from "node:fs";
import notices from "../src/shared/assets/data/notices.json";

const plain = (text) => text.replace(/^-{3,}|[\\*_]/gm, "").replace(/\s+/g, "");
const read = (path) => plain(readFileSync(`${__dirname}/../${path}`, "utf8"));
const texts = notices.map(({paragraphs}) => plain(paragraphs.join("\n")));

test("NOTICES.md has every notice that About shows", () => {
  const file = read("NOTICES.md");
  expect(notices.filter((_, at) => !file.includes(texts[at]))).toEqual([]);
});

test.each(["pretendard-std/dist/LICENSE.txt", "@lucide/icons/LICENSE"])(
  "About has the installed %s in full",
  (path) => expect(texts).toContain(read(`node_modules/${path}`)),
);
