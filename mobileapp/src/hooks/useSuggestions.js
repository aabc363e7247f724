import { useIsMutating, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import * as suggestionsApi from "../services/suggestionsApi";
import { showToast } from "../services/toasts";

const POLLING_INTERVAL_MS = 1500;
const ANSWER_KEY = ["answerSuggestion"];

export function useSuggestions(document) {
  return useQuery({
    queryKey: ["suggestions", document],
    queryFn: () => suggestionsApi.fetchSuggestions(document),
    refetchInterval: ({ state }) => state.data?.status === "pending" && POLLING_INTERVAL_MS,
  });
}

export function useRetrySuggestions(document) {
  return useMutation({ mutationFn: () => suggestionsApi.retrySuggestions(document) });
}

/** Stays pending until the changed document has been fetched again. */
export function useAnswerSuggestion(document, item) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: ANSWER_KEY,
    mutationFn: (answer) => suggestionsApi.answerSuggestion(document, item.id, answer),
    onSuccess(_suggestions, { isAccepted }) {
      if (isAccepted) showToast(`${item.name} added`);
      return queryClient.invalidateQueries();
    },
    meta: { refetch: false },
  });
}

export function useIsAnsweringSuggestion() {
  return useIsMutating({ mutationKey: ANSWER_KEY }) > 0;
}
