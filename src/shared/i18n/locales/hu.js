module.exports = {
  ...require("./hu/app.json"),
  ...require("./hu/notifications.json"),
  ...require("./hu/reminders.json"),
  ...require("./hu/stats.json"),
  ...require("./hu/upcoming.json"),
  ...require("./hu/people.json"),
  ...require("./hu/calendar.json"),
  ...require("./hu/transfer.json"),
  ...require("./hu/backup.json"),
  ...require("./hu/gifts.json"),
};
