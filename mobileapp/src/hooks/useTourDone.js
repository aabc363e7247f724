import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { ME_QUERY_KEY, updateMe } from "../services/accountApi";
import { deviceStore } from "../services/localStores";
import { useMe } from "./useMe";
import { useDeviceState } from "./useStoredState";

const STORE_KEY = "tourDone";

export function markTourDone() {
  deviceStore.set(STORE_KEY, true);
}

export function useIsTourDone() {
  const [isTourDone] = useDeviceState(STORE_KEY, false);
  return isTourDone;
}

/**
 * Sets `tourDone` on the device and on the signed-in account. Signing in through a link, without
 * opening the tour, counts as skipping it.
 */
export function useTourDoneSync() {
  const queryClient = useQueryClient();
  const { data: user, dataUpdatedAt } = useMe();
  const isMissingOnAccount = user?.tourDone === false;
  const { mutate: saveOnAccount } = useMutation({
    mutationFn: () => updateMe({ tourDone: true }),
    onSuccess: () =>
      queryClient.setQueryData(ME_QUERY_KEY, (me) => me && { ...me, tourDone: true }),
    meta: { refetch: false, errorToast: false },
  });

  useEffect(markTourDone, []);

  // Depending on `dataUpdatedAt` repeats a failed request after the next successful read.
  useEffect(() => {
    if (isMissingOnAccount) saveOnAccount();
  }, [isMissingOnAccount, dataUpdatedAt, saveOnAccount]);
}
