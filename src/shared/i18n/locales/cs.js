module.exports = {
  ...require("./cs/app.json"),
  ...require("./cs/notifications.json"),
  ...require("./cs/reminders.json"),
  ...require("./cs/stats.json"),
  ...require("./cs/upcoming.json"),
  ...require("./cs/people.json"),
  ...require("./cs/calendar.json"),
  ...require("./cs/transfer.json"),
  ...require("./cs/backup.json"),
  ...require("./cs/gifts.json"),
};
