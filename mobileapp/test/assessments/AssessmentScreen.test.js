import { fireEvent, screen } from "@testing-library/react-native";
import { AssessmentScreen } from "../../src/screens/assessments/AssessmentScreen";
import { failWith } from "../support/fakeApi";
import { renderWithApp, setOffline } from "../support/renderWithApp";

const OVERVIEW = {
  skill: { id: "sql", name: "SQL", category: "Databases", level: 40 },
  items: [],
  currentId: null,
};
const RUNNING_TEST = {
  id: "test-1",
  skillName: "SQL",
  status: "in_progress",
  remainingMs: 15 * 60_000,
  answers: Array(10).fill(null),
  questions: Array.from({ length: 10 }, (_value, index) => ({
    prompt: `Prompt ${index + 1}`,
    options: ["A", "B", "C", "D"],
  })),
};

function renderScreen(handlers, plan = "premium") {
  return renderWithApp(AssessmentScreen, {
    api: { "GET /assessments": OVERVIEW, "GET /assessments/test-1": RUNNING_TEST, ...handlers },
    params: { skillId: "sql" },
    user: { plan },
  });
}

function renderRunningTest(answeredCount) {
  const answers = [...RUNNING_TEST.answers].fill(0, 0, answeredCount);
  return renderScreen({
    "GET /assessments": { ...OVERVIEW, currentId: RUNNING_TEST.id },
    "GET /assessments/test-1": { ...RUNNING_TEST, answers },
  });
}

test("a failed model call can be retried", async () => {
  const { api } = await renderScreen({
    "POST /assessments": failWith(503, { code: "model_timeout", message: "It took too long." }),
  });
  fireEvent.press(await screen.findByRole("button", { name: "Start the test" }));
  await screen.findByText("It took too long.");
  api.handlers["POST /assessments"] = RUNNING_TEST;
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(await screen.findByText("Prompt 1")).toBeOnTheScreen();
});

test("a test can't be started offline", async () => {
  await renderScreen();
  await screen.findByText("Start the test");
  await setOffline(true);
  expect(screen.getByRole("button", { name: /Start the test/ })).toBeDisabled();
});

test("a free user is offered Premium instead of the test", async () => {
  await renderScreen({}, "free");
  expect(await screen.findByRole("button", { name: "See Premium" })).toBeOnTheScreen();
});

test("a running test resumes at its first unanswered question", async () => {
  await renderRunningTest(3);
  expect(await screen.findByText("Prompt 4")).toBeOnTheScreen();
});

test("finishing with an unanswered question asks first", async () => {
  await renderRunningTest(9);
  fireEvent.press(await screen.findByRole("button", { name: "Finish test" }));
  expect(await screen.findByText("Finish with 1 question unanswered?")).toBeOnTheScreen();
});
