import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { matchMutation } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
  removeOldestQuery,
} from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { UNSYNCED_EDITS_FILTER } from "./queuedEdits";

const MAX_QUERY_AGE_MS = 30 * 24 * 60 * 60 * 1000;
// Android writes a larger row without an error, but can't read back one of more than about 2 MB.
const MAX_CACHE_BYTES = 1_500_000;
const NON_ASCII_PATTERN = /[\u0080-\uffff]/g;

/** An upper bound: a UTF-16 code unit outside ASCII takes at most three bytes. */
function estimateUtf8Bytes(text) {
  return text.length + 2 * (text.match(NON_ASCII_PATTERN)?.length ?? 0);
}

// A query whose refetch failed still has data, and must stay readable offline.
function shouldPersistQuery({ state, meta }) {
  const isRecent = Date.now() - state.dataUpdatedAt < MAX_QUERY_AGE_MS;
  return (
    state.data !== undefined && isRecent && state.error?.status !== 404 && meta?.persist !== false
  );
}

/** Serializes the most recently updated queries that together fit in MAX_CACHE_BYTES. */
function serializeNewestQueries(persistedClient) {
  const { clientState } = persistedClient;
  const newestFirst = [...clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of newestFirst) {
    const byteCount = estimateUtf8Bytes(JSON.stringify(query));
    if (byteCount > remainingBytes) continue;
    queries.push(query);
    remainingBytes -= byteCount;
  }
  return JSON.stringify({ ...persistedClient, clientState: { ...clientState, queries } });
}

const QUERY_STORAGE = {
  storage: AsyncStorage,
  key: "stepwell.queries",
  throttleTime: 250,
  serialize: serializeNewestQueries,
  retry: removeOldestQuery,
};

// Edits have a record of their own, so an expired or oversized query cache can't take them along.
const EDIT_STORAGE = { storage: AsyncStorage, key: "stepwell.queuedEdits", throttleTime: 0 };

const QUERY_PERSISTENCE = {
  // A new version of the app may expect responses of another shape.
  buster: Constants.expoConfig?.version,
  maxAge: MAX_QUERY_AGE_MS,
  persister: createAsyncStoragePersister(QUERY_STORAGE),
  dehydrateOptions: {
    shouldDehydrateQuery: shouldPersistQuery,
    shouldDehydrateMutation: () => false,
  },
};

const EDIT_PERSISTENCE = {
  maxAge: Infinity,
  persister: createAsyncStoragePersister(EDIT_STORAGE),
  dehydrateOptions: {
    shouldDehydrateQuery: () => false,
    // The default keeps only paused mutations, and loses one that is in flight or being retried.
    shouldDehydrateMutation: (mutation) => matchMutation(UNSYNCED_EDITS_FILTER, mutation),
  },
};

/** Loads cached queries and queued edits from the device, and saves every later change. */
export async function restoreQueryClient(queryClient) {
  // A record that can't be read is discarded by the library, and the app starts without it.
  await Promise.allSettled([
    persistQueryClientRestore({ queryClient, ...QUERY_PERSISTENCE }),
    persistQueryClientRestore({ queryClient, ...EDIT_PERSISTENCE }),
  ]);
  queryClient.invalidateQueries();

  persistQueryClientSubscribe({ queryClient, ...QUERY_PERSISTENCE });
  queryClient.getMutationCache().subscribe(({ type }) => {
    if (type === "updated") persistQueryClientSave({ queryClient, ...EDIT_PERSISTENCE });
  });
}

/** Saves both records without throttling, for when the system is about to suspend the app. */
export async function flushQueryClient(queryClient) {
  const saveRecord = (persistence, storageOptions) =>
    persistQueryClientSave({
      queryClient,
      ...persistence,
      persister: createAsyncStoragePersister(storageOptions),
    });
  await saveRecord(QUERY_PERSISTENCE, QUERY_STORAGE);
  await saveRecord(EDIT_PERSISTENCE, EDIT_STORAGE);
}

/** Removes all cached queries and queued edits, in memory and on the device. */
export async function clearQueryClient(queryClient) {
  queryClient.clear();
  await Promise.all([
    QUERY_PERSISTENCE.persister.removeClient(),
    EDIT_PERSISTENCE.persister.removeClient(),
  ]);
}
