export const CATALOG_CURRENCY = "USD";

export const PRICING_LABELS = {
  free: "Free",
  "audit-free": "Free, paid certificate",
  "one-time": "Pay once",
  subscription: "Subscription",
};

const FREE_PRICINGS = ["free", "audit-free"];
const MIN_PRICE_DATE = "2025";
const UNKNOWN_PRICE = { pricing: "unknown", cost: null, costMax: null, isCostTypical: false };

/** A price in another currency, or an old one, says nothing of what a user would pay today. */
function getCurrentPrice({ price, currency, asOf }) {
  const isCurrent = (currency ?? CATALOG_CURRENCY) === CATALOG_CURRENCY && asOf >= MIN_PRICE_DATE;
  return isCurrent && price > 0 ? price : null;
}

function resolvePricing(listing, provider) {
  if (listing.pricing) return listing.pricing;
  if (listing.price === 0) return provider.pricing === "audit-free" ? "audit-free" : "free";
  if (listing.price > 0) return "one-time";
  // Free training doesn't make the provider's exams free.
  const isExam = listing.kind === "certification" && provider.pricing !== "subscription";
  return isExam ? "one-time" : provider.pricing;
}

/**
 * Prices a listing from its own facts and, where it is silent, from its provider's.
 *
 * @returns {{ pricing, cost, costMax, isCostTypical }} `cost` is monthly for a subscription, null
 *   when unknown, and the low end of the provider's range when `costMax` is set
 */
export function resolveCoursePrice(listing, provider) {
  const pricing = resolvePricing(listing, provider);
  const cost = FREE_PRICINGS.includes(pricing) ? 0 : getCurrentPrice(listing);
  // An exam's fee varies with membership and region.
  const isCostTypical = cost > 0 && listing.kind === "certification";
  if (cost !== null) return { pricing, cost, costMax: null, isCostTypical };
  if (pricing !== provider.pricing || !provider.price) return UNKNOWN_PRICE;
  return { pricing, cost: provider.price, costMax: provider.priceMax ?? null, isCostTypical: true };
}

/** "$1,490" or "$19.99". */
export function formatMoney(amount, currency = CATALOG_CURRENCY) {
  return amount.toLocaleString("en-US", {
    style: "currency",
    currency,
    minimumFractionDigits: Number.isInteger(amount) ? 0 : 2,
  });
}

function formatAmount(pricing, amount, maxAmount) {
  const text = maxAmount
    ? `${formatMoney(Math.round(amount))}–${formatMoney(Math.round(maxAmount))}`
    : formatMoney(amount);
  return pricing === "subscription" ? `${text} a month` : text;
}

/** "Free", "$165", "Typically $49 a month", "In your subscription" or "Price unknown". */
export function formatCoursePrice({ pricing, cost, costMax, isCostTypical, isIncluded }) {
  if (isIncluded) return "In your subscription";
  if (cost === null) return "Price unknown";
  if (cost === 0) return pricing === "audit-free" ? "Free to study" : "Free";
  const amount = formatAmount(pricing, cost, costMax);
  return isCostTypical ? `Typically ${amount}` : amount;
}

/** Formats a provider's typical price, which for "audit-free" is that of the certificate. */
export function formatProviderPrice({ pricing, price, priceMax }) {
  if (!price) return null;
  const amount = formatAmount(pricing, price, priceMax);
  return pricing === "audit-free" ? `${amount} for a certificate` : amount;
}

export function isFreeForUser({ cost, isIncluded }) {
  return cost === 0 || isIncluded;
}
