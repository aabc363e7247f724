import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { phoneReminders } from "../../src/services/phoneReminders";

// The constants are the library's own; only the calls into native code are replaced.
jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications"),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const [[foregroundHandler]] = Notifications.setNotificationHandler.mock.calls;
const scheduledRequests = new Map();

function buildReminder(id) {
  return { id, title: "Time to renew", body: "BLS expires soon.", date: new Date(2040, 0, 1, 9) };
}

function buildResponse(identifier) {
  return {
    actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
    notification: { request: { identifier } },
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  scheduledRequests.clear();
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () =>
    scheduledRequests.clear(),
  );
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    scheduledRequests.set(request.identifier, request),
  );
});

test("a reminder is scheduled with a date trigger", async () => {
  const { title, body, date } = buildReminder("bls");
  await phoneReminders.replaceAll([buildReminder("bls")]);
  expect(scheduledRequests.get("bls")).toEqual({
    identifier: "bls",
    content: { title, body },
    trigger: { type: "date", date, channelId: "renewals" },
  });
});

test("the last of two overlapping replacements decides the schedule", async () => {
  await Promise.all([
    phoneReminders.replaceAll(["first", "second", "third"].map(buildReminder)),
    phoneReminders.replaceAll([buildReminder("last")]),
  ]);
  expect([...scheduledRequests.keys()]).toEqual(["last"]);
});

test("a failed replacement doesn't block the next", async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error("unavailable"));
  await expect(phoneReminders.replaceAll([buildReminder("first")])).rejects.toThrow("unavailable");
  await phoneReminders.replaceAll([buildReminder("second")]);
  expect([...scheduledRequests.keys()]).toEqual(["second"]);
});

test("only Android has a channel by the time the permission is requested", async () => {
  let channelCount;
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { status: "granted", granted: true, canAskAgain: true };
  });
  await phoneReminders.requestPermission();
  expect(channelCount).toBe(Platform.OS === "android" ? 1 : 0);
});

test.each([
  ["granted", true],
  ["denied", false],
  ["undetermined", false],
])("the permission status %s gives isGranted %s", async (status, isGranted) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status, canAskAgain: true });
  expect(await phoneReminders.getPermission()).toEqual({ isGranted, canAskAgain: true });
});

test("a reminder is shown while the app is open", async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test("a press reports the reminder's id", () => {
  const onPress = jest.fn();
  phoneReminders.subscribeToPresses(onPress);
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener(buildResponse("bls"));
  expect(onPress.mock.calls).toEqual([["bls"]]);
});

test("the press that launched the app is reported and then cleared", () => {
  const onPress = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse("bls"));
  phoneReminders.subscribeToPresses(onPress);
  expect(onPress).toHaveBeenCalledWith("bls");
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
