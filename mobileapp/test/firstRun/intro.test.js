import { fireEvent, fireEventAsync, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import PagerView from "react-native-pager-view";
import { useReducedMotion } from "react-native-reanimated";
import { pressAndroidBack, testOnAndroid } from "../support/androidBack";
import { launchApp } from "../support/renderWithApp";

const setPage = jest.fn();
const setPageWithoutAnimation = jest.fn();

async function launchNewInstall() {
  await launchApp({ token: null, isFirstRun: true });
  // These two methods send commands to the native view, which Jest doesn't have.
  Object.assign(screen.UNSAFE_getByType(PagerView).instance, { setPage, setPageWithoutAnimation });
}

function swipeToCard(position) {
  fireEvent(screen.getByTestId("intro-pager"), "pageSelected", { nativeEvent: { position } });
}

const pressButton = (name) => fireEventAsync.press(screen.getByRole("button", { name }));

afterEach(() => {
  jest.clearAllMocks();
  useReducedMotion.mockReturnValue(false);
});

test("Next asks the phone's pager for the following page", async () => {
  await launchNewInstall();
  await pressButton("Next");
  expect(setPage).toHaveBeenCalledWith(1);
});

test("with reduced motion, Next changes the page without sliding", async () => {
  useReducedMotion.mockReturnValue(true);
  await launchNewInstall();
  await pressButton("Next");
  expect(setPageWithoutAnimation).toHaveBeenCalledWith(1);
  expect(setPage).not.toHaveBeenCalled();
});

test("a screen reader finds only the card that the pager has selected", async () => {
  await launchNewInstall();
  swipeToCard(1);
  expect(screen.getByRole("heading", { name: /path of real courses/ })).toBeOnTheScreen();
  expect(screen.queryByRole("heading", { name: /between you and the job/ })).toBeNull();
});

test("reopening starts the pager on the last selected card", async () => {
  await launchNewInstall();
  swipeToCard(2);
  screen.unmount();

  await launchNewInstall();

  expect(screen.getByTestId("intro-pager")).toHaveProp("initialPage", 2);
});

test("Back on the tour's first step returns to the last card", async () => {
  await launchNewInstall();
  swipeToCard(2);
  await pressButton("Next: a quick tour");

  await pressButton("Back");

  expect(screen.getByLabelText("Card 3 of 3")).toBeOnTheScreen();
});

test("“I already have an account” opens sign-in, on the next launch too", async () => {
  await launchNewInstall();
  fireEvent.press(screen.getByRole("button", { name: "I already have an account" }));
  await screen.findByText("Welcome to Stepwell");
  screen.unmount();

  await launchApp({ token: null, isFirstRun: true });

  expect(await screen.findByText("Welcome to Stepwell")).toBeOnTheScreen();
});

testOnAndroid("Android's back button turns to the previous card", async () => {
  await launchNewInstall();
  swipeToCard(2);
  await pressAndroidBack();
  expect(setPage).toHaveBeenCalledWith(1);
});

testOnAndroid("Android's back button leaves the app from the first card", async () => {
  const exitApp = jest.spyOn(BackHandler, "exitApp");
  await launchNewInstall();
  await pressAndroidBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});
