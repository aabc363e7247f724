import { createURL, getInitialURL } from "expo-linking";
import { accountStore } from "../services/localStores";

const STORE_KEY = "navigationState";

// A nested navigator's params name the screen it was last sent to, and restoring them repeats that.
function omitNavigatorParams(route) {
  return route.state ? { ...route, params: undefined } : route;
}

export function saveNavigationState(state) {
  accountStore.set(STORE_KEY, state && { ...state, routes: state.routes.map(omitNavigatorParams) });
}

/** The screens that were open when the app closed, unless a link to another screen opened it. */
export async function readSavedNavigationState() {
  const initialUrl = await getInitialURL();
  // Expo Go always launches with the project's URL, which lacks this prefix.
  const linkPrefix = createURL("/").replace(/\/{1,3}$/, "");
  return initialUrl?.startsWith(linkPrefix) ? undefined : accountStore.get(STORE_KEY);
}
