import { api } from "./api";

export const fetchResumes = () => api.get("/resumes");
