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

// A query whose refetch failed still has data, and must stay readable offline.
function shouldPersistQuery({ state, meta }) {
  const isRecent = Date.now() - state.dataUpdatedAt < MAX_QUERY_AGE_MS;
  return (
    state.data !== undefined && isRecent && state.error?.status !== 404 && meta?.persist !== false
  );
}

const QUERY_PERSISTENCE = {
  // A new version of the app may expect responses of another shape.
  buster: Constants.expoConfig?.version,
  maxAge: MAX_QUERY_AGE_MS,
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: "stepwell.queries",
    throttleTime: 250,
    retry: removeOldestQuery,
  }),
  dehydrateOptions: {
    shouldDehydrateQuery: shouldPersistQuery,
    shouldDehydrateMutation: () => false,
  },
};

// Edits have a record of their own, so an expired or oversized query cache can't take them along.
const EDIT_PERSISTENCE = {
  maxAge: Infinity,
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: "stepwell.queuedEdits",
    throttleTime: 0,
  }),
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

/** Removes all cached queries and queued edits, in memory and on the device. */
export async function clearQueryClient(queryClient) {
  queryClient.clear();
  await Promise.all([
    QUERY_PERSISTENCE.persister.removeClient(),
    EDIT_PERSISTENCE.persister.removeClient(),
  ]);
}
