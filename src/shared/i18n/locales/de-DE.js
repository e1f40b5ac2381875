module.exports = {
  ...require("./de-DE/app.json"),
  ...require("./de-DE/notifications.json"),
  ...require("./de-DE/reminders.json"),
  ...require("./de-DE/stats.json"),
  ...require("./de-DE/upcoming.json"),
  ...require("./de-DE/people.json"),
  ...require("./de-DE/calendar.json"),
  ...require("./de-DE/transfer.json"),
  ...require("./de-DE/backup.json"),
  ...require("./de-DE/gifts.json"),
};
