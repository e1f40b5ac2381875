import {eventOfChoice, sameDayKeyOf} from "../../../shared/domain/notableDays";
import {changeRecords} from "../../../shared/stores/recordStore";

/**
 * Switches a day for every country that shares it. One that is switched on goes to the end, because
 * the order decides which stay on with Free.
 */
export const switchNotableDay = (event, enabled) =>
  changeRecords(({notableDays}) => {
    const others = notableDays.filter((choice) => {
      const other = eventOfChoice(choice);
      return !other || sameDayKeyOf(other) !== sameDayKeyOf(event);
    });
    return {notableDays: enabled ? [...others, {id: event.id, enabled}] : others};
  });
