import { useMutation } from "@tanstack/react-query";
import { useSession } from "../context/SessionContext";
import { requestSignInCode, verifySignInCode } from "../services/authApi";

const SIGN_IN_META = { errorToast: false, refetch: false };

export function useRequestSignInCode() {
  return useMutation({ mutationFn: requestSignInCode, meta: SIGN_IN_META });
}

export function useVerifySignInCode() {
  const { signIn } = useSession();
  return useMutation({ mutationFn: verifySignInCode, onSuccess: signIn, meta: SIGN_IN_META });
}
