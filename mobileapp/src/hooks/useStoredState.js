import { useSyncExternalStore } from "react";
import { accountStore, deviceStore } from "../services/localStores";

function useStoredState(store, key, defaultValue) {
  const applyDefault = (value) => (value === undefined ? defaultValue : value);
  const storedValue = useSyncExternalStore(store.subscribe, () => store.get(key));

  function setValue(update) {
    store.set(key, typeof update === "function" ? update(applyDefault(store.get(key))) : update);
  }

  return [applyDefault(storedValue), setValue, () => setValue(undefined)];
}

/**
 * Like `useState`, but survives closing the app until it is cleared or the user signs out.
 * Returns `[draft, setDraft, clearDraft]`. The value must be JSON-serialisable.
 */
export function useDraft(key, defaultValue) {
  return useStoredState(accountStore, `draft.${key}`, defaultValue);
}

/** Like `useDraft`, but the value belongs to the device and outlives a sign-out. */
export function useDeviceState(key, defaultValue) {
  return useStoredState(deviceStore, key, defaultValue);
}
