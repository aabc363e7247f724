import { useMutation, useQuery } from "@tanstack/react-query";
import { useServices } from "../context/ServicesContext";
import { useSession } from "../context/SessionContext";
import {
  fetchSignInProviders,
  finishProviderSignIn,
  requestSignInCode,
  startProviderSignIn,
  verifySignInCode,
} from "../services/authApi";

const SIGN_IN_META = { errorToast: false, refetch: false };

export function useRequestSignInCode() {
  return useMutation({ mutationFn: requestSignInCode, meta: SIGN_IN_META });
}

export function useVerifySignInCode() {
  const { signIn } = useSession();
  return useMutation({ mutationFn: verifySignInCode, onSuccess: signIn, meta: SIGN_IN_META });
}

export function useSignInProviders() {
  return useQuery({ queryKey: ["signInProviders"], queryFn: fetchSignInProviders });
}

/** `mutate(provider)` signs in through the provider's page. A cancellation is not an error. */
export function useProviderSignIn() {
  const { authSession } = useServices();
  const { signIn } = useSession();

  async function signInWithProvider(provider) {
    const attempt = await startProviderSignIn({ provider, returnUrl: authSession.getReturnUrl() });
    const credential = await authSession.requestCredential(attempt);
    if (credential) await signIn(await finishProviderSignIn({ ...attempt, credential }));
  }

  return useMutation({ mutationFn: signInWithProvider, meta: SIGN_IN_META });
}
