import { api } from "./api";

const CERTIFICATION_SUGGESTION_COUNT = 3;

export const searchSkills = (searchText) => api.get("/skills", { params: { q: searchText } });

export const searchRoles = (searchText) => api.get("/roles", { params: { q: searchText } });

export const searchCertifications = (searchText) =>
  api.get("/certifications/known", {
    params: { q: searchText, limit: CERTIFICATION_SUGGESTION_COUNT },
  });

export const createOwnSkill = (name) => api.post("/skills", { name });
