import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import {
  ASSESSMENT_QUERY_KEY,
  assessmentAnswer,
  deleteAssessment,
  fetchAssessment,
  fetchAssessments,
  startAssessment,
  submitAssessment,
} from "../services/assessmentsApi";
import { useQueryWithEdits, useQueuedEdit } from "./useQueuedEdits";

const getQueryKey = (assessmentId) => [...ASSESSMENT_QUERY_KEY, assessmentId];

/** All the user's tests, or with `skillId` that skill's tests, its level and its `currentId`. */
export function useAssessments(skillId) {
  return useQuery({
    queryKey: ["assessments", { skillId }],
    queryFn: () => fetchAssessments(skillId),
    staleTime: 0,
  });
}

export function useAssessment(assessmentId) {
  const queryClient = useQueryClient();
  const query = useQueryWithEdits({
    queryKey: getQueryKey(assessmentId),
    queryFn: () => fetchAssessment(assessmentId),
    staleTime: 0,
  });

  // The server grades an expired test by itself, so no mutation refreshes the levels and XP.
  const isExpired = query.data?.status === "expired";
  useEffect(() => {
    if (isExpired) queryClient.invalidateQueries();
  }, [isExpired, queryClient]);
  return query;
}

/** A mutation whose response is the whole test. Its screen shows the error beside the retry. */
function useAssessmentMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (assessment) => queryClient.setQueryData(getQueryKey(assessment.id), assessment),
    meta: { errorToast: false },
  });
}

export function useStartAssessment() {
  return useAssessmentMutation(startAssessment);
}

export function useSubmitAssessment() {
  return useAssessmentMutation(submitAssessment);
}

export function useSaveAnswer() {
  return useQueuedEdit(assessmentAnswer);
}

export function useDeleteAssessment() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteAssessment,
    onSuccess: (_response, id) => queryClient.removeQueries({ queryKey: getQueryKey(id) }),
  });
}
