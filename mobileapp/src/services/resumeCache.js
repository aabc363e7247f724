import { CERTIFICATIONS_QUERY_KEY } from "./certificationsApi";
import { accountStore } from "./localStores";

// Each matches the keys of queries whose data can hold a resume's lines or entries.
const QUOTING_KEY_MATCHERS = [
  ([name, analysisId]) => name === "analyses" && Boolean(analysisId),
  ([name]) => name === "inventory",
  ([name, part]) => name === "coach" && part === "rewrites",
];

/** Removes a deleted resume's drafts and cached data from the device, without waiting for a refetch. */
export function evictResume(queryClient, resumeId) {
  const predicate = ({ queryKey, queryHash }) =>
    queryHash.includes(resumeId) || QUOTING_KEY_MATCHERS.some((isMatch) => isMatch(queryKey));
  // Removing a query would leave its data on a mounted screen. A reset empties and refetches it.
  queryClient.resetQueries({ predicate });
  queryClient.setQueryData(
    CERTIFICATIONS_QUERY_KEY,
    (list) => list && { ...list, suggestions: [] },
  );
  queryClient.invalidateQueries({ queryKey: CERTIFICATIONS_QUERY_KEY });
  return accountStore.removeMatching((key) => key.includes(resumeId));
}
