import { api } from "./api";
import { defineQueuedEdit } from "./queuedEdits";

export const PATH_LIST_KEY = ["pathList"];
export const PATH_KEY = ["paths"];

const getStepUrl = ({ pathId, stepId }) => `/paths/${pathId}/steps/${stepId}`;

export const fetchPaths = () => api.get("/paths");
export const fetchPath = (pathId) => api.get(`/paths/${pathId}`);
export const buildPath = (analysisId) => api.post("/paths", { analysisId });
export const rebuildPath = (pathId) => api.post(`/paths/${pathId}/rebuild`);
export const requestAdvice = (pathId) => api.post(`/paths/${pathId}/advice`);
export const deletePath = (pathId) => api.delete(`/paths/${pathId}`);

export const fetchAlternatives = (ids) => api.get(`${getStepUrl(ids)}/alternatives`);
export const addCourse = ({ pathId, courseId }) => api.post(`/paths/${pathId}/steps`, { courseId });
export const swapCourse = ({ courseId, ...ids }) =>
  api.put(`${getStepUrl(ids)}/course`, { courseId });
export const removeStep = (ids) => api.delete(getStepUrl(ids));

function applyStepStatus(path, { stepId, done }) {
  const steps = path.steps.map((step) => (step.id === stepId ? { ...step, done } : step));
  return { ...path, steps };
}

function applySchedule(path, { pathId, ...schedule }) {
  return path.id === pathId ? { ...path, ...schedule } : path;
}

export const stepStatusEdit = defineQueuedEdit({
  name: "stepStatus",
  send: ({ done, localDate, ...ids }) => api.patch(getStepUrl(ids), { done, localDate }),
  updates: [{ queryKey: PATH_KEY, apply: applyStepStatus }],
  failureMessage: "Couldn't update that step.",
});

export const scheduleEdit = defineQueuedEdit({
  name: "pathSchedule",
  send: ({ pathId, ...schedule }) => api.patch(`/paths/${pathId}`, schedule),
  updates: [{ queryKey: PATH_KEY, apply: applySchedule }],
  failureMessage: "Couldn't change your pace.",
});
