import { selectOffers } from "@stepwell/rules/offers.js";
import { useIsMutating, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useServices } from "../context/ServicesContext";
import { ME_QUERY_KEY } from "../services/accountApi";
import { isTransientError } from "../services/apiError";
import { purchaseOffer, reportSubscriptionChange, restorePurchases } from "../services/purchases";
import { showToast } from "../services/toasts";
import { useMe } from "./useMe";
import { useDraft } from "./useStoredState";

const SUBSCRIPTION_QUERY_NAME = "subscription";
const PURCHASE_MUTATION_KEY = ["purchase"];

/** Stored on the device, so that a purchase is picked up even if the app closed during checkout. */
function useHasOpenedCheckout() {
  return useDraft("hasOpenedCheckout", false);
}

/** False without a store on either side, so that nobody pays for a plan that can't be granted. */
export function useCanPurchase() {
  const { billing } = useServices();
  const { data: me } = useMe();
  return Boolean(billing && me?.canPurchase);
}

export function useOffers() {
  const { billing } = useServices();
  const { data: me } = useMe();
  return useQuery({
    queryKey: ["offers"],
    queryFn: () => billing.getOffers(),
    select: (offers) => selectOffers(offers, Boolean(me?.isTrialAvailable)),
    enabled: useCanPurchase(),
    meta: { persist: false },
  });
}

export function usePurchaseOffer() {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const [, setHasOpenedCheckout] = useHasOpenedCheckout();
  return useMutation({
    mutationKey: PURCHASE_MUTATION_KEY,
    mutationFn: (offerId) => purchaseOffer(billing, offerId),
    onMutate: () => setHasOpenedCheckout(true),
    onSuccess: (me) => me && queryClient.setQueryData(ME_QUERY_KEY, me),
    meta: { errorToast: false },
  });
}

export function useRestorePurchases() {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => restorePurchases(billing),
    onSuccess(me) {
      queryClient.setQueryData(ME_QUERY_KEY, me);
      showToast("We found your purchase. Premium is on.");
    },
  });
}

/** Picks up what happens in the store: a cancellation, a renewal or an interrupted purchase. */
export function useSubscriptionSync() {
  const { billing } = useServices();
  const { data: me } = useMe();
  const [hasOpenedCheckout, setHasOpenedCheckout] = useHasOpenedCheckout();
  const isPurchasing = useIsMutating({ mutationKey: PURCHASE_MUTATION_KEY }) > 0;
  const isCustomer = me?.planSource === "store" || hasOpenedCheckout;

  async function syncSubscription({ client }) {
    const updatedMe = await reportSubscriptionChange(billing, me).catch((error) => {
      if (error.status && !isTransientError(error)) setHasOpenedCheckout(false);
      throw error;
    });
    if (updatedMe) {
      client.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[0] !== SUBSCRIPTION_QUERY_NAME,
      });
    }
    return null;
  }

  useQuery({
    queryKey: [SUBSCRIPTION_QUERY_NAME],
    queryFn: syncSubscription,
    enabled: useCanPurchase() && isCustomer && !isPurchasing,
    staleTime: 0,
    meta: { persist: false },
  });
}
