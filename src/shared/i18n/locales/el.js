module.exports = {
  ...require("./el/app.json"),
  ...require("./el/notifications.json"),
  ...require("./el/reminders.json"),
  ...require("./el/stats.json"),
  ...require("./el/upcoming.json"),
  ...require("./el/people.json"),
  ...require("./el/calendar.json"),
  ...require("./el/transfer.json"),
  ...require("./el/backup.json"),
  ...require("./el/gifts.json"),
};
