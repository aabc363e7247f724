import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import * as BackgroundTask from "expo-background-task";
import { Directory, Paths } from "expo-file-system";
import * as SecureStore from "expo-secure-store";
import * as TaskManager from "expo-task-manager";
import { Share } from "react-native";
import { authSession } from "./authSession";
import { phoneReminders } from "./phoneReminders";

const TOKEN_KEY = "stepwell.token";
// iOS keeps keychain items after an uninstall, so a token counts only while this key exists.
const INSTALLATION_KEY = "stepwell.hasStoredToken";
// Background sync reads the token while the phone is locked.
const TOKEN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const SYNC_TASK_NAME = "stepwell.syncQueuedEdits";
const SYNC_INTERVAL_MINUTES = 15;

// expo-document-picker copies each chosen file into this directory of the cache.
const PICKER_DIRECTORY_NAME = "DocumentPicker";

const tokenStore = {
  async read() {
    const isSameInstallation = await AsyncStorage.getItem(INSTALLATION_KEY);
    return isSameInstallation ? SecureStore.getItemAsync(TOKEN_KEY, TOKEN_OPTIONS) : null;
  },
  async write(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, TOKEN_OPTIONS);
    await AsyncStorage.setItem(INSTALLATION_KEY, "true");
  },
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

function deletePickedFiles() {
  try {
    const directory = new Directory(Paths.cache, PICKER_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  } catch {
    // A failure must not stop the app from starting; every launch tries again.
  }
}

/** The services that need a phone's native modules. An entry point hands them to `createApp`. */
export const phoneServices = {
  shareText: (message) => Share.share({ message }),
  deletePickedFiles,
  tokenStore,
  authSession,
  connectivity,
  backgroundSync,
  reminders: phoneReminders,
};
