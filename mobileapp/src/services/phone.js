import NetInfo from "@react-native-community/netinfo";
import * as BackgroundTask from "expo-background-task";
import * as SecureStore from "expo-secure-store";
import * as TaskManager from "expo-task-manager";
import { authSession } from "./authSession";
import { Share } from "react-native";
import { phoneReminders } from "./phoneReminders";

const TOKEN_KEY = "stepwell.token";
// Background sync reads the token while the phone is locked.
const TOKEN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const SYNC_TASK_NAME = "stepwell.syncQueuedEdits";
const SYNC_INTERVAL_MINUTES = 15;

const tokenStore = {
  read: () => SecureStore.getItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
  write: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, TOKEN_OPTIONS),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
};

const connectivity = {
  /** Calls `onChange(isOnline)` with the current state and on each change. Returns an unsubscribe. */
  subscribe(onChange) {
    // NetInfo's reachability check polls a third party's host, and only `isConnected` is needed.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
  },
};

const backgroundSync = {
  /** Must be called while the bundle loads: the system looks the task up before anything mounts. */
  async register(syncEdits) {
    TaskManager.defineTask(SYNC_TASK_NAME, async () => {
      await syncEdits();
      return BackgroundTask.BackgroundTaskResult.Success;
    });
    const status = await BackgroundTask.getStatusAsync();
    if (status !== BackgroundTask.BackgroundTaskStatus.Available) return;
    await BackgroundTask.registerTaskAsync(SYNC_TASK_NAME, {
      minimumInterval: SYNC_INTERVAL_MINUTES,
    });
  },
};

/** The services that need a phone's native modules. An entry point hands them to `createApp`. */
export const phoneServices = {
  shareText: (message) => Share.share({ message }),
  tokenStore,
  authSession,
  connectivity,
  backgroundSync,
  reminders: phoneReminders,
};
