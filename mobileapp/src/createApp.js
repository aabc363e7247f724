import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { ToastHost } from "./components/ToastHost";
import { AppProviders } from "./context/AppProviders";
import { RootNavigator } from "./navigation/RootNavigator";
import { readSavedNavigationState } from "./navigation/savedState";
import { UpgradeSheet } from "./screens/upgrade/UpgradeSheet";
import { setApiBaseUrl } from "./services/api";
import { accountStore, deviceStore } from "./services/localStores";
import { createQueryClient, observeDeviceState } from "./services/queryClient";
import { flushQueryClient, restoreQueryClient } from "./services/queryPersistence";
import { resumeQueuedEdits, syncQueuedEditsInBackground } from "./services/queuedEdits";
import { createSession } from "./services/session";
import { hideSplashScreen, keepSplashScreenVisible } from "./services/splashScreen";

/** Loads everything that the first screen needs from the device. It waits for no request. */
async function restoreAppState(queryClient, session) {
  // An unreadable store must not leave the app on its splash screen.
  await Promise.allSettled([
    restoreQueryClient(queryClient),
    accountStore.restore(),
    deviceStore.restore(),
  ]);
  await session.restore();
  resumeQueuedEdits(queryClient);
  return { navigationState: await readSavedNavigationState() };
}

/**
 * Builds the root component.
 *
 * @param services `apiUrl` and the device services (see services/phone.js). Screens read them
 *   with `useServices()`.
 */
export function createApp(services) {
  keepSplashScreenVisible();
  setApiBaseUrl(services.apiUrl);
  observeDeviceState(services.connectivity);
  // The app may have been closed during an upload.
  services.deletePickedFiles();

  const queryClient = createQueryClient();
  const session = createSession(services, queryClient);

  // Started outside React, because a background launch mounts no component.
  const restoration = restoreAppState(queryClient, session);
  services.backgroundSync.register(async () => {
    await restoration;
    await syncQueuedEditsInBackground(queryClient);
    await flushQueryClient(queryClient);
  });

  return function App() {
    const [restoredState, setRestoredState] = useState(null);
    useEffect(() => {
      restoration.then(setRestoredState);
    }, []);
    if (!restoredState) return null;

    return (
      <AppProviders services={services} queryClient={queryClient} session={session}>
        <StatusBar style="dark" />
        <RootNavigator initialState={restoredState.navigationState} onReady={hideSplashScreen} />
        <UpgradeSheet />
        <ToastHost />
      </AppProviders>
    );
  };
}
