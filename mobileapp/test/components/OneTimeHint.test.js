import { fireEvent, screen } from "@testing-library/react-native";
import { OneTimeHint } from "../../src/components";
import { renderWithApp } from "../support/renderWithApp";

const MESSAGE = "Tap a skill";

const renderHint = (name) => renderWithApp(<OneTimeHint name={name} message={MESSAGE} />);

test("a hint can be dismissed", async () => {
  await renderHint("chart");
  fireEvent.press(screen.getByRole("button", { name: "Dismiss" }));
  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test("a hint does not show a second time, even if it was not dismissed", async () => {
  await renderHint("chart");
  screen.unmount();
  await renderHint("chart");
  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test("one hint does not use up another", async () => {
  await renderHint("review");
  screen.unmount();
  await renderHint("chart");
  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});
