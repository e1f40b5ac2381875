module.exports = {
  ...require("./it/app.json"),
  ...require("./it/notifications.json"),
  ...require("./it/reminders.json"),
  ...require("./it/stats.json"),
  ...require("./it/upcoming.json"),
  ...require("./it/people.json"),
  ...require("./it/calendar.json"),
  ...require("./it/transfer.json"),
  ...require("./it/backup.json"),
  ...require("./it/gifts.json"),
};
