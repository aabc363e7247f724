import { api } from "./api";

export const fetchGoals = () => api.get("/goals");

export const saveGoal = ({ id, ...fields }) =>
  id ? api.patch(`/goals/${id}`, fields) : api.post("/goals", fields);

export const deleteGoal = (goalId) => api.delete(`/goals/${goalId}`);

export const predictTrajectories = (goalId) => api.post(`/goals/${goalId}/trajectories`);
