module.exports = {
  ...require("./uk/app.json"),
  ...require("./uk/notifications.json"),
  ...require("./uk/reminders.json"),
  ...require("./uk/stats.json"),
  ...require("./uk/upcoming.json"),
  ...require("./uk/people.json"),
  ...require("./uk/calendar.json"),
  ...require("./uk/transfer.json"),
  ...require("./uk/backup.json"),
  ...require("./uk/gifts.json"),
};
