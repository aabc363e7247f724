import { api } from "./api";

export const fetchAchievements = () => api.get("/achievements");

export const markBadgesSeen = (codes) => api.post("/achievements/seen", { codes });
