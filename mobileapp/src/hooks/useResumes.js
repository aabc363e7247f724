import { FREE_RESUME_LIMIT } from "@stepwell/rules/plans.js";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "../context/ServicesContext";
import { useUpgrade } from "../context/UpgradeContext";
import { evictResume } from "../services/resumeCache";
import * as resumesApi from "../services/resumesApi";

const POLLING_INTERVAL_MS = 500;

const RESUME_LIST_KEY = ["resumes"];

const getResumeKey = (resumeId) => [...RESUME_LIST_KEY, resumeId];

/** Also evicts each resume that was deleted on another device, or whose deletion's response was lost. */
async function fetchResumeList({ client }) {
  const cachedResumes = client.getQueryData(RESUME_LIST_KEY)?.items ?? [];
  const list = await resumesApi.fetchResumes();
  const currentIds = list.items.map(({ id }) => id);
  for (const { id } of cachedResumes) {
    if (!currentIds.includes(id)) evictResume(client, id);
  }
  return list;
}

export function isBeingParsed(resume) {
  return resume?.status === "uploaded" || resume?.status === "parsing";
}

export function useResumes() {
  return useQuery({
    queryKey: RESUME_LIST_KEY,
    queryFn: fetchResumeList,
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

/** The picker's copy of the file is kept for retries until the calling screen unmounts. */
export function useUploadResume(onProgress) {
  const { deletePickedFiles } = useServices();
  useEffect(() => deletePickedFiles, [deletePickedFiles]);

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

export function useDeleteResume() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: resumesApi.deleteResume,
    onSuccess(_body, resumeId) {
      queryClient.setQueryData(
        RESUME_LIST_KEY,
        (list) => list && { ...list, items: list.items.filter(({ id }) => id !== resumeId) },
      );
      return evictResume(queryClient, resumeId);
    },
  });
}
