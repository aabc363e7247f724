const BILLING_PERIODS = ["month", "year"];

/**
 * Picks one of a store's `offers` for each billing period, with a trial if the account may still
 * have one. An offer is `{ id, period, price, priceText, hasTrial }`.
 */
export function selectOffers(offers, isTrialAvailable) {
  return BILLING_PERIODS.flatMap((period) => {
    const periodOffers = offers.filter((offer) => offer.period === period);
    const offer =
      periodOffers.find(({ hasTrial }) => hasTrial === isTrialAvailable) ?? periodOffers[0];
    return offer ? [{ ...offer, hasTrial: offer.hasTrial && isTrialAvailable }] : [];
  });
}

/** Returns the whole percentage, rounded down, that a year saves over twelve months; else 0. */
export function getYearlySavingPercent(offers) {
  const [monthly, yearly] = BILLING_PERIODS.map((period) =>
    offers.find((offer) => offer.period === period),
  );
  if (!monthly || !yearly) return 0;
  return Math.max(0, Math.floor(100 - (100 * yearly.price) / (12 * monthly.price)));
}
