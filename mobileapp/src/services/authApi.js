import { api } from "./api";

export const requestSignInCode = (email) => api.post("/auth/code", { email });

export const verifySignInCode = ({ email, code }) => api.post("/auth/verify", { email, code });

export const endServerSession = () => api.post("/auth/sign-out");
