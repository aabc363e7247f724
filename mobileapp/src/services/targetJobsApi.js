import { api } from "./api";

function getRequirementPath(jobId, requirementId) {
  return `/target-jobs/${jobId}/requirements/${requirementId}`;
}

export const fetchTargetJobs = () => api.get("/target-jobs");
export const createTargetJob = (source) => api.post("/target-jobs", source);
export const fetchTargetJob = (jobId) => api.get(`/target-jobs/${jobId}`);
export const updateTargetJob = (jobId, changes) => api.patch(`/target-jobs/${jobId}`, changes);

export const addRequirement = (jobId, requirement) =>
  api.post(`/target-jobs/${jobId}/requirements`, requirement);
export const updateRequirement = (jobId, { id, ...changes }) =>
  api.patch(getRequirementPath(jobId, id), changes);
export const removeRequirement = (jobId, id) => api.delete(getRequirementPath(jobId, id));
