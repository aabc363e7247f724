import { AuthRequest, makeRedirectUri } from "expo-auth-session";

// What Google and Apple answer when the user declines.
const CANCELLATION_CODES = ["access_denied", "user_cancelled_authorize"];

const getReturnUrl = () => makeRedirectUri({ path: "oauth" });

/**
 * Opens a provider's page in the system's sign-in browser. Resolves to the credential that comes
 * back (Apple's identity token or Google's authorization code), or to null if the user cancels.
 */
async function requestCredential({ authorizationUrl, state }) {
  const request = new AuthRequest({ redirectUri: getReturnUrl(), state });
  const result = await request.promptAsync({}, { url: authorizationUrl });
  if (result.type === "success") return result.params.id_token ?? result.params.code;
  if (result.type === "error" && !CANCELLATION_CODES.includes(result.error.code))
    throw result.error;
  return null;
}

export const authSession = { getReturnUrl, requestCredential };
