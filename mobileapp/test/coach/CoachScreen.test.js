import { fireEvent, screen } from "@testing-library/react-native";
import { CoachScreen } from "../../src/screens/coach/CoachScreen";
import { failWith } from "../support/fakeApi";
import { renderWithApp, setOffline } from "../support/renderWithApp";

const EMPTY_THREAD = { items: [], nextCursor: null, remaining: 5, isAvailable: true };
const failWithTimeout = failWith(503, { code: "model_timeout", message: "That took too long." });

async function renderWithTypedMessage(text) {
  const rendering = await renderWithApp(CoachScreen, {
    api: { "GET /coach": EMPTY_THREAD, "POST /coach": failWithTimeout },
  });
  await screen.findByText("5 left");
  fireEvent.changeText(screen.getByLabelText("Message"), text);
  return rendering;
}

async function sendFailingMessage() {
  const { api } = await renderWithTypedMessage("Am I ready?");
  fireEvent.press(screen.getByRole("button", { name: "Send" }));
  await screen.findByText("That took too long.");
  return api;
}

test("a failed message keeps what was typed", async () => {
  await sendFailingMessage();

  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Am I ready?");
});

test("a successful retry shows the reply and clears the draft", async () => {
  const api = await sendFailingMessage();
  api.handlers["POST /coach"] = { reply: "Nearly.", remaining: 4 };
  api.handlers["GET /coach"] = () => new Promise(() => {});

  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  await screen.findByText("Nearly.");
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
});

test("sending is disabled offline", async () => {
  await renderWithTypedMessage("Am I ready?");

  await setOffline(true);

  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("a message over the limit says by how much", async () => {
  await renderWithTypedMessage("a".repeat(2010));

  expect(screen.getByText("10 characters too long")).toBeOnTheScreen();
});

test("without a model the coach says that it is unavailable", async () => {
  await renderWithApp(CoachScreen, {
    api: { "GET /coach": { ...EMPTY_THREAD, isAvailable: false } },
  });

  expect(await screen.findByText("The coach is unavailable")).toBeOnTheScreen();
});
