import { focusManager, MutationCache, onlineManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";
import { getErrorMessage, isTransientError } from "./apiError";
import { QUEUED_EDIT_KEY, QUEUED_EDIT_OPTIONS } from "./queuedEdits";
import { showErrorToast } from "./toasts";

const STALE_TIME_MS = 30_000;
const QUERY_RETRY_COUNT = 1;

// A 401 returns to sign-in and a 402 opens the upgrade sheet, so neither needs a toast.
const STATUSES_WITHOUT_TOAST = [401, 402];

/**
 * Two rules hold for every mutation, and its `meta` opts out of each:
 * - a success refetches all active queries, unless `{ refetch: false }`;
 * - a failure shows a toast, unless `{ errorToast: false }`.
 */
export function createQueryClient() {
  const mutationCache = new MutationCache({
    onSettled(_data, error, _variables, _context, { meta }) {
      if (!error && meta?.refetch !== false) queryClient.invalidateQueries();
    },
    onError(error, _variables, _context, { meta }) {
      if (meta?.errorToast === false || STATUSES_WITHOUT_TOAST.includes(error.status)) return;
      showErrorToast(getErrorMessage(error));
    },
  });

  const queryClient = new QueryClient({
    mutationCache,
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A collected query would also leave the device's cache, and its screen couldn't be read offline.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < QUERY_RETRY_COUNT && isTransientError(error),
      },
      // Only queued edits wait for a connection. Any other mutation fails at once when offline.
      mutations: { networkMode: "always" },
    },
  });
  queryClient.setMutationDefaults(QUEUED_EDIT_KEY, QUEUED_EDIT_OPTIONS);
  return queryClient;
}

/** Tells react-query when the device goes online or offline, and when the app is in front. */
export function observeDeviceState(connectivity) {
  onlineManager.setEventListener(connectivity.subscribe);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (state) =>
      setFocused(state === "active"),
    );
    return () => subscription.remove();
  });
}
