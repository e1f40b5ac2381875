import {dateInputOf} from "../../../shared/domain/dateInput";

/** A name day in a form is a date input plus the `key` of the calendar entry that it came from. */
export const nameDayInputOf = (event) => ({
  ...dateInputOf(event),
  year: "",
  key: event?.nameDayKey ?? null,
});
