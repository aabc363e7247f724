module.exports = {
  name: "Stepwell",
  slug: "stepwell",
  scheme: "stepwell",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  backgroundColor: "#F1F4FD",
  ios: { bundleIdentifier: "app.stepwell.mobile", supportsTablet: true },
  android: { package: "app.stepwell.mobile", allowBackup: false },
  plugins: ["expo-background-task", "expo-secure-store", "expo-web-browser"],
};
