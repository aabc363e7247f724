import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import * as analysesApi from "../services/analysesApi";

const getAnalysisKey = (analysisId) => ["analyses", analysisId];

export function useAnalyses() {
  return useQuery({ queryKey: ["analyses"], queryFn: analysesApi.fetchAnalyses });
}

/** The summary of the active analysis, or undefined. */
export function useActiveAnalysis() {
  const { items, activeId } = useAnalyses().data ?? {};
  return items?.find((analysis) => analysis.id === activeId);
}

export function useAnalysis(analysisId) {
  return useQuery({
    queryKey: getAnalysisKey(analysisId),
    queryFn: () => analysesApi.fetchAnalysis(analysisId),
    enabled: Boolean(analysisId),
  });
}

export function useCreateAnalysis() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: analysesApi.createAnalysis,
    onSuccess: (analysis) => queryClient.setQueryData(getAnalysisKey(analysis.id), analysis),
  });
}

export function useDeleteAnalysis() {
  return useMutation({ mutationFn: analysesApi.deleteAnalysis });
}

export function useActivateAnalysis() {
  return useMutation({ mutationFn: analysesApi.activateAnalysis });
}

export function useAnswerCredential() {
  return useMutation({ mutationFn: analysesApi.answerCredential });
}

export function useRequestComparison() {
  return useMutation({ mutationFn: analysesApi.requestComparison, meta: { errorToast: false } });
}
