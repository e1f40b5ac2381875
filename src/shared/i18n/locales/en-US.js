module.exports = {
  ...require("./en-US/app.json"),
  ...require("./en-US/notifications.json"),
  ...require("./en-US/reminders.json"),
  ...require("./en-US/stats.json"),
  ...require("./en-US/upcoming.json"),
  ...require("./en-US/people.json"),
  ...require("./en-US/calendar.json"),
  ...require("./en-US/transfer.json"),
  ...require("./en-US/backup.json"),
  ...require("./en-US/gifts.json"),
};
