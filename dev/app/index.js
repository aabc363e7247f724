import { createApp } from "@stepwell/mobileapp/src/createApp";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { getApiUrl } from "./apiUrl";
import { DevSignInTools } from "./DevSignInTools";
import { LazyPhonePager } from "./LazyPhonePager";
import { createLocalAuthSession } from "./localAuthSession";
import { createLocalBilling } from "./localBilling";

// Required lazily: some of the phone's native modules throw when a browser loads them.
const deviceServices =
  Platform.OS === "web"
    ? require("./browser").browserServices
    : { ...require("@stepwell/mobileapp/src/services/phone").phoneServices, Pager: LazyPhonePager };

const apiUrl = getApiUrl();

registerRootComponent(
  createApp({
    ...deviceServices,
    apiUrl,
    authSession: createLocalAuthSession(apiUrl),
    billing: createLocalBilling(apiUrl),
    SignInAccessory: DevSignInTools,
  }),
);
