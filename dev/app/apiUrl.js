import Constants from "expo-constants";

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? "4000";

/**
 * The dev backend runs on the machine that serves the bundle, so a phone on the same network
 * needs no setting. Journeys set `globalThis.STEPWELL_API_URL` to their own backend.
 */
export function getApiUrl() {
  if (globalThis.STEPWELL_API_URL) return globalThis.STEPWELL_API_URL;
  const metroHost = Constants.expoConfig?.hostUri;
  const { hostname } = metroHost ? new URL(`http://${metroHost}`) : globalThis.location;
  return `http://${hostname}:${API_PORT}`;
}
