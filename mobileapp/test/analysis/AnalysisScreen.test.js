import { analyseGap } from "@stepwell/rules/analysis.js";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AnalysisScreen } from "../../src/screens/analysis/AnalysisScreen";
import { failWith } from "../support/fakeApi";
import { renderWithApp } from "../support/renderWithApp";

function buildRequirement(...names) {
  const anyOf = names.map((name) => ({ skillId: name.toLowerCase(), name }));
  return { id: names[0], anyOf, importance: 3, minLevel: 60, evidence: [], claims: [] };
}

const REQUIREMENTS = [buildRequirement("SQL"), buildRequirement("Tableau", "Looker")];

async function renderAnalysis({
  requirements = REQUIREMENTS,
  credentials,
  fields,
  api,
  user,
} = {}) {
  const analysis = {
    id: "analysis-1",
    title: "Data Analyst",
    createdAt: "2026-03-01T12:00:00Z",
    qualities: [],
    history: null,
    ...analyseGap({
      requirements,
      levels: { sql: 75 },
      credentials,
      profile: { certifications: [] },
    }),
    ...fields,
  };
  const result = await renderWithApp(AnalysisScreen, {
    user,
    params: { analysisId: analysis.id },
    api: { "GET /analysis/analysis-1": analysis, ...api },
  });
  await screen.findByText("Data Analyst");
  return result;
}

test("a status filter hides the other rows", async () => {
  await renderAnalysis();

  fireEvent.press(screen.getByText("Missing 1"));

  expect(screen.queryByRole("button", { name: /^SQL: have/ })).toBeNull();
});

test("the first three gaps lead when the total is discouraging", async () => {
  await renderAnalysis({
    requirements: ["Go", "Rust", "Java", "Ruby", "Perl"].map((name) => buildRequirement(name)),
  });

  expect(screen.getByText("for the first 3 of 5 gaps")).toBeOnTheScreen();
});

test("an unmet must-have is shown next to the score", async () => {
  const licence = { id: "licence-1", kind: "licence", importance: 3, anyOf: [{ name: "CPA" }] };

  await renderAnalysis({ credentials: [licence] });

  expect(screen.getByText("Also required, and not on your resume: CPA.")).toBeOnTheScreen();
});

test("the level is set for the chosen member of an any-of group", async () => {
  const { api } = await renderAnalysis({ api: { "PATCH /inventory": {} } });

  fireEvent.press(screen.getByRole("button", { name: /^Tableau or Looker: missing/ }));
  fireEvent.press(screen.getByRole("radio", { name: "Looker" }));
  fireEvent.press(screen.getByText("Set my level"));
  fireEvent.press(screen.getByText("Strong"));
  fireEvent.press(screen.getByText("Save level"));

  await waitFor(() =>
    expect(api.getRequests("PATCH /inventory")).toMatchObject([
      { body: { skills: [{ skillId: "looker", level: 75 }] } },
    ]),
  );
});

test("the shared summary names the job and the score", async () => {
  const { services } = await renderAnalysis();

  fireEvent.press(screen.getByLabelText("More actions"));
  fireEvent.press(screen.getByText("Share a summary"));

  expect(services.shareText).toHaveBeenCalledWith(
    expect.stringContaining("Data Analyst: 50% ready"),
  );
});

test("a failed comparison leaves the chart and offers a retry", async () => {
  const failure = failWith(503, { code: "model_timeout", message: "It took too long." });

  await renderAnalysis({
    user: { plan: "premium" },
    fields: { history: [] },
    api: { "POST /analysis/analysis-1/comparison": failure },
  });

  expect(await screen.findByText("Try again")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^SQL: have/ })).toBeOnTheScreen();
});

test("a job without skills shows a message instead of a score", async () => {
  await renderAnalysis({ requirements: [] });

  expect(screen.getByText("Nothing to compare")).toBeOnTheScreen();
});
