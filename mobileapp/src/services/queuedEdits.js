import { focusManager, partialMatchKey } from "@tanstack/react-query";
import { AppState } from "react-native";
import { fetchMe } from "./accountApi";
import { getErrorMessage, isTransientError } from "./apiError";
import { showErrorToast } from "./toasts";

const MAX_RETRY_DELAY_MS = 15_000;
const BACKGROUND_TIMEOUT_MS = 25_000;
const MAX_SERVER_FAULT_COUNT = 3;

export const QUEUED_EDIT_KEY = ["queuedEdit"];
export const UNSYNCED_EDITS_FILTER = { mutationKey: QUEUED_EDIT_KEY, status: "pending" };

const definitionsByName = new Map();
const serverFaultCountsByEdit = new WeakMap();

/**
 * Declares a write that works offline. Call it at module level, so that edits restored from the
 * device find their definition.
 *
 * @param definition.name Stored with each queued edit; never rename it.
 * @param definition.send `(payload) => Promise`. Must be idempotent: it is repeated when a
 *   response is lost.
 * @param definition.updates `[{ queryKey, apply(data, payload) }]`. `apply` returns the edited
 *   data of each query whose key starts with `queryKey`. Must be pure and idempotent.
 * @param definition.failureMessage Shown before the server's reason when the edit is rejected.
 */
export function defineQueuedEdit(definition) {
  definitionsByName.set(definition.name, definition);
  return definition;
}

/**
 * Returns `data` as it will be once `edits` have synced. The cache holds only what the server has
 * confirmed, so a refetch can't overwrite a queued edit and a rejected edit needs no undoing.
 */
export function applyQueuedEdits(data, queryKey, edits) {
  let editedData = data;
  for (const { name, payload } of edits) {
    for (const update of definitionsByName.get(name).updates) {
      if (partialMatchKey(queryKey, update.queryKey))
        editedData = update.apply(editedData, payload);
    }
  }
  return editedData;
}

// Clearing the cache on sign-out does not stop a mutation that is in flight or awaiting a retry.
function isStillQueued(edit, queryClient) {
  const mutations = queryClient.getMutationCache().findAll(UNSYNCED_EDITS_FILTER);
  return mutations.some((mutation) => mutation.state.variables === edit);
}

/**
 * Records a 500 for `edit` and returns its count. An outage also answers 500, so one counts only
 * while the server answers `GET /me`.
 */
async function countServerFault(edit) {
  const [probe] = await Promise.allSettled([fetchMe()]);
  const faultCount =
    probe.status === "fulfilled" ? (serverFaultCountsByEdit.get(edit) ?? 0) + 1 : 0;
  serverFaultCountsByEdit.set(edit, faultCount);
  return faultCount;
}

async function sendEdit(edit, { client }) {
  if (!isStillQueued(edit, client)) throw new Error(`Edit "${edit.name}" was discarded.`);
  try {
    return await definitionsByName.get(edit.name).send(edit.payload);
  } catch (error) {
    // An edit that always fails would block every later one.
    error.isPermanent =
      error.status === 500 && (await countServerFault(edit)) >= MAX_SERVER_FAULT_COUNT;
    throw error;
  }
}

export const QUEUED_EDIT_OPTIONS = {
  // Mutations that share a scope run one at a time, in order.
  scope: { id: "queuedEdits" },
  networkMode: "online",
  meta: { errorToast: false },
  retry: (_failureCount, error) => isTransientError(error) && !error.isPermanent,
  retryDelay: (failureCount) => Math.min(500 * 2 ** failureCount, MAX_RETRY_DELAY_MS),
  mutationFn: sendEdit,

  onSuccess(_response, edit, _context, { client }) {
    if (!isStillQueued(edit, client)) return;
    for (const { queryKey, apply } of definitionsByName.get(edit.name).updates) {
      client.setQueriesData({ queryKey }, (data) => data && apply(data, edit.payload));
    }
  },

  onError(error, edit, _context, { client }) {
    if (!isStillQueued(edit, client)) return;
    showErrorToast(`${definitionsByName.get(edit.name).failureMessage} ${getErrorMessage(error)}`);
    client.invalidateQueries();
  },
};

/** Starts the edits that were restored from the device. Resolves when all have settled. */
export function resumeQueuedEdits(queryClient) {
  const mutations = queryClient.getMutationCache().findAll(UNSYNCED_EDITS_FILTER);
  return Promise.allSettled(mutations.map((mutation) => mutation.continue()));
}

/** Sends as many queued edits as fit in the time that the system gives a background task. */
export async function syncQueuedEditsInBackground(queryClient) {
  if (queryClient.isMutating(UNSYNCED_EDITS_FILTER) === 0) return;

  let timeoutId;
  const timeout = new Promise((resolve) => {
    timeoutId = setTimeout(resolve, BACKGROUND_TIMEOUT_MS);
  });
  // react-query pauses retries while the app is not focused.
  focusManager.setFocused(true);
  await Promise.race([resumeQueuedEdits(queryClient), timeout]);
  clearTimeout(timeoutId);
  focusManager.setFocused(AppState.currentState === "active");
}
