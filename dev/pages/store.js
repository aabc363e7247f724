import { format } from "date-fns/format";
import { Router } from "express";
import { z } from "zod";
import { requireRecord } from "../../backend/src/apiError.js";
import { checkBody } from "../../backend/src/middleware/validation.js";
import { OFFERS } from "../store/localStore.js";
import { relaxSecurityHeaders, renderPage } from "./renderPage.js";

const ACTIONS = [
  { path: "cancel", label: "Cancel", methodName: "cancelSubscription" },
  { path: "renew", label: "Renew now", methodName: "renewSubscription" },
  { path: "expire", label: "Expire now", methodName: "expireSubscription" },
];

const orderSchema = z.object({
  offerId: z.enum(OFFERS.map(({ id }) => id)),
  customerId: z.string(),
});

function describeState({ expiresAt, willRenew }, now) {
  if (expiresAt <= now) return "Expired";
  return willRenew ? "Renews" : "Cancelled, ends";
}

function renderSubscription(subscription, now) {
  const { subscriptionId, period, isTrial, expiresAt } = subscription;
  const buttons = ACTIONS.map(
    ({ path, label }) =>
      `<button formaction="/dev/store/subscriptions/${subscriptionId}/${path}">${label}</button>`,
  );
  return `<article>
    <b>${isTrial ? "Trial" : "Premium"}, ${period}ly</b>
    <p>${describeState(subscription, now)} ${format(expiresAt, "MMM d, yyyy, HH:mm")}</p>
    <form method="post">${buttons.join(" ")}</form>
  </article>`;
}

/** The page that manages the local store's subscriptions, and the calls of the app's `billing`. */
export function createStoreRouter(store, clock) {
  const router = Router();

  router.get("/", relaxSecurityHeaders, (_request, response) => {
    const listHtml = store
      .listSubscriptions()
      .map((subscription) => renderSubscription(subscription, clock.now()))
      .join("");
    const emptyHtml = "<p>No purchases yet. Start a trial in the app.</p>";
    response.send(renderPage("Dev store", listHtml || emptyHtml));
  });

  router.get("/offers", (_request, response) => response.json(OFFERS));

  router.get("/subscriptions", ({ query }, response) => {
    response.json(
      store.listSubscriptions().filter(({ customerId }) => customerId === query.customerId),
    );
  });

  router.post("/subscriptions", checkBody(orderSchema), ({ body }, response) => {
    response.status(201).json({ receipt: store.purchaseOffer(body.offerId, body.customerId) });
  });

  for (const { path, methodName } of ACTIONS) {
    router.post(`/subscriptions/:receipt/${path}`, ({ params }, response) => {
      requireRecord(store.findSubscription(params.receipt), "subscription");
      store[methodName](params.receipt);
      response.redirect(303, "/dev/store");
    });
  }

  return router;
}
