import { TRIAL_DAYS } from "@stepwell/rules/plans.js";
import { Banner, Button, Text } from "../../components";
import { usePurchaseOffer } from "../../hooks/useBilling";
import { getErrorMessage } from "../../services/apiError";
import { showToast } from "../../services/toasts";
import { RestoreButton } from "./RestoreButton";

const WELCOME_MESSAGES_BY_PLAN = {
  trial: "Your free trial has started.",
  premium: "Welcome to Premium.",
};

function describeTerms({ hasTrial, priceText, period }) {
  const price = `${priceText} a ${period}`;
  return hasTrial
    ? `${TRIAL_DAYS} days free, then ${price} until you cancel. To pay nothing, cancel in your app store by day ${TRIAL_DAYS - 1}.`
    : `${price}, starting today. It renews until you cancel in your app store.`;
}

/** The button that buys `offer`, with the offer's terms. */
export function Checkout({ offer, onPurchased }) {
  const purchase = usePurchaseOffer();

  function finishPurchase(me) {
    const welcomeMessage = WELCOME_MESSAGES_BY_PLAN[me?.plan];
    if (!welcomeMessage) return;
    showToast(welcomeMessage);
    onPurchased();
  }

  // The store has taken the order, so the user must not be offered it again.
  if (purchase.error?.code === "purchase_unconfirmed") {
    return (
      <>
        <Banner tone="warning" message={purchase.error.message} />
        <RestoreButton label="Confirm my purchase" onRestored={onPurchased} />
      </>
    );
  }

  return (
    <>
      {purchase.error && <Banner tone="danger" message={getErrorMessage(purchase.error)} />}
      <Button
        requiresNetwork
        label={offer.hasTrial ? `Start my ${TRIAL_DAYS}-day free trial` : "Subscribe"}
        loading={purchase.isPending}
        onPress={() => purchase.mutate(offer.id, { onSuccess: finishPurchase })}
      />
      <Text centered variant="caption" color="muted">
        {describeTerms(offer)}
      </Text>
    </>
  );
}
