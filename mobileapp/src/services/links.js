import { openBrowserAsync } from "expo-web-browser";
import { COLORS } from "../constants/theme";
import { showErrorToast } from "./toasts";

const WEB_URL_PATTERN = /^https?:\/\/\S/i;

const browserListeners = new Set();
let isBrowserOpen = false;

function setIsBrowserOpen(isOpen) {
  isBrowserOpen = isOpen;
  browserListeners.forEach((listener) => listener());
}

/** Only iOS reports when the in-app browser closes. Elsewhere this is true only while it opens. */
export const getIsBrowserOpen = () => isBrowserOpen;

export function subscribeToBrowser(listener) {
  browserListeners.add(listener);
  return () => browserListeners.delete(listener);
}

/** Opens an http or https `url` in the in-app browser, and refuses every other scheme. */
export async function openLink(url) {
  if (!WEB_URL_PATTERN.test(url)) {
    showErrorToast("That link isn't a web address, so it can't be opened.");
    return;
  }
  // A second press would resolve at once and report the browser as closed.
  if (isBrowserOpen) return;
  setIsBrowserOpen(true);
  try {
    await openBrowserAsync(url, { controlsColor: COLORS.primary });
  } catch {
    showErrorToast("Couldn't open that link.");
  } finally {
    setIsBrowserOpen(false);
  }
}
