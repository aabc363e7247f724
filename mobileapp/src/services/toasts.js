import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

let visibleToast = null;
let queuedToasts = [];

/**
 * Replaces the visible toast, if any.
 *
 * @param options.icon A lucide icon in place of the tick.
 * @param options.action `{ label, onPress }`, shown as a button.
 */
export function showToast(message, { icon, action, isError = false } = {}) {
  const toast = {
    text1: message,
    props: { icon, action, isError },
    visibilityTime: action || isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    onHide() {
      // The host under a sheet times out on its own, after its toast has been replaced.
      if (visibleToast === toast) showNextToast();
    },
  };
  visibleToast = toast;
  Toast.show(toast);
  AccessibilityInfo.announceForAccessibility(message);
}

function showNextToast() {
  visibleToast = null;
  const nextToast = queuedToasts.shift();
  if (nextToast) showToast(nextToast.message, nextToast.options);
}

/** Like `showToast`, but waits for the visible toast, which may hold an error or an Undo. */
export function queueToast(message, options) {
  queuedToasts.push({ message, options });
  if (!visibleToast) showNextToast();
}

export function showErrorToast(message) {
  showToast(message, { isError: true });
}

export function showUndoToast(message, onUndo) {
  showToast(message, { action: { label: "Undo", onPress: onUndo } });
}

export function hideToast() {
  visibleToast = null;
  queuedToasts = [];
  Toast.hide();
}

/** Shows the current toast again after the sheet or dialog that held it has closed. */
export function restoreVisibleToast() {
  if (visibleToast) Toast.show(visibleToast);
}
