import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { BuildPathButton } from "../../src/screens/paths/BuildPathButton";
import { PathSegment } from "../../src/screens/paths/PathSegment";
import { formatIsoDate } from "../../src/utils/format";
import { failWith } from "../support/fakeApi";
import { renderWithApp, setOffline } from "../support/renderWithApp";

const UPGRADE_MESSAGE = "Learning paths are part of Premium.";
const TICK_ROUTE = "PATCH /paths/path-1/steps/step-1";
const COURSE = { id: "course-1", provider: "Open School", pricing: "free", cost: 0 };
const STEP = {
  id: "step-1",
  kind: "course",
  title: "SQL Basics",
  hours: 40,
  skillIds: ["sql"],
  course: COURSE,
  done: false,
};
const PATH = {
  id: "path-1",
  analysisId: "analysis-1",
  title: "Data Analyst",
  pace: 10,
  intensity: "standard",
  gaps: [
    {
      name: "SQL",
      anyOf: [{ skillId: "sql", name: "SQL", level: 0 }],
      importance: 3,
      estHours: 90,
    },
  ],
  omittedCredentials: [],
  steps: [STEP],
};
const PATH_LIST = { items: [PATH], currentId: PATH.id };

async function renderPath({ path, plan = "premium", api } = {}) {
  const result = await renderWithApp(PathSegment, {
    user: { plan },
    api: {
      "GET /paths": PATH_LIST,
      "GET /paths/path-1": { ...PATH, ...path },
      "GET /inventory": { items: [] },
      ...api,
    },
  });
  await screen.findByText("SQL Basics");
  await waitFor(() => expect(result.queryClient.isFetching()).toBe(0));
  return result;
}

const pressCheckbox = () => act(async () => fireEvent.press(screen.getByRole("checkbox")));

test("a tick is sent with the device's date", async () => {
  const { api } = await renderPath({ api: { [TICK_ROUTE]: PATH } });

  await pressCheckbox();

  await waitFor(() => expect(api.getRequests(TICK_ROUTE)).toHaveLength(1));
  expect(api.getRequests(TICK_ROUTE)[0].body).toEqual({
    done: true,
    localDate: formatIsoDate(new Date()),
  });
});

test("a tick that the server rejects is rolled back and explained", async () => {
  await renderPath({
    api: {
      [TICK_ROUTE]: failWith(404, { code: "not_found", message: "We couldn't find that step." }),
    },
  });

  await pressCheckbox();

  await screen.findByText("Couldn't update that step. We couldn't find that step.");
  expect(await screen.findByRole("checkbox", { checked: false })).toBeOnTheScreen();
});

test("the pace changes the weeks while offline", async () => {
  await renderPath();
  await setOffline(true);

  fireEvent(screen.getByRole("slider", { name: "Pace" }), "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  });

  expect(await screen.findByLabelText("5 weeks")).toBeOnTheScreen();
});

test("after a downgrade a tick offers the upgrade instead", async () => {
  const { api } = await renderPath({ plan: "free" });

  await pressCheckbox();

  expect(await screen.findByText(UPGRADE_MESSAGE)).toBeOnTheScreen();
  expect(api.getRequests(TICK_ROUTE)).toEqual([]);
});

test("finishing a skill's steps invites a test of it", async () => {
  const { onNavigate } = await renderPath({ path: { steps: [{ ...STEP, done: true }] } });

  fireEvent.press(await screen.findByText("Test this skill"));

  expect(onNavigate).toHaveBeenCalledWith("Assessment", { skillId: "sql" });
});

test("a skill whose level has since changed gets no invitation", async () => {
  await renderPath({
    path: { steps: [{ ...STEP, done: true }] },
    api: { "GET /inventory": { items: [{ skillId: "sql", level: 40 }] } },
  });

  expect(screen.queryByText("Test this skill")).toBeNull();
});

test("a retired course offers a replacement", async () => {
  await renderPath({ path: { steps: [{ ...STEP, course: { ...COURSE, isRetired: true } }] } });

  fireEvent.press(screen.getByText("No longer offered"));

  expect(await screen.findByText("Replace it")).toBeOnTheScreen();
});

test("a required licence that has no step is called out", async () => {
  await renderPath({ path: { omittedCredentials: [{ name: "RN license", importance: 3 }] } });

  expect(screen.getByText(/The job also requires: RN license/)).toBeOnTheScreen();
});

test("a required degree that the user lacks is called out", async () => {
  const degree = { kind: "degree", name: "Master's degree", importance: 3, status: "not_found" };
  await renderPath({ api: { "GET /analysis/analysis-1": { credentials: [degree] } } });

  expect(await screen.findByText(/The job also requires: Master's degree/)).toBeOnTheScreen();
});

test("a path whose only price is unknown does not read as free", async () => {
  const course = { ...COURSE, pricing: "unknown", cost: null };
  await renderPath({ path: { steps: [{ ...STEP, course }] } });

  expect(screen.getByLabelText("Unknown total cost")).toBeOnTheScreen();
});

test("a finished certification step opens the form with its details", async () => {
  const steps = [{ ...STEP, kind: "certification", done: true }];
  const { onNavigate } = await renderPath({ path: { steps } });
  fireEvent.press(screen.getByText("SQL Basics"));

  fireEvent.press(screen.getByText("Add it to my certifications"));

  expect(onNavigate).toHaveBeenCalledWith("CertificationForm", {
    courseId: "course-1",
    name: "SQL Basics",
    issuer: "Open School",
  });
});

test("an analysis that has a path opens it", async () => {
  await renderWithApp(<BuildPathButton analysisId="analysis-1" />, {
    api: { "GET /paths": PATH_LIST },
  });

  expect(await screen.findByText("Open learning path")).toBeOnTheScreen();
});

test("building a path on the free plan offers the upgrade", async () => {
  await renderWithApp(<BuildPathButton analysisId="analysis-1" />, { user: { plan: "free" } });

  fireEvent.press(screen.getByText("Build learning path"));

  expect(await screen.findByText(UPGRADE_MESSAGE)).toBeOnTheScreen();
});
