import AsyncStorage from "@react-native-async-storage/async-storage";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { notifyManager, onlineManager, timeoutManager } from "@tanstack/react-query";
import { act, render, screen } from "@testing-library/react-native";
import { ToastHost } from "../../src/components/ToastHost";
import { AppProviders } from "../../src/context/AppProviders";
import { createApp } from "../../src/createApp";
import { UpgradeSheet } from "../../src/screens/upgrade/UpgradeSheet";
import { accountStore, deviceStore } from "../../src/services/localStores";
import { createQueryClient } from "../../src/services/queryClient";
import { createSession } from "../../src/services/session";
import { hideToast } from "../../src/services/toasts";
import { installFakeApi } from "./fakeApi";
import { createFakeServices, TEST_USER } from "./fakeServices";

const Stack = createNativeStackNavigator();

let isInsideAct = false;

async function runInAct(callback) {
  isInsideAct = true;
  try {
    await act(async () => callback());
  } finally {
    isInsideAct = false;
  }
}

// react-query notifies components from a timer. A second `act` would end a pending one early.
notifyManager.setNotifyFunction((notify) => (isInsideAct ? notify() : act(notify)));

// Its garbage-collection timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    timer.unref?.();
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

afterEach(async () => {
  hideToast();
  onlineManager.setOnline(true);
  await Promise.all([accountStore.clear(), deviceStore.clear(), AsyncStorage.clear()]);
});

export function setOffline(isOffline) {
  return runInAct(() => onlineManager.setOnline(!isOffline));
}

/**
 * Renders an element, or a screen component, as the only screen of the app.
 *
 * @param options.api Handlers for `installFakeApi`.
 * @param options.user Fields that differ from TEST_USER, or null to be signed out.
 * @param options.params The screen's route params.
 * @returns `api` from `installFakeApi`, and `onNavigate`, a mock that is called with the name and
 *   params of each screen that the component opens.
 */
export async function renderWithApp(subject, { api: handlers, user = {}, params, services } = {}) {
  const me = { ...TEST_USER, ...user };
  const api = installFakeApi({ "GET /me": me, ...handlers });
  const allServices = { ...createFakeServices(), ...services };
  const queryClient = createQueryClient();
  const session = createSession(allServices, queryClient);
  const onNavigate = jest.fn();
  if (user) await session.signIn({ token: "test-token", user: me });

  const screenProps =
    typeof subject === "function" ? { component: subject } : { children: () => subject };
  render(
    <AppProviders services={allServices} queryClient={queryClient} session={session}>
      <NavigationContainer
        onUnhandledAction={({ type, payload }) =>
          onNavigate(payload?.name ?? type, payload?.params)
        }
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Subject" initialParams={params} {...screenProps} />
        </Stack.Navigator>
      </NavigationContainer>
      <UpgradeSheet />
      <ToastHost />
    </AppProviders>,
  );
  await runInAct(() => {});
  return { api, onNavigate, queryClient, session, services: allServices };
}

/**
 * Starts the whole app as an entry point does. `token: null` starts it signed out, and
 * `isFirstRun` on a device that has not been through the intro and tour.
 */
export async function launchApp({
  api: handlers,
  token = "test-token",
  isFirstRun = false,
  services,
} = {}) {
  if (!isFirstRun) await deviceStore.set("tourDone", true);
  const api = installFakeApi({ "GET /me": TEST_USER, ...handlers });
  const App = createApp({ ...createFakeServices({ token }), ...services });
  render(<App />);
  await screen.findAllByRole("heading");
  return { api };
}
