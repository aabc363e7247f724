import { create as createAxios } from "axios";
import { ApiError, convertToApiError } from "./apiError";

// Longer than the backend's 30 s limit on the language model, so that its answer arrives first.
const TIMEOUT_MS = 35_000;

let credentials = null;

/** The one HTTP client. A call resolves to the response body and rejects with an ApiError. */
export const api = createAxios({ timeout: TIMEOUT_MS });

export function setApiBaseUrl(baseUrl) {
  api.defaults.baseURL = baseUrl;
}

/** @param nextCredentials `{ token, onUnauthorized }`, or null when signed out. */
export function setApiCredentials(nextCredentials) {
  credentials = nextCredentials;
}

function hasCurrentToken(request) {
  return credentials !== null && request.headers.Authorization === `Bearer ${credentials.token}`;
}

api.interceptors.request.use(
  (request) => {
    if (credentials) request.headers.Authorization = `Bearer ${credentials.token}`;
    return request;
  },
  null,
  // A request carries the token of the moment it was made, even if a sign-out follows at once.
  { synchronous: true },
);

api.interceptors.response.use(
  ({ config: request, data }) => {
    // A late response for an earlier session must not reach the current account's cache.
    if (request.headers.Authorization && !hasCurrentToken(request)) {
      throw new ApiError(401, { code: "session_ended", message: "You have signed out." });
    }
    return data;
  },
  (error) => {
    // A late 401 for an earlier session's request must not end the current session.
    if (error.response?.status === 401 && hasCurrentToken(error.config)) {
      credentials.onUnauthorized();
    }
    throw convertToApiError(error);
  },
);
