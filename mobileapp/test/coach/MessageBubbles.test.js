import { fireEvent, screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { Linking } from "react-native";
import { AssistantBubble, UserBubble } from "../../src/screens/coach/MessageBubbles";
import { renderWithApp } from "../support/renderWithApp";

jest.mock("expo-web-browser", () => ({
  ...jest.requireActual("expo-web-browser"),
  openBrowserAsync: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

test("the user's text is not read as Markdown", async () => {
  await renderWithApp(<UserBubble text="Is **C#** enough?" />);
  expect(screen.getByText("Is **C#** enough?")).toBeOnTheScreen();
});

test("a reply loads no image", async () => {
  await renderWithApp(<AssistantBubble text="See ![chart](https://example.com/chart.png)" />);
  expect(screen.getByText("See")).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType("Image")).toHaveLength(0);
});

test("a web link opens in the in-app browser", async () => {
  await renderWithApp(<AssistantBubble text="Try [this course](https://example.com/course)." />);
  fireEvent.press(screen.getByRole("link", { name: "this course" }));
  expect(openBrowserAsync).toHaveBeenCalledWith("https://example.com/course", expect.anything());
});

test.each([
  ["an inline link", "[Call](tel:5550100)"],
  ["a link around a line break", "[Call  \nnow](tel:5550100)"],
])("%s with another scheme opens nothing", async (_description, text) => {
  await renderWithApp(<AssistantBubble text={text} />);
  fireEvent.press(screen.getByText("Call"));
  expect(await screen.findByText(/isn't a web address/)).toBeOnTheScreen();
  expect(openBrowserAsync).not.toHaveBeenCalled();
  expect(Linking.openURL).not.toHaveBeenCalled();
});
