import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import * as targetJobsApi from "../services/targetJobsApi";

const getJobKey = (jobId) => ["targetJobs", jobId];

export function useTargetJobs() {
  return useQuery({ queryKey: ["targetJobs"], queryFn: targetJobsApi.fetchTargetJobs });
}

export function useTargetJob(jobId) {
  return useQuery({
    queryKey: getJobKey(jobId),
    queryFn: () => targetJobsApi.fetchTargetJob(jobId),
  });
}

/** Every write answers with the whole job, which is shown without waiting for a refetch. */
function useJobMutation(mutationFn, meta) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta,
    onSuccess: (job) => queryClient.setQueryData(getJobKey(job.id), job),
  });
}

export function useCreateTargetJob() {
  return useJobMutation(targetJobsApi.createTargetJob, { errorToast: false, refetch: false });
}

export function useUpdateTargetJob(jobId) {
  return useJobMutation((changes) => targetJobsApi.updateTargetJob(jobId, changes));
}

export function useAddRequirement(jobId) {
  return useJobMutation((requirement) => targetJobsApi.addRequirement(jobId, requirement));
}

export function useUpdateRequirement(jobId) {
  return useJobMutation((changes) => targetJobsApi.updateRequirement(jobId, changes));
}

export function useRemoveRequirement(jobId) {
  return useJobMutation((id) => targetJobsApi.removeRequirement(jobId, id));
}
