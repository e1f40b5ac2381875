import {changeRecords} from "../../../shared/stores/recordStore";

/** A day that is switched on goes to the end, because the order decides which stay on with Free. */
export const switchNotableDay = (id, enabled) =>
  changeRecords(({notableDays}) => {
    const others = notableDays.filter((choice) => choice.id !== id);
    return {notableDays: enabled ? [...others, {id, enabled}] : others};
  });
