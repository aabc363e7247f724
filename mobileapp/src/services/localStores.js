import AsyncStorage from "@react-native-async-storage/async-storage";

/** A key-value store that is read synchronously from memory and written through to the device. */
function createLocalStore(prefix) {
  const listeners = new Set();
  let values = new Map();

  const notifyListeners = () => listeners.forEach((listener) => listener());

  async function listStorageKeys() {
    const storageKeys = await AsyncStorage.getAllKeys();
    return storageKeys.filter((storageKey) => storageKey.startsWith(prefix));
  }

  return {
    get: (key) => values.get(prefix + key),

    /** Setting `undefined` removes the key. */
    set(key, value) {
      values.set(prefix + key, value);
      notifyListeners();
      return value === undefined
        ? AsyncStorage.removeItem(prefix + key)
        : AsyncStorage.setItem(prefix + key, JSON.stringify(value));
    },

    /** Removes each key for which `isMatch(key)` is true. */
    async removeMatching(isMatch) {
      const storageKeys = [...values.keys()].filter((key) => isMatch(key.slice(prefix.length)));
      storageKeys.forEach((storageKey) => values.delete(storageKey));
      notifyListeners();
      await Promise.all(storageKeys.map((storageKey) => AsyncStorage.removeItem(storageKey)));
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async restore() {
      const entries = await AsyncStorage.multiGet(await listStorageKeys());
      values = new Map(entries.map(([storageKey, json]) => [storageKey, JSON.parse(json)]));
    },

    async clear() {
      values = new Map();
      notifyListeners();
      const storageKeys = await listStorageKeys();
      await Promise.all(storageKeys.map((storageKey) => AsyncStorage.removeItem(storageKey)));
    },
  };
}

/** Drafts and the last screen. Cleared on sign-out. */
export const accountStore = createLocalStore("stepwell.account.");

/** Values that belong to the device and outlive a sign-out. */
export const deviceStore = createLocalStore("stepwell.device.");
