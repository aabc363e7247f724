import { addDays } from "date-fns/addDays";
import { afterEach, describe, expect, test, vi } from "vitest";
import * as plans from "../../src/modules/plans/plans.service.js";
import { setUpBackend } from "../support/testBackend.js";

const backend = await setUpBackend();
const { clock, context, store } = backend;
const TRIAL_DURATION = { hours: 7 * 24 };

afterEach(() => vi.restoreAllMocks());

const postReceipt = (api, receipt) => api.post("/purchases").send({ receipt });
const fetchPlan = async (api) => (await api.get("/me").expect(200)).body.plan;
const failStore = () => vi.spyOn(store, "verifyReceipt").mockRejectedValue(new Error("ETIMEDOUT"));

async function createSubscriber(offerId) {
  const { api } = await backend.signIn();
  const receipt = store.purchaseOffer(offerId);
  const { body } = await postReceipt(api, receipt).expect(200);
  return { api, receipt, account: body };
}

describe("a purchase", () => {
  test("grants premium until the store's expiry", async () => {
    const { account, receipt } = await createSubscriber("yearly");

    expect(account).toMatchObject({
      plan: "premium",
      planExpiresAt: store.findSubscription(receipt).expiresAt.toISOString(),
      planRenews: true,
    });
  });

  test("that the store doesn't know grants nothing", async () => {
    const { api } = await backend.signIn();

    await postReceipt(api, "unknown-receipt").expect(422);

    expect(await fetchPlan(api)).toBe("free");
  });

  test("serves one of several accounts that send it in parallel", async () => {
    const accounts = await Promise.all(Array.from({ length: 4 }, () => backend.signIn()));
    const receipt = store.purchaseOffer("monthly");

    await Promise.all(accounts.map(({ api }) => postReceipt(api, receipt)));

    const accountPlans = await Promise.all(accounts.map(({ api }) => fetchPlan(api)));
    expect(accountPlans.sort()).toEqual(["free", "free", "free", "premium"]);
  });

  test("can be restored to a new account once its account is deleted", async () => {
    const subscriber = await createSubscriber("monthly");
    await subscriber.api.delete("/me").expect(204);
    const { api } = await backend.signIn();

    expect((await postReceipt(api, subscriber.receipt)).body.plan).toBe("premium");
  });

  test("that has expired doesn't displace a live one", async () => {
    const { api } = await createSubscriber("monthly");
    const expiredReceipt = store.purchaseOffer("monthly");
    store.expireSubscription(expiredReceipt);

    expect((await postReceipt(api, expiredReceipt)).body.plan).toBe("premium");
  });

  test("that is cancelled lasts to the end of its period", async () => {
    const { api, receipt } = await createSubscriber("monthly");
    store.cancelSubscription(receipt);
    clock.advanceBy({ days: 20 });

    expect((await api.get("/me")).body).toMatchObject({ plan: "premium", planRenews: false });
  });

  test("that is refunded ends within a day", async () => {
    const { api } = await createSubscriber("yearly");
    vi.spyOn(store, "verifyReceipt").mockResolvedValue(null);
    clock.advanceBy({ hours: 24 });

    expect(await fetchPlan(api)).toBe("free");
  });

  test("is not verified again on every request", async () => {
    const { api } = await createSubscriber("monthly");
    const verifyReceipt = vi.spyOn(store, "verifyReceipt");

    await fetchPlan(api);

    expect(verifyReceipt).not.toHaveBeenCalled();
  });
});

describe("a trial", () => {
  test("uses up the account's trial", async () => {
    const { account } = await createSubscriber("monthly-trial");

    expect(account).toMatchObject({ plan: "trial", isTrialAvailable: false });
  });

  test("becomes premium after seven days, for each of many parallel requests", async () => {
    const { api } = await createSubscriber("monthly-trial");
    clock.advanceBy(TRIAL_DURATION);

    const seenPlans = await Promise.all(Array.from({ length: 20 }, () => fetchPlan(api)));

    expect(new Set(seenPlans)).toEqual(new Set(["premium"]));
  });

  test("that is cancelled becomes free after seven days", async () => {
    const { api, receipt } = await createSubscriber("monthly-trial");
    store.cancelSubscription(receipt);
    clock.advanceBy(TRIAL_DURATION);

    expect(await fetchPlan(api)).toBe("free");
  });
});

describe("a second trial", () => {
  async function startSecondTrial() {
    const { api, receipt } = await createSubscriber("monthly-trial");
    store.cancelSubscription(receipt);
    clock.advanceBy(TRIAL_DURATION);
    return { api, response: await postReceipt(api, store.purchaseOffer("yearly-trial")) };
  }

  test("grants nothing", async () => {
    const { api, response } = await startSecondTrial();

    expect([response.body.code, await fetchPlan(api)]).toEqual(["trial_used", "free"]);
  });

  test("becomes premium with its first payment", async () => {
    const { api } = await startSecondTrial();
    clock.advanceBy(TRIAL_DURATION);

    expect(await fetchPlan(api)).toBe("premium");
  });
});

describe("a store that can't be reached", () => {
  test("grants no new plan", async () => {
    const { api } = await backend.signIn();
    failStore();

    await postReceipt(api, store.purchaseOffer("monthly")).expect(503);

    expect(await fetchPlan(api)).toBe("free");
  });

  test("leaves a paid period in force", async () => {
    const { api } = await createSubscriber("monthly");
    failStore();
    clock.advanceBy({ days: 10 });

    expect(await fetchPlan(api)).toBe("premium");
  });

  test("suspends a plan at renewal time only until the store is back", async () => {
    const { api } = await createSubscriber("monthly");
    const verifyReceipt = failStore();
    clock.advanceBy({ days: 32 });
    const planInOutage = await fetchPlan(api);

    verifyReceipt.mockRestore();
    clock.advanceBy({ minutes: 1 });

    expect([planInOutage, await fetchPlan(api)]).toEqual(["free", "premium"]);
  });

  test("times out when it never answers", async () => {
    const { api } = await backend.signIn();
    vi.spyOn(store, "verifyReceipt").mockReturnValue(new Promise(() => {}));

    expect((await postReceipt(api, "receipt")).body.code).toBe("store_unreachable");
  });
});

describe("an operator's grant", () => {
  test("is not shortened by a purchase", async () => {
    const { api } = await backend.signInPremium();

    const { body } = await postReceipt(api, store.purchaseOffer("monthly"));

    expect(body).toMatchObject({ plan: "premium", planExpiresAt: null });
  });

  test.each([
    ["a subscriber", () => createSubscriber("yearly"), "premium"],
    ["anyone else", () => backend.signIn(), "free"],
  ])("leaves %s on their own plan when it expires", async (_name, createUser, expectedPlan) => {
    const { api } = await createUser();
    const { body: account } = await api.get("/me");
    const planExpiresAt = addDays(clock.now(), 3);
    await plans.setPlan(context, account.id, { plan: "premium", planExpiresAt });
    clock.advanceBy({ days: 3 });

    expect(await fetchPlan(api)).toBe(expectedPlan);
  });
});

describe("with no store handed in", () => {
  const removeStore = () => vi.spyOn(context, "purchaseVerifier", "get").mockReturnValue(null);

  test("a receipt grants nothing", async () => {
    const { api } = await backend.signIn();
    removeStore();

    await postReceipt(api, store.purchaseOffer("monthly")).expect(403);

    expect((await api.get("/me")).body).toMatchObject({ plan: "free", canPurchase: false });
  });
});
