import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { SignInCodeScreen } from "../../src/screens/signIn/SignInCodeScreen";
import { failWith, failWithNetworkError } from "../support/fakeApi";
import { TEST_USER } from "../support/fakeServices";
import { renderWithApp } from "../support/renderWithApp";

function renderCodeScreen(verifyHandler) {
  return renderWithApp(SignInCodeScreen, {
    user: null,
    params: { email: TEST_USER.email },
    api: { "POST /auth/verify": verifyHandler, "POST /auth/code": {} },
  });
}

const getCodeField = () => screen.getByLabelText("6-digit code");
const advanceSeconds = (seconds) => act(async () => jest.advanceTimersByTime(seconds * 1000));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("counts down to when a new code can be sent", async () => {
  await renderCodeScreen();
  await advanceSeconds(6);
  expect(screen.getByText("Send a new code in 0:24")).toBeOnTheScreen();
});

test("locks the field after the last attempt, until a new code is sent", async () => {
  await renderCodeScreen(
    failWith(400, { code: "code_expired", message: "Expired.", attemptsLeft: 0 }),
  );
  fireEvent.changeText(getCodeField(), "123456");
  await screen.findByText("Expired.");
  expect(getCodeField()).toBeDisabled();

  await advanceSeconds(30);
  fireEvent.press(screen.getByRole("button", { name: "Send a new code" }));
  await screen.findByText("We sent you a new code.");
  expect(getCodeField()).toBeEnabled();
});

test("retries the same code when the backend was unreachable", async () => {
  const verifyCode = jest
    .fn(({ body }) => ({ token: `token-${body.code}`, user: TEST_USER }))
    .mockImplementationOnce(failWithNetworkError);
  const { services } = await renderCodeScreen(verifyCode);
  fireEvent.changeText(getCodeField(), "123456");
  fireEvent.press(await screen.findByRole("button", { name: "Try again" }));
  await waitFor(async () => expect(await services.tokenStore.read()).toBe("token-123456"));
});
