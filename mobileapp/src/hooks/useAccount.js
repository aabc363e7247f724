import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useSession } from "../context/SessionContext";
import { createSupportTicket, deleteMe, ME_QUERY_KEY, updateMe } from "../services/accountApi";
import { showToast } from "../services/toasts";

export function useUpdateMe() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateMe,
    onSuccess: (me) => queryClient.setQueryData(ME_QUERY_KEY, me),
  });
}

export function useDeleteAccount() {
  const { clearSession } = useSession();
  return useMutation({
    mutationFn: deleteMe,
    meta: { refetch: false },
    async onSuccess() {
      await clearSession();
      showToast("Your account and all its data are deleted.");
    },
  });
}

export function useCreateSupportTicket() {
  return useMutation({ mutationFn: createSupportTicket, meta: { refetch: false } });
}
