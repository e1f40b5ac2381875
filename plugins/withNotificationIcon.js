const {cpSync} = require("node:fs");
const {join} = require("node:path");
const {withDangerousMod} = require("expo/config-plugins");

/** Android loses a notification whose small icon is not among the app's drawables. */
module.exports = (config, {image}) =>
  withDangerousMod(config, [
    "android",
    (mod) => {
      const {projectRoot, platformProjectRoot} = mod.modRequest;
      const drawable = "app/src/main/res/drawable-xxxhdpi/notification_icon.png";
      cpSync(join(projectRoot, image), join(platformProjectRoot, drawable));
      return mod;
    },
  ]);
