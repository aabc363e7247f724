import { PLAN_LIMIT_MESSAGES } from "@stepwell/rules/plans.js";
import Lock from "lucide-react-native/icons/lock";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useState } from "react";
import { Banner, Button, Sheet, Text } from "../../components";
import { useUpgrade } from "../../context/UpgradeContext";
import { useCanPurchase, useOffers, useSubscriptionSync } from "../../hooks/useBilling";
import { Checkout } from "./Checkout";
import { OfferPicker } from "./OfferPicker";
import { PremiumBenefits } from "./PremiumBenefits";
import { RestoreButton } from "./RestoreButton";

/** Mounted once, above the navigator, so that closing it leaves the user's screen as it was. */
export function UpgradeSheet() {
  const { upgradeReason, closeUpgradeSheet } = useUpgrade();
  useSubscriptionSync();
  if (!upgradeReason) return null;

  const limitMessage = upgradeReason.message ?? PLAN_LIMIT_MESSAGES[upgradeReason.feature];
  return <OpenUpgradeSheet limitMessage={limitMessage} onClose={closeUpgradeSheet} />;
}

function OpenUpgradeSheet({ limitMessage, onClose }) {
  const { isPremium } = useUpgrade();
  const canPurchase = useCanPurchase() && !isPremium;
  const offersQuery = useOffers();
  const [selectedOfferId, setSelectedOfferId] = useState(null);
  const offers = (canPurchase && offersQuery.data) || [];
  const selectedOffer = offers.find(({ id }) => id === selectedOfferId) ?? offers[0];

  function renderFooter() {
    if (isPremium) return <Button label="Continue" onPress={onClose} />;
    if (selectedOffer) return <Checkout offer={selectedOffer} onPurchased={onClose} />;
    if (canPurchase && !offersQuery.data) return <PendingOffers query={offersQuery} />;
    return <UnavailableNotice onClose={onClose} />;
  }

  return (
    <Sheet title="Stepwell Premium" footer={renderFooter()} onClose={onClose}>
      {isPremium && <Banner tone="success" message="Premium is active." />}
      {!isPremium && limitMessage && <Banner icon={Lock} message={limitMessage} />}
      {selectedOffer && (
        <OfferPicker
          offers={offers}
          selectedOffer={selectedOffer}
          onSelect={({ id }) => setSelectedOfferId(id)}
        />
      )}
      <PremiumBenefits />
      {canPurchase && <RestoreButton compact variant="plain" onRestored={onClose} />}
    </Sheet>
  );
}

function PendingOffers({ query }) {
  if (query.isPaused) {
    return (
      <Banner tone="neutral" icon={WifiOff} message="You're offline. Reconnect to see prices." />
    );
  }
  if (query.isError) {
    const retryAction = { label: "Try again", onPress: query.refetch };
    return <Banner tone="danger" message="The store's prices didn't load." action={retryAction} />;
  }
  return <Button loading variant="tonal" label="Loading prices" />;
}

function UnavailableNotice({ onClose }) {
  return (
    <>
      <Text centered variant="caption" color="muted">
        Purchases are unavailable in this version of Stepwell.
      </Text>
      <Button variant="tonal" label="Not now" onPress={onClose} />
    </>
  );
}
