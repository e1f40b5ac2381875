import {BACKUP_SCREENS} from "./backupScreens";
import {CALENDAR_SCREENS} from "./calendarScreens";
import {GIFT_SCREENS} from "./giftScreens";
import {PRO_SCREENS} from "./proScreens";
import {TRANSFER_SCREENS} from "./transferScreens";

/** Route names and their screens. A screen's code is evaluated when it first opens. */
export const INNER_SCREENS = {
  People: () => require("../../../features/people/screens/PeopleScreen"),
  Person: () => require("../../../features/people/screens/PersonScreen"),
  PersonEdit: () => require("../../../features/people/screens/PersonEditScreen"),
  EventEdit: () => require("../../../features/people/screens/EventEditScreen"),
  Days: () => require("../../../features/upcoming/screens/DaysScreen"),
  Reminders: () => require("../../../features/settings/screens/RemindersScreen"),
  SetAside: () => require("../../../features/settings/screens/SetAsideScreen"),
  FigureList: () => require("../../../features/stats/screens/FigureListScreen"),
  ...CALENDAR_SCREENS,
  ...PRO_SCREENS,
  ...GIFT_SCREENS,
  ...TRANSFER_SCREENS,
  ...BACKUP_SCREENS,
};
