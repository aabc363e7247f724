import { api } from "./api";

export const requestSignInCode = (email) => api.post("/auth/code", { email });

export const verifySignInCode = ({ email, code }) => api.post("/auth/verify", { email, code });

export const endServerSession = () => api.post("/auth/sign-out");

export const fetchSignInProviders = () => api.get("/auth/providers");

export const startProviderSignIn = ({ provider, returnUrl }) =>
  api.post("/auth/oauth/start", { provider, returnUrl });

export const finishProviderSignIn = ({ state, verifier, credential }) =>
  api.post("/auth/oauth", { state, verifier, credential });
