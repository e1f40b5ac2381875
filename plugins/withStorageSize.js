const {withGradleProperties} = require("expo/config-plugins");

const KEY = "AsyncStorage_db_size_in_MB";

/** Android allows 6 MB by default. The largest allowed data, held twice during a restore, needs more. */
module.exports = (config, {megabytes}) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = mod.modResults.filter(({key}) => key !== KEY);
    mod.modResults.push({type: "property", key: KEY, value: `${megabytes}`});
    return mod;
  });
