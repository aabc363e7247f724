import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ResumeReviewScreen } from "../../src/screens/resumes/ResumeReviewScreen";
import { JobSuggestions } from "../../src/screens/suggestions/JobSuggestions";
import { renderWithApp } from "../support/renderWithApp";

const SKILL_DETAILS = { category: "Office", reason: "Listed in your skills", evidence: [] };
const RESUME = {
  id: "resume-1",
  fileName: "resume.pdf",
  status: "parsed",
  savedAt: null,
  roles: [{ id: "role-1", title: "Clerk", employer: "Example", start: "2020-03", end: "present" }],
  qualities: [],
  skills: [
    { ...SKILL_DETAILS, skillId: "excel", name: "Excel", level: 80, confidence: 0.98 },
    { ...SKILL_DETAILS, skillId: "visio", name: "Visio", level: 40, confidence: 0.55 },
  ],
};
const SAVE_ROUTE = "PUT /resumes/resume-1/skills";

function renderReview(resume = RESUME) {
  return renderWithApp(ResumeReviewScreen, {
    params: { resumeId: RESUME.id },
    api: { "GET /resumes/resume-1": resume, [SAVE_ROUTE]: resume },
  });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

async function saveSkills(api) {
  await pressButton(/^Save/);
  await screen.findByText(/^\d skills? saved$/);
  return api.getRequests(SAVE_ROUTE)[0].body.skills;
}

describe("the review", () => {
  test("doubtful skills come first", async () => {
    await renderReview();

    const [firstName] = await screen.findAllByText(/^(Excel|Visio)$/);

    expect(firstName).toHaveTextContent("Visio");
  });

  test("a kept skill is no longer doubtful", async () => {
    await renderReview();

    await pressButton("Keep Visio");

    expect(screen.queryByText("Worth a look")).toBeNull();
  });

  test("a removed skill is not saved", async () => {
    const { api } = await renderReview();

    await pressButton("Remove Visio");

    expect(await saveSkills(api)).toEqual([{ skillId: "excel", level: 80 }]);
  });

  test("a removal can be undone", async () => {
    const { api } = await renderReview();
    await pressButton("Remove Visio");

    await pressButton("Undo");

    expect(await saveSkills(api)).toHaveLength(2);
  });

  test("the first save goes on to the target job", async () => {
    const { api, onNavigate } = await renderReview();

    await saveSkills(api);

    expect(onNavigate).toHaveBeenCalledWith("TargetJob", undefined);
  });

  test("a role that ends before it starts shows its error", async () => {
    await renderReview();
    fireEvent.press(await screen.findByRole("tab", { name: "Roles" }));
    await pressButton(/Clerk/);

    fireEvent.changeText(screen.getByLabelText("To"), "2019");
    await pressButton("Save");

    expect(await screen.findByText("This is before the start")).toBeOnTheScreen();
  });
});

describe("an implied skill", () => {
  const [excel] = RESUME.skills;
  const impliedSkill = {
    ...excel,
    skillId: "spreadsheets",
    name: "Spreadsheets",
    impliedBy: ["excel"],
  };
  const resume = { ...RESUME, skills: [excel, impliedSkill] };

  test("has a row only once its section is expanded", async () => {
    await renderReview(resume);
    await screen.findByText("Excel");
    expect(screen.queryByLabelText(/^Spreadsheets, level/)).toBeNull();

    await pressButton(/1 skill implied/);

    expect(await screen.findByLabelText(/^Spreadsheets, level/)).toBeOnTheScreen();
  });

  test("is saved while its section is collapsed", async () => {
    const { api } = await renderReview(resume);

    expect(await saveSkills(api)).toContainEqual({ skillId: "spreadsheets", level: 80 });
  });
});

describe("suggestions", () => {
  const PATH = "/suggestions/target-jobs/job-1";

  function renderSuggestions(suggestions) {
    return renderWithApp(<JobSuggestions targetJobId="job-1" />, {
      api: { [`GET ${PATH}`]: { items: [], ...suggestions }, [`POST ${PATH}/retry`]: {} },
    });
  }

  test("nothing is shown without a language model", async () => {
    const { queryClient } = await renderSuggestions({ status: "unavailable" });

    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    expect(screen.queryByText(/AI/)).toBeNull();
  });

  test("a failure offers a retry", async () => {
    const { api } = await renderSuggestions({ status: "failed", error: "It took too long." });

    await pressButton("Try again");

    await waitFor(() => expect(api.getRequests(`POST ${PATH}/retry`)).toHaveLength(1));
  });
});
