import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

const CHANNEL_ID = "renewals";
// iOS keeps no more than this many pending notifications for an app.
const MAX_SCHEDULED_COUNT = 64;

let lastReplacement = Promise.resolve();

// Without a handler, a reminder that falls due while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android needs a channel before it shows the permission prompt or a notification. */
async function createChannel() {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Renewal reminders",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** On Android, `granted` stays true when notifications are switched off, so `status` decides. */
function convertPermission({ status, canAskAgain }) {
  return { isGranted: status === Notifications.PermissionStatus.GRANTED, canAskAgain };
}

async function replaceScheduledNotifications(reminders) {
  await createChannel();
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { id, title, body, date } of reminders.slice(0, MAX_SCHEDULED_COUNT)) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  }
}

export const phoneReminders = {
  /** Resolves to `{ isGranted, canAskAgain }`, as `requestPermission` does. */
  getPermission: () => Notifications.getPermissionsAsync().then(convertPermission),

  async requestPermission() {
    await createChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  /**
   * Makes `reminders` the only scheduled ones. Overlapping calls take effect in order.
   *
   * @param reminders `{ id, title, body, date }`, earliest first.
   */
  replaceAll(reminders) {
    const replace = () => replaceScheduledNotifications(reminders);
    lastReplacement = lastReplacement.then(replace, replace);
    return lastReplacement;
  },

  dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),

  /** Calls `onPress(id)` for each press, also one that launched the app. Returns an unsubscribe. */
  subscribeToPresses(onPress) {
    function handleResponse(response) {
      if (response?.actionIdentifier !== Notifications.DEFAULT_ACTION_IDENTIFIER) return;
      Notifications.clearLastNotificationResponse();
      onPress(response.notification.request.identifier);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
