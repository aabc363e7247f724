import { showToast } from "@stepwell/mobileapp/src/services/toasts";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { enableScreens } from "react-native-screens";
import { BrowserPager } from "./BrowserPager";
import { browserReminders } from "./browserReminders";

const TOKEN_KEY = "stepwell.token";

// Off by default in a browser, which leaves inactive tabs reachable with the Tab key.
enableScreens();

// In the popup of a provider sign-in, hands the response to the window that opened it.
maybeCompleteAuthSession();

const tokenStore = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};

// Most desktop browsers have no share sheet.
async function shareText(text) {
  await navigator.clipboard.writeText(text);
  showToast("Copied to the clipboard");
}

const connectivity = {
  subscribe(onChange) {
    const reportStatus = () => onChange(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener("online", reportStatus, { signal: controller.signal });
    window.addEventListener("offline", reportStatus, { signal: controller.signal });
    reportStatus();
    return () => controller.abort();
  },
};

// A closed tab runs nothing; queued edits sync when the page is next opened.
const backgroundSync = { register: async () => {} };

/** Browser versions of the services in mobileapp/src/services/phone.js. */
export const browserServices = {
  shareText,
  // A browser reads a chosen file in place.
  deletePickedFiles: () => {},
  tokenStore,
  connectivity,
  backgroundSync,
  reminders: browserReminders,
  Pager: BrowserPager,
};
