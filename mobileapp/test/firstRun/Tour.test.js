import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { Tour } from "../../src/screens/tour/Tour";
import { pressAndroidBack, testOnAndroid } from "../support/androidBack";
import { renderWithApp } from "../support/renderWithApp";

async function renderStep(tab) {
  const onTabChange = jest.fn();
  const tour = <Tour tab={tab} onTabChange={onTabChange} />;
  return { onTabChange, ...(await renderWithApp(tour, { user: null })) };
}

test("a screen reader hears the step's count and text", async () => {
  await renderStep("Gaps");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Step 2 of 4\. Gaps: skill by skill\. .+ Tap a skill to see why$/),
  );
});

test("a screen reader cannot reach what is dimmed", async () => {
  await renderStep("Learn");
  for (const role of ["tab", "checkbox"]) {
    expect(screen.getAllByRole(role, { includeHiddenElements: true })).not.toHaveLength(0);
    expect(screen.queryAllByRole(role)).toHaveLength(0);
  }
});

test("a tap on a skill shows the posting's line and the resume's", async () => {
  await renderStep("Gaps");
  fireEvent.press(screen.getByRole("button", { name: /^Scheduling: have/ }));
  expect(screen.getByText("Staff scheduling experience is essential")).toBeOnTheScreen();
  expect(screen.getByText("Ran scheduling for 40 people across three shifts")).toBeOnTheScreen();
});

test("moving the pace changes the weeks", async () => {
  await renderStep("Learn");
  expect(screen.getByLabelText("12 weeks")).toBeOnTheScreen();
  fireEvent(screen.getByRole("slider", { name: "Pace" }), "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  });
  expect(screen.getByLabelText("14 weeks")).toBeOnTheScreen();
});

test("the learning path is marked as an example and as Premium", async () => {
  await renderStep("Learn");
  expect(screen.getByText("Example")).toBeOnTheScreen();
  expect(screen.getByText("Premium")).toBeOnTheScreen();
});

test("an unknown tab shows the first step", async () => {
  await renderStep("Trends");
  expect(screen.getByText("Step 1 of 4")).toBeOnTheScreen();
});

testOnAndroid("Android's back button steps back", async () => {
  const { onTabChange } = await renderStep("Learn");
  await pressAndroidBack();
  expect(onTabChange).toHaveBeenCalledWith("Gaps");
});
