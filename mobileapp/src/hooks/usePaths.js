import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import * as pathsApi from "../services/pathsApi";
import { formatIsoDate } from "../utils/format";
import { useQueryWithEdits, useQueuedEdit } from "./useQueuedEdits";

const ADVICE_POLL_INTERVAL_MS = 2000;

const getPathKey = (pathId) => [...pathsApi.PATH_KEY, pathId];

export function usePaths() {
  return useQuery({ queryKey: pathsApi.PATH_LIST_KEY, queryFn: pathsApi.fetchPaths });
}

/** The steps and schedule include unsynced edits and the totals don't: use `computePathTotals`. */
export function usePath(pathId) {
  return useQueryWithEdits({
    queryKey: getPathKey(pathId),
    queryFn: () => pathsApi.fetchPath(pathId),
    enabled: Boolean(pathId),
    refetchInterval: ({ state }) =>
      state.data?.adviceStatus === "pending" && ADVICE_POLL_INTERVAL_MS,
  });
}

/** Returns the summary of an analysis's path, or undefined. */
export function useAnalysisPath(analysisId) {
  return usePaths().data?.items.find((path) => path.analysisId === analysisId);
}

export function useAlternatives(pathId, stepId) {
  return useQuery({
    queryKey: ["stepAlternatives", stepId],
    queryFn: () => pathsApi.fetchAlternatives({ pathId, stepId }),
    meta: { persist: false },
  });
}

/** For a call that answers with the path. It stays pending until the list of paths agrees. */
function usePathMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(path) {
      queryClient.setQueryData(getPathKey(path.id), path);
      return queryClient.invalidateQueries({ queryKey: pathsApi.PATH_LIST_KEY });
    },
  });
}

export const useBuildPath = () => usePathMutation(pathsApi.buildPath);
export const useRebuildPath = () => usePathMutation(pathsApi.rebuildPath);
export const useRequestAdvice = () => usePathMutation(pathsApi.requestAdvice);
export const useAddCourse = () => usePathMutation(pathsApi.addCourse);
export const useSwapCourse = () => usePathMutation(pathsApi.swapCourse);
export const useRemoveStep = () => usePathMutation(pathsApi.removeStep);

export function useDeletePath() {
  return useMutation({ mutationFn: pathsApi.deletePath });
}

export function useSetStepDone(pathId) {
  const queueEdit = useQueuedEdit(pathsApi.stepStatusEdit);
  return (stepId, done) =>
    queueEdit({ pathId, stepId, done, localDate: formatIsoDate(new Date()) });
}

/** The returned function takes `{ pace }`, `{ intensity }` or both. */
export function useSetSchedule(pathId) {
  const queueEdit = useQueuedEdit(pathsApi.scheduleEdit);
  return (schedule) => queueEdit({ pathId, ...schedule });
}
