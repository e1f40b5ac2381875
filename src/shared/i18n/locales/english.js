import core from "./en/core.json";
import reminders from "./en/reminders.json";
import stats from "./en/stats.json";
import calendar from "./en/calendar.json";
import pro from "./en/pro.json";
import gifts from "./en/gifts.json";
import transfer from "./en/transfer.json";
import backup from "./en/backup.json";

export default {
  ...core,
  ...reminders,
  ...stats,
  ...calendar,
  ...pro,
  ...gifts,
  ...transfer,
  ...backup,
};
