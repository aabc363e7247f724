import { api } from "./api";

export const fetchInventory = () => api.get("/inventory");

export const fetchInventoryEntry = (skillId) => api.get(`/inventory/${skillId}`);

export const setLevels = (skills) => api.patch("/inventory", { skills });

export const withdrawOwnLevel = (skillId) => api.delete(`/inventory/${skillId}/own-level`);

export const removeSkill = (skillId) => api.delete(`/inventory/${skillId}`);
