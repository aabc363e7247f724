import { api } from "./api";

export const ME_QUERY_KEY = ["me"];

export const fetchMe = () => api.get("/me");
