import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

let visibleToast = null;

/**
 * @param options.icon A lucide icon in place of the tick.
 * @param options.action `{ label, onPress }`, shown as a button.
 */
export function showToast(message, { icon, action, isError = false } = {}) {
  visibleToast = {
    type: "notice",
    text1: message,
    props: { icon, action, isError },
    visibilityTime: action || isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    onHide: () => {
      visibleToast = null;
    },
  };
  Toast.show(visibleToast);
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message) {
  showToast(message, { isError: true });
}

export function showUndoToast(message, onUndo) {
  showToast(message, { action: { label: "Undo", onPress: onUndo } });
}

export function hideToast() {
  visibleToast = null;
  Toast.hide();
}

/** Shows the current toast again after the sheet or dialog that held it has closed. */
export function restoreVisibleToast() {
  if (visibleToast) Toast.show(visibleToast);
}
