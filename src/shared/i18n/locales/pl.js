module.exports = {
  ...require("./pl/app.json"),
  ...require("./pl/notifications.json"),
  ...require("./pl/reminders.json"),
  ...require("./pl/stats.json"),
  ...require("./pl/upcoming.json"),
  ...require("./pl/people.json"),
  ...require("./pl/calendar.json"),
  ...require("./pl/transfer.json"),
  ...require("./pl/backup.json"),
  ...require("./pl/gifts.json"),
};
