export const CALENDAR_SCREENS = {
  NotableDays: () => require("../../../features/notableDays/screens/NotableDaysScreen"),
  About: () => require("../../../features/settings/screens/AboutScreen"),
};
