import { replaceAnswer } from "@stepwell/rules/assessments.js";
import { api } from "./api";
import { defineQueuedEdit } from "./queuedEdits";

export const ASSESSMENT_QUERY_KEY = ["assessment"];

/** The device's clock may differ from the server's, so the countdown starts from the time left. */
function addDeviceEndTime(assessment) {
  return { ...assessment, deviceEndTime: Date.now() + assessment.remainingMs };
}

export const fetchAssessments = (skillId) => api.get("/assessments", { params: { skillId } });

export const fetchAssessment = (id) => api.get(`/assessments/${id}`).then(addDeviceEndTime);

export function startAssessment(skillId) {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return api.post("/assessments", { skillId, timeZone }).then(addDeviceEndTime);
}

export const submitAssessment = ({ id, answers }) =>
  api.post(`/assessments/${id}/submit`, { answers });

export const deleteAssessment = (id) => api.delete(`/assessments/${id}`);

export const assessmentAnswer = defineQueuedEdit({
  name: "assessmentAnswer",
  send: ({ id, ...answer }) => api.patch(`/assessments/${id}/answers`, answer),
  updates: [
    {
      queryKey: ASSESSMENT_QUERY_KEY,
      apply: (assessment, { id, ...answer }) =>
        assessment.id === id && assessment.status === "in_progress"
          ? { ...assessment, answers: replaceAnswer(assessment.answers, answer) }
          : assessment,
    },
  ],
  failureMessage: "An answer wasn't counted.",
});
