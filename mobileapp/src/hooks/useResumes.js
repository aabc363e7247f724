import { FREE_RESUME_LIMIT } from "@stepwell/rules/plans.js";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useUpgrade } from "../context/UpgradeContext";
import { accountStore } from "../services/localStores";
import * as resumesApi from "../services/resumesApi";

const POLLING_INTERVAL_MS = 500;

const getResumeKey = (resumeId) => ["resumes", resumeId];

export function isBeingParsed(resume) {
  return resume?.status === "uploaded" || resume?.status === "parsing";
}

export function useResumes() {
  return useQuery({
    queryKey: ["resumes"],
    queryFn: resumesApi.fetchResumes,
    refetchInterval: ({ state }) => state.data?.items.some(isBeingParsed) && POLLING_INTERVAL_MS,
  });
}

/** Polls while the resume is being parsed. Idle when there is no `resumeId`. */
export function useResume(resumeId) {
  return useQuery({
    queryKey: getResumeKey(resumeId),
    queryFn: () => resumesApi.fetchResume(resumeId),
    enabled: Boolean(resumeId),
    refetchInterval: ({ state }) =>
      !state.error && isBeingParsed(state.data) && POLLING_INTERVAL_MS,
  });
}

export function useIsAtResumeLimit() {
  const { isPremium } = useUpgrade();
  const resumes = useResumes().data?.items ?? [];
  const usableResumes = resumes.filter((resume) => resume.status !== "failed");
  return !isPremium && usableResumes.length >= FREE_RESUME_LIMIT;
}

/** Every write answers with the resume, which is shown without waiting for a refetch. */
function useResumeMutation(mutationFn, meta) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta,
    onSuccess: (resume) => queryClient.setQueryData(getResumeKey(resume.id), resume),
  });
}

export function useUploadResume(onProgress) {
  const uploadFile = (file) => resumesApi.uploadResume(file, onProgress);
  return useResumeMutation(uploadFile, { errorToast: false });
}

export function useRetryParsing() {
  return useResumeMutation(resumesApi.retryParsing);
}

export function useSaveSkills(resumeId) {
  return useResumeMutation((skills) => resumesApi.saveSkills(resumeId, skills));
}

export function useSaveEntry(resumeId) {
  return useResumeMutation((entry) => resumesApi.saveEntry(resumeId, entry));
}

export function useRemoveEntry(resumeId) {
  return useResumeMutation((entry) => resumesApi.removeEntry(resumeId, entry));
}

/** Also clears what the device holds of the resume: its drafts, and cached screens that quote it. */
export function useDeleteResume() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: resumesApi.deleteResume,
    onSuccess(_body, resumeId) {
      queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
      return accountStore.removeMatching((key) => key.includes(resumeId));
    },
  });
}
