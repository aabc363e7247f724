import { createContext, useContext, useSyncExternalStore } from "react";

export const SessionContext = createContext(null);

/**
 * `signIn({ token, user })` starts a session and `signOut()` ends it on the server and the device.
 * `clearSession()` ends it on the device only, for when the server already has.
 */
export function useSession() {
  const { subscribe, getIsSignedIn, signIn, signOut, clearSession } = useContext(SessionContext);
  const isSignedIn = useSyncExternalStore(subscribe, getIsSignedIn);
  return { isSignedIn, signIn, signOut, clearSession };
}
