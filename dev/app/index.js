import { createApp } from "@stepwell/mobileapp/src/createApp";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { getApiUrl } from "./apiUrl";
import { DevSignInTools } from "./DevSignInTools";

// Required lazily: some of the phone's native modules throw when a browser loads them.
const deviceServices =
  Platform.OS === "web"
    ? require("./browser").browserServices
    : require("@stepwell/mobileapp/src/services/phone").phoneServices;

registerRootComponent(
  createApp({
    ...deviceServices,
    apiUrl: getApiUrl(),
    SignInAccessory: DevSignInTools,
  }),
);
