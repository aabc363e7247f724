const path = require("node:path");

// COLORS.page and COLORS.primary. The theme imports React Native, so Node cannot load it.
const PAGE_COLOR = "#F1F4FD";
const PRIMARY_COLOR = "#2747C7";

module.exports = ({ projectRoot }) => {
  // Expo resolves assets from the project root, and the dev entry has a root of its own.
  const getAssetPath = (name) => path.relative(projectRoot, path.join(__dirname, "assets", name));

  return {
    name: "Stepwell",
    description: "Turns a resume and a job posting into a skill gap and a plan of real courses.",
    slug: "stepwell",
    scheme: "stepwell",
    version: "1.0.0",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "light",
    backgroundColor: PAGE_COLOR,
    primaryColor: PRIMARY_COLOR,
    icon: getAssetPath("icon.png"),
    ios: {
      bundleIdentifier: "app.stepwell.mobile",
      buildNumber: "1",
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: "app.stepwell.mobile",
      versionCode: 1,
      allowBackup: false,
      // Expo's template asks for these, and the app needs none: the system picks its files.
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
      ],
      adaptiveIcon: {
        foregroundImage: getAssetPath("adaptiveForeground.png"),
        monochromeImage: getAssetPath("adaptiveForeground.png"),
        backgroundImage: getAssetPath("adaptiveBackground.png"),
      },
    },
    web: { favicon: getAssetPath("favicon.png"), themeColor: PAGE_COLOR },
    plugins: [
      "expo-background-task",
      ["expo-notifications", { icon: getAssetPath("notificationIcon.png"), color: PRIMARY_COLOR }],
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-splash-screen",
        { image: getAssetPath("splashIcon.png"), imageWidth: 112, backgroundColor: PAGE_COLOR },
      ],
      "expo-web-browser",
    ],
  };
};
