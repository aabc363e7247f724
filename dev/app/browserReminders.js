import { showToast } from "@stepwell/mobileapp/src/services/toasts";

const REMINDERS_KEY = "stepwell.reminders";
// Set this localStorage key to "denied" to see the app without the permission.
const PERMISSION_KEY = "stepwell.reminderPermission";
const POLL_INTERVAL_MS = 1000;

const readReminders = () => JSON.parse(localStorage.getItem(REMINDERS_KEY) ?? "[]");
const writeReminders = (reminders) =>
  localStorage.setItem(REMINDERS_KEY, JSON.stringify(reminders));

async function getPermission() {
  return { isGranted: localStorage.getItem(PERMISSION_KEY) !== "denied", canAskAgain: false };
}

function showDueReminder(onPress) {
  const [next, ...laterReminders] = readReminders();
  if (!next || new Date(next.date) > new Date()) return;
  writeReminders(laterReminders);
  showToast(next.body, { action: { label: "Open", onPress: () => onPress(next.id) } });
}

/** A browser can't schedule a notification, so a due reminder is a toast while the page is open. */
export const browserReminders = {
  getPermission,
  requestPermission: getPermission,
  openSettings: async () => localStorage.removeItem(PERMISSION_KEY),
  replaceAll: async (reminders) => writeReminders(reminders),
  // Signing out already hides the toast.
  dismissDelivered: async () => {},
  subscribeToPresses(onPress) {
    const intervalId = setInterval(() => showDueReminder(onPress), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  },
};
