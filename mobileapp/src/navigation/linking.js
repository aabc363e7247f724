import { createURL } from "expo-linking";
import { FIRST_RUN_ROUTES, SIGNED_IN_ROUTES } from "./routes";
import { TABS } from "./tabs";

function mapNamesToPaths(routes) {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

/** @param initialRouteName The screen placed under a deep link's screen, so that back works. */
export function createLinking(initialRouteName) {
  return {
    prefixes: [createURL("/")],
    config: {
      initialRouteName,
      screens: {
        Tabs: { screens: mapNamesToPaths(TABS) },
        ...mapNamesToPaths(FIRST_RUN_ROUTES),
        ...mapNamesToPaths(SIGNED_IN_ROUTES),
      },
    },
  };
}
