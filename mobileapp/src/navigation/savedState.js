import { getInitialURL } from "expo-linking";
import { accountStore } from "../services/localStores";

const STORE_KEY = "navigationState";

export function saveNavigationState(state) {
  accountStore.set(STORE_KEY, state);
}

/** The screens that were open when the app closed, unless a link to another screen opened it. */
export async function readSavedNavigationState() {
  const initialUrl = await getInitialURL();
  return initialUrl ? undefined : accountStore.get(STORE_KEY);
}
