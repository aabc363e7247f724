import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Button, Text } from "../../src/components";
import { useUpgrade } from "../../src/context/UpgradeContext";
import { failWith, failWithNetworkError } from "../support/fakeApi";
import { createFakeBilling } from "../support/fakeBilling";
import { TEST_USER } from "../support/fakeServices";
import { renderWithApp, setOffline } from "../support/renderWithApp";

const TRIAL_LABEL = "Start my 7-day free trial";
const SUBSCRIPTION = { receipt: "receipt", expiresAt: "2027-03-05T12:00:00Z", willRenew: true };

function PremiumFeature() {
  const { isPremium, openUpgradeSheet } = useUpgrade();
  if (isPremium) return <Text>Unlocked</Text>;
  return <Button label="Build a path" onPress={() => openUpgradeSheet("paths")} />;
}

function renderFeature({ billing = createFakeBilling(), user, api } = {}) {
  let account = { ...TEST_USER, canPurchase: true, isTrialAvailable: true, ...user };

  function grantTrial() {
    account = { ...account, plan: "trial" };
    return account;
  }

  return renderWithApp(<PremiumFeature />, {
    user: account,
    services: { billing },
    api: { "GET /me": () => account, "POST /purchases": grantTrial, ...api },
  });
}

async function openSheet(options) {
  const app = await renderFeature(options);
  fireEvent.press(screen.getByText("Build a path"));
  return app;
}

const pressText = async (text) => fireEvent.press(await screen.findByText(text));
const failStoreCall = () => Promise.reject(new Error("E_SERVICE_ERROR"));

test("names the limit that was met", async () => {
  await openSheet();
  expect(await screen.findByText("Learning paths are part of Premium.")).toBeOnTheScreen();
});

test("states the terms of the chosen offer at the store's price", async () => {
  await openSheet();
  await pressText("Yearly");
  expect(screen.getByText(/^7 days free, then €72.00 a year/)).toBeOnTheScreen();
});

test("offers no trial to an account that has had one", async () => {
  await openSheet({ user: { isTrialAvailable: false } });
  expect(await screen.findByText(/^€8.00 a month, starting today/)).toBeOnTheScreen();
});

test("sends the chosen offer's receipt and closes over the unlocked screen", async () => {
  const { api } = await openSheet();
  await pressText("Yearly");
  await pressText(TRIAL_LABEL);

  await screen.findByText("Unlocked");
  expect(screen.queryByText("Stepwell Premium")).toBeNull();
  expect(api.getRequests("POST /purchases")[0].body).toEqual({ receipt: "receipt-year-trial" });
});

test("sends nothing when the user leaves the store's checkout", async () => {
  const purchase = jest.fn(async () => null);
  const { api, queryClient } = await openSheet({ billing: createFakeBilling({ purchase }) });
  await pressText(TRIAL_LABEL);

  await waitFor(() =>
    expect([purchase.mock.calls.length, queryClient.isMutating()]).toEqual([1, 0]),
  );
  expect(api.getRequests("POST /purchases")).toEqual([]);
});

test.each([
  [
    "the store fails",
    { billing: createFakeBilling({ purchase: failStoreCall }) },
    /store couldn't complete/,
  ],
  [
    "the server can't be reached after payment",
    { api: { "POST /purchases": failWithNetworkError } },
    /purchase went through/,
  ],
  [
    "the server refuses the receipt",
    { api: { "POST /purchases": failWith(409, { code: "purchase_in_use", message: "In use." }) } },
    "In use.",
  ],
])("explains a purchase where %s", async (_description, options, expectedMessage) => {
  await openSheet(options);
  await pressText(TRIAL_LABEL);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ["the app", { billing: null }],
  ["the server", { user: { canPurchase: false } }],
])("says that purchases are unavailable when %s has no store", async (_side, options) => {
  await openSheet(options);
  expect(screen.getByText(/Purchases are unavailable/)).toBeOnTheScreen();
});

test("loads the offers again after a failure", async () => {
  const billing = createFakeBilling();
  jest.spyOn(billing, "getOffers").mockImplementationOnce(failStoreCall);
  await openSheet({ billing });
  await pressText("Try again");
  expect(await screen.findByText(TRIAL_LABEL)).toBeOnTheScreen();
});

test("restores an earlier purchase", async () => {
  await openSheet({ billing: createFakeBilling({ restore: async () => [SUBSCRIPTION] }) });
  await pressText("Restore purchases");
  expect(await screen.findByText("Unlocked")).toBeOnTheScreen();
});

test("says when there is nothing to restore", async () => {
  await openSheet();
  await pressText("Restore purchases");
  expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen();
});

test("confirms an interrupted purchase on reconnecting", async () => {
  const billing = createFakeBilling();
  const { api } = await openSheet({ billing });
  const grantTrial = api.handlers["POST /purchases"];
  api.handlers["POST /purchases"] = failWithNetworkError;
  await pressText(TRIAL_LABEL);
  await screen.findByText(/purchase went through/);
  await setOffline(true);

  billing.status = async () => SUBSCRIPTION;
  api.handlers["POST /purchases"] = grantTrial;
  await setOffline(false);

  expect(await screen.findByText("Premium is active.")).toBeOnTheScreen();
});

test("leaves the device's subscription alone for an account that never bought one", async () => {
  const status = jest.fn(async () => SUBSCRIPTION);
  await renderFeature({ billing: createFakeBilling({ status }) });
  expect(status).not.toHaveBeenCalled();
});
