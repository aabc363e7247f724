import { waitFor } from "@testing-library/react-native";
import { api } from "../../src/services/api";
import { accountStore, deviceStore } from "../../src/services/localStores";
import { createQueryClient } from "../../src/services/queryClient";
import { createSession } from "../../src/services/session";
import { failWith, failWithNetworkError, installFakeApi } from "../support/fakeApi";
import { createFakeServices, TEST_USER } from "../support/fakeServices";

const refuseToken = failWith(401, { code: "unauthorized", message: "Sign in again." });

async function startSession(handlers = {}) {
  const fakeApi = installFakeApi(handlers);
  const { tokenStore, reminders } = createFakeServices();
  const queryClient = createQueryClient();
  const session = createSession({ tokenStore, reminders }, queryClient);
  await session.signIn({ token: "first-token", user: TEST_USER });
  return { fakeApi, tokenStore, queryClient, session };
}

test("signing out ends the session on the server", async () => {
  const { session, fakeApi } = await startSession({ "POST /auth/sign-out": {} });
  await session.signOut();
  await waitFor(() => {
    const [request] = fakeApi.getRequests("POST /auth/sign-out");
    expect(request.config.headers.Authorization).toBe("Bearer first-token");
  });
});

test("signing out clears the account from the device, even with the server unreachable", async () => {
  const { session, tokenStore, queryClient } = await startSession({
    "POST /auth/sign-out": failWithNetworkError,
  });
  await accountStore.set("draft.note", "Private");

  await session.signOut();
  await accountStore.restore();

  expect(await tokenStore.read()).toBeNull();
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  expect(accountStore.get("draft.note")).toBeUndefined();
});

test("signing out keeps the device's own state", async () => {
  const { session } = await startSession();
  await deviceStore.set("hintSeen", true);
  await session.signOut();
  await deviceStore.restore();
  expect(deviceStore.get("hintSeen")).toBe(true);
});

test("data that arrives after a sign-out does not reach the next account", async () => {
  const { session, queryClient } = await startSession();
  await session.signOut();
  queryClient.setQueryData(["notes"], ["A late response"]);
  await session.signIn({ token: "second-token", user: TEST_USER });
  expect(queryClient.getQueryData(["notes"])).toBeUndefined();
});

test("a 401 signs the user out", async () => {
  const { session } = await startSession({ "GET /me": refuseToken });
  await expect(api.get("/me")).rejects.toMatchObject({ status: 401 });
  expect(session.getIsSignedIn()).toBe(false);
});

test.each([
  ["an unreachable backend", failWithNetworkError],
  ["a server error", failWith(500, {})],
])("%s does not sign the user out", async (_description, handler) => {
  const { session } = await startSession({ "GET /me": handler });
  await expect(api.get("/me")).rejects.toThrow();
  expect(session.getIsSignedIn()).toBe(true);
});

describe("a request that outlives its session", () => {
  async function answerAfterAccountSwitch(handler) {
    const { session, fakeApi } = await startSession();
    fakeApi.handlers["GET /notes"] = async (request) => {
      await session.clearSession();
      await session.signIn({ token: "second-token", user: TEST_USER });
      return handler(request);
    };
    const [result] = await Promise.allSettled([api.get("/notes")]);
    return { session, result };
  }

  test("does not end the next session with its 401", async () => {
    const { session } = await answerAfterAccountSwitch(refuseToken);
    expect(session.getIsSignedIn()).toBe(true);
  });

  test("does not deliver its data to the next session", async () => {
    const { result } = await answerAfterAccountSwitch(() => ["Private"]);
    expect(result.status).toBe("rejected");
  });
});
