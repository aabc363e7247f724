import { api } from "./api";

export const fetchAnalyses = () => api.get("/analysis");
export const fetchAnalysis = (analysisId) => api.get(`/analysis/${analysisId}`);
export const createAnalysis = (request) => api.post("/analysis", request);
export const deleteAnalysis = (analysisId) => api.delete(`/analysis/${analysisId}`);
export const activateAnalysis = (analysisId) => api.post(`/analysis/${analysisId}/activate`);
export const requestComparison = (analysisId) => api.post(`/analysis/${analysisId}/comparison`);

export const answerCredential = ({ analysisId, credentialId, isConfirmed }) =>
  api.put(`/analysis/${analysisId}/credentials/${credentialId}`, { isConfirmed });
