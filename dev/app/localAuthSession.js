import { authSession } from "@stepwell/mobileapp/src/services/authSession";

/** The app's own `authSession`, with the local issuer moved from localhost to the host of `apiUrl`. */
export function createLocalAuthSession(apiUrl) {
  function requestCredential({ authorizationUrl, state }) {
    const { pathname, search } = new URL(authorizationUrl);
    return authSession.requestCredential({ authorizationUrl: apiUrl + pathname + search, state });
  }
  return { ...authSession, requestCredential };
}
