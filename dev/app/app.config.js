const createAppConfig = require("@stepwell/mobileapp/app.config");

module.exports = (configContext) => {
  const appConfig = createAppConfig(configContext);
  return {
    ...appConfig,
    platforms: [...appConfig.platforms, "web"],
    web: { ...appConfig.web, output: "single" },
  };
};
