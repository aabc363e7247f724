import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openAuthSessionAsync } from "expo-web-browser";
import { ProviderButtons } from "../../src/screens/signIn/ProviderButtons";
import { authSession } from "../../src/services/authSession";
import { TEST_USER } from "../support/fakeServices";
import { renderWithApp } from "../support/renderWithApp";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

const ATTEMPT = { state: "state", verifier: "verifier", authorizationUrl: "https://issuer.test" };

function renderButtons(providers) {
  return renderWithApp(<ProviderButtons />, {
    user: null,
    services: { authSession },
    api: {
      "GET /auth/providers": { items: providers },
      "POST /auth/oauth/start": ATTEMPT,
      "POST /auth/oauth": { token: "token", user: TEST_USER },
    },
  });
}

async function signInWithApple(browserResult) {
  openAuthSessionAsync.mockReset().mockResolvedValue(browserResult);
  const app = await renderButtons(["apple"]);
  fireEvent.press(await screen.findByText("Continue with Apple"));
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  await waitFor(() => expect(app.queryClient.isMutating()).toBe(0));
  return app;
}

const buildReturn = (query) => ({ type: "success", url: `stepwell://oauth?${query}` });

test("shows no button for a provider that is not configured", async () => {
  await renderButtons(["google"]);
  await screen.findByText("Continue with Google");
  expect(screen.queryByText("Continue with Apple")).toBeNull();
});

test("opens the provider's page with the app's return address", async () => {
  await signInWithApple({ type: "cancel" });
  expect(openAuthSessionAsync).toHaveBeenCalledWith("https://issuer.test", "stepwell://oauth", {});
});

test("sends the identity token with the attempt's verifier", async () => {
  const { api } = await signInWithApple(buildReturn("state=state&code=code&id_token=id-token"));
  expect(api.getRequests("POST /auth/oauth")[0].body).toEqual({
    state: "state",
    verifier: "verifier",
    credential: "id-token",
  });
});

test.each([
  ["closes the browser", { type: "cancel" }],
  ["declines", buildReturn("state=state&error=user_cancelled_authorize")],
])("shows no error when the user %s", async (_description, browserResult) => {
  await signInWithApple(browserResult);
  expect(screen.queryByText("Try again")).toBeNull();
});

test("refuses a response to another attempt", async () => {
  const { api } = await signInWithApple(buildReturn("state=other&id_token=id-token"));
  await screen.findByText("Try again");
  expect(api.getRequests("POST /auth/oauth")).toEqual([]);
});
