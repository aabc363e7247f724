import { api } from "./api";

export const searchSkills = (searchText) => api.get("/skills", { params: { q: searchText } });

export const searchRoles = (searchText) => api.get("/roles", { params: { q: searchText } });

export const createOwnSkill = (name) => api.post("/skills", { name });
