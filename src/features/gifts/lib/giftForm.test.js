import {epochDayOf} from "../../../shared/domain/days";
import {giftDraftOf, readGiftDraft} from "./giftForm";

const stored = {
  personId: "Anna",
  title: "Sledge",
  currency: "UAH",
  occasion: "christmas",
  status: "given",
  year: 2026,
  givenAt: "2027-01-07",
};

test.each([
  [{title: "Skis"}, {fields: {title: "Skis", year: 2026, givenAt: "2027-01-07"}}],
  [{givenOn: {day: "24", month: 12, year: ""}}, {fields: {givenAt: "2026-12-24"}}],
  [{givenOn: {day: "", month: null, year: ""}}, {fields: {givenAt: null}}],
  [{status: "bought"}, {fields: {givenAt: null}}],
  [{givenOn: {day: "29", month: 2, year: ""}}, {errors: {givenOn: "dateField.noSuchDate"}}],
  [{givenOn: {day: "2", month: 1, year: "2027"}}, {fields: {year: 2026, givenAt: "2027-01-02"}}],
  [{givenOn: {day: "2", month: 1, year: "2028"}}, {errors: {givenOn: "dateField.future"}}],
  [{personId: "deleted meanwhile"}, {errors: {personId: "gifts.personMissing"}}],
  [{year: "26"}, {errors: {year: "dateField.badYear"}}],
])("the edit %j gives %j", (edit, expected) => {
  const draft = {...giftDraftOf(stored), ...edit};
  expect(
    readGiftDraft(draft, {people: [{id: "Anna"}], today: epochDayOf(2027, 3, 5)}),
  ).toMatchObject(expected);
});
