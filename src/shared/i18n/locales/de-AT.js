module.exports = {
  ...require("./de-AT/app.json"),
  ...require("./de-AT/notifications.json"),
  ...require("./de-AT/reminders.json"),
  ...require("./de-AT/stats.json"),
  ...require("./de-AT/upcoming.json"),
  ...require("./de-AT/people.json"),
  ...require("./de-AT/calendar.json"),
  ...require("./de-AT/transfer.json"),
  ...require("./de-AT/backup.json"),
  ...require("./de-AT/gifts.json"),
};
