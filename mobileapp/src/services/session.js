import { ME_QUERY_KEY } from "./accountApi";
import { setApiCredentials } from "./api";
import { endServerSession } from "./authApi";
import { accountStore } from "./localStores";
import { clearQueryClient } from "./queryPersistence";
import { hideToast } from "./toasts";

/** Owns the session token, and removes the account's data from the device when the session ends. */
export function createSession({ tokenStore, reminders }, queryClient) {
  const listeners = new Set();
  let isSignedIn = false;

  function setToken(token) {
    isSignedIn = token !== null;
    setApiCredentials(isSignedIn ? { token, onUnauthorized: clearSession } : null);
    listeners.forEach((listener) => listener());
  }

  function clearAccountData() {
    // A failure here must not stop the app from starting; every signed-out launch tries again.
    Promise.allSettled([reminders.replaceAll([]), reminders.dismissDelivered()]);
    return Promise.all([clearQueryClient(queryClient), accountStore.clear()]);
  }

  async function clearSession() {
    // A toast may hold an Undo for the account that is leaving.
    hideToast();
    setToken(null);
    await Promise.all([tokenStore.clear(), clearAccountData()]);
  }

  return {
    clearSession,
    getIsSignedIn: () => isSignedIn,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async restore() {
      // The keystore throws when the system has invalidated its key; signing in again mends that.
      const token = await tokenStore.read().catch(() => null);
      if (token) setToken(token);
      else await clearAccountData();
    },

    async signIn({ token, user }) {
      await tokenStore.write(token);
      // Screens can still write to the cache while they close after a sign-out.
      queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
      queryClient.setQueryData(ME_QUERY_KEY, user);
      setToken(token);
    },

    async signOut() {
      // The device signs out at once, whether or not the server can be reached.
      endServerSession().catch(() => {});
      await clearSession();
    },
  };
}
