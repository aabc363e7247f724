import { screen } from "@testing-library/react-native";
import { GoalScreen } from "../../src/screens/goals/GoalScreen";
import { HomeScreen } from "../../src/screens/home/HomeScreen";
import { renderWithApp } from "../support/renderWithApp";

const GOAL = {
  id: "goal-1",
  title: "Run a ward",
  targetRole: "Nurse Manager",
  targetDate: "2091-09-01",
  notes: "",
  status: "active",
  trajectories: [
    {
      id: "trajectory-1",
      steps: [{ role: "Nurse Manager", years: 3, medianYears: 2.25 }],
      totalYears: 3,
      medianYears: 2.25,
      medianSource: "Example Survey, 2020",
      likelihood: "medium",
      createdAt: "2090-03-15T12:00:00Z",
    },
  ],
};
const OPTIONS = { api: { "GET /goals": { items: [GOAL] } }, params: { goalId: GOAL.id } };

test("Home names the current goal", async () => {
  await renderWithApp(HomeScreen, OPTIONS);

  expect(await screen.findByText("Goal: Nurse Manager by September 2091")).toBeOnTheScreen();
});

test("a target date before the fastest route ends is out of reach", async () => {
  await renderWithApp(GoalScreen, OPTIONS);

  expect(await screen.findByText(/out of reach.*Mar 2093/)).toBeOnTheScreen();
});

test("trajectories stay readable on the free plan", async () => {
  await renderWithApp(GoalScreen, { ...OPTIONS, user: { plan: "free" } });

  expect(await screen.findByText("In 3 years · median 2.3 years")).toBeOnTheScreen();
});
