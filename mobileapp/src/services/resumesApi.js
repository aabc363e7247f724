import { api } from "./api";

// 5 MB takes about three minutes on a weak mobile connection.
const UPLOAD_TIMEOUT_MS = 180_000;

export const fetchResumes = () => api.get("/resumes");

export const fetchResume = (resumeId) => api.get(`/resumes/${resumeId}`);

/**
 * @param file The result of `pickResumeFile`.
 * @param onProgress Called with the share that has been sent, from 0 to 1.
 */
export function uploadResume(file, onProgress) {
  const formData = new FormData();
  formData.append("fileName", file.name);
  formData.append("file", file.formPart);
  return api.post("/resumes", formData, {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}

export const retryParsing = (resumeId) => api.post(`/resumes/${resumeId}/retry`);

export const deleteResume = (resumeId) => api.delete(`/resumes/${resumeId}`);

export const saveSkills = (resumeId, skills) => api.put(`/resumes/${resumeId}/skills`, { skills });

/** Corrects the entry `entryId` of a `section`, or adds one when there is no `entryId`. */
export function saveEntry(resumeId, { section, entryId, fields }) {
  const path = `/resumes/${resumeId}/${section}`;
  return entryId ? api.put(`${path}/${entryId}`, fields) : api.post(path, fields);
}

export const removeEntry = (resumeId, { section, entryId }) =>
  api.delete(`/resumes/${resumeId}/${section}/${entryId}`);
