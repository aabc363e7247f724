import { setStringAsync } from "expo-clipboard";
import { showErrorToast, showToast } from "./toasts";

/** Copies `text` and tells the user whether it worked. */
export async function copyText(text) {
  const isCopied = await setStringAsync(text).catch(() => false);
  if (isCopied) showToast("Copied");
  else showErrorToast("Couldn't copy that. Press and hold the text to select it.");
}
