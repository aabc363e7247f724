import { api } from "./api";

export const ME_QUERY_KEY = ["me"];

export const fetchMe = () => api.get("/me");

export const updateMe = (changes) => api.patch("/me", changes);

export const deleteMe = () => api.delete("/me");

export const redeemReceipt = (receipt) => api.post("/purchases", { receipt });

export const createSupportTicket = (ticket) => api.post("/support", ticket);
