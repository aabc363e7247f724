const appConfig = require("@stepwell/mobileapp/app.config");

module.exports = {
  ...appConfig,
  platforms: [...appConfig.platforms, "web"],
  web: { output: "single" },
};
