import { deviceStore } from "@stepwell/mobileapp/src/services/localStores";
import { randomUUID } from "expo-crypto";

const CUSTOMER_ID_KEY = "localStoreCustomerId";

/** Stands for the device's store account, which outlives a Stepwell account. */
function getCustomerId() {
  if (!deviceStore.get(CUSTOMER_ID_KEY)) deviceStore.set(CUSTOMER_ID_KEY, randomUUID());
  return deviceStore.get(CUSTOMER_ID_KEY);
}

/** The app's `billing` service, on the dev backend's local store. */
export function createLocalBilling(apiUrl) {
  async function callStore(path, requestOptions) {
    const response = await fetch(`${apiUrl}/dev/store${path}`, requestOptions);
    if (!response.ok) throw new Error(`The local store answered ${response.status} for ${path}`);
    return response.json();
  }

  async function listSubscriptions() {
    const subscriptions = await callStore(`/subscriptions?customerId=${getCustomerId()}`);
    return subscriptions.map(({ subscriptionId, expiresAt, willRenew }) => ({
      receipt: subscriptionId,
      expiresAt,
      willRenew,
    }));
  }

  return {
    getOffers: () => callStore("/offers"),
    purchase: (offerId) =>
      callStore("/subscriptions", {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({ offerId, customerId: getCustomerId() }),
      }),
    restore: listSubscriptions,
    status: async () => (await listSubscriptions())[0] ?? null,
  };
}
