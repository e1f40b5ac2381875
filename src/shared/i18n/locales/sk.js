module.exports = {
  ...require("./sk/app.json"),
  ...require("./sk/notifications.json"),
  ...require("./sk/reminders.json"),
  ...require("./sk/stats.json"),
  ...require("./sk/upcoming.json"),
  ...require("./sk/people.json"),
  ...require("./sk/calendar.json"),
  ...require("./sk/transfer.json"),
  ...require("./sk/backup.json"),
  ...require("./sk/gifts.json"),
};
