const OFFERS = [
  { id: "month", period: "month", price: 8, priceText: "€8.00", hasTrial: false },
  { id: "month-trial", period: "month", price: 8, priceText: "€8.00", hasTrial: true },
  { id: "year", period: "year", price: 72, priceText: "€72.00", hasTrial: false },
  { id: "year-trial", period: "year", price: 72, priceText: "€72.00", hasTrial: true },
];

/** A `billing` service whose store has no earlier purchase. `overrides` replaces its calls. */
export function createFakeBilling(overrides) {
  return {
    getOffers: async () => OFFERS,
    purchase: async (offerId) => ({ receipt: `receipt-${offerId}` }),
    restore: async () => [],
    status: async () => null,
    ...overrides,
  };
}
