module.exports = {
  ...require("./en-GB/app.json"),
  ...require("./en-GB/notifications.json"),
  ...require("./en-GB/reminders.json"),
  ...require("./en-GB/stats.json"),
  ...require("./en-GB/upcoming.json"),
  ...require("./en-GB/people.json"),
  ...require("./en-GB/calendar.json"),
  ...require("./en-GB/transfer.json"),
  ...require("./en-GB/backup.json"),
  ...require("./en-GB/gifts.json"),
};
