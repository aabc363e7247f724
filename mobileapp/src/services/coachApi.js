import { api } from "./api";

export const fetchThreadPage = (before) => api.get("/coach", { params: { before } });

export const sendMessage = (message) => api.post("/coach", message);

export const fetchRewrites = () => api.get("/coach/rewrites");

export const createRewrite = (analysisId) => api.post("/coach/rewrites", { analysisId });
