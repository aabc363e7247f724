import { openBrowserAsync } from "expo-web-browser";
import { COLORS } from "../constants/theme";
import { showErrorToast } from "./toasts";

const WEB_URL_PATTERN = /^https?:\/\/\S/i;

/** Opens an http or https `url` in the in-app browser, and refuses every other scheme. */
export async function openLink(url) {
  if (!WEB_URL_PATTERN.test(url)) {
    showErrorToast("That link isn't a web address, so it can't be opened.");
    return;
  }
  try {
    await openBrowserAsync(url, { controlsColor: COLORS.primary });
  } catch {
    showErrorToast("Couldn't open that link.");
  }
}
