import { mkdtempSync, rmSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { createLocalStore } from "../../../../dev/store/localStore.js";
import { createTestClock } from "../../support/testClock.js";

test("the local store's subscriptions survive a restart", () => {
  const directory = mkdtempSync(path.join(os.tmpdir(), "stepwell-store-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const openStore = () => createLocalStore(createTestClock(), path.join(directory, "store.json"));
  const store = openStore();
  const receipt = store.purchaseOffer("yearly-trial", "customer");
  store.cancelSubscription(receipt);

  expect(openStore().listSubscriptions()).toEqual([store.findSubscription(receipt)]);
});
