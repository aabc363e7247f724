import { useIsMutating, useMutation, useMutationState, useQuery } from "@tanstack/react-query";
import { applyQueuedEdits, QUEUED_EDIT_KEY, UNSYNCED_EDITS_FILTER } from "../services/queuedEdits";

/**
 * Returns `queueEdit(payload)` for a definition from `defineQueuedEdit`. The edit shows at once in
 * every `useQueryWithEdits` that it updates. `payload` must be JSON-serialisable.
 */
export function useQueuedEdit({ name }) {
  const { mutate } = useMutation({ mutationKey: QUEUED_EDIT_KEY });
  return (payload) => mutate({ name, payload });
}

/** `useQuery` whose data includes the edits that have not synced yet. Takes no `select`. */
export function useQueryWithEdits(options) {
  const edits = useMutationState({
    filters: UNSYNCED_EDITS_FILTER,
    select: (mutation) => mutation.state.variables,
  });
  return useQuery({
    ...options,
    select: (data) => data && applyQueuedEdits(data, options.queryKey, edits),
  });
}

export function useUnsyncedEditCount() {
  return useIsMutating(UNSYNCED_EDITS_FILTER);
}
