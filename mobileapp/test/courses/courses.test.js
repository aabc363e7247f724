import { DEFAULT_COURSE_PREFERENCES } from "@stepwell/rules/schemas/courses.js";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { CoursePreferencesScreen } from "../../src/screens/courses/CoursePreferencesScreen";
import { CourseScreen } from "../../src/screens/courses/CourseScreen";
import { GapCourses } from "../../src/screens/courses/GapCourses";
import { renderWithApp } from "../support/renderWithApp";

jest.mock("expo-web-browser", () => ({
  openBrowserAsync: jest.fn(),
  maybeCompleteAuthSession: jest.fn(),
}));

const COURSE = {
  id: "course-1",
  kind: "course",
  title: "First queries",
  url: "https://open.example/sql",
  provider: "Open School",
  providerId: "open",
  providerInitials: "O",
  hours: 6,
  pricing: "free",
  cost: 0,
  skillIds: ["sql"],
};
const BASE_API = {
  "GET /analysis": { items: [], activeId: null },
  "GET /courses/saved": { items: [] },
  "GET /courses/preferences": DEFAULT_COURSE_PREFERENCES,
  "PUT /courses/preferences": ({ body }) => body,
  "GET /providers": { items: [{ id: "open", name: "Open School", type: "platform" }] },
};

function renderGapCourses(items) {
  return renderWithApp(<GapCourses skillIds={["sql", "mysql"]} level={20} name="SQL or MySQL" />, {
    api: { ...BASE_API, "GET /courses/recommended": { items } },
  });
}

test("a gap's course opens in the in-app browser", async () => {
  await renderGapCourses([COURSE]);
  fireEvent.press(await screen.findByLabelText("Open First queries on Open School"));
  expect(openBrowserAsync).toHaveBeenCalledWith(COURSE.url, expect.anything());
});

test("See all opens the courses of every alternative", async () => {
  const { onNavigate } = await renderGapCourses([COURSE]);
  fireEvent.press(await screen.findByText("See all"));
  expect(onNavigate).toHaveBeenCalledWith("SkillCourses", {
    skillIds: "sql,mysql",
    name: "SQL or MySQL",
  });
});

test("a gap without a course says so", async () => {
  await renderGapCourses([]);
  expect(await screen.findByText(/We don't list a course for this yet/)).toBeOnTheScreen();
});

test("a retired course offers replacements in place of its link", async () => {
  const alternatives = [{ ...COURSE, id: "course-2", title: "Newer queries" }];
  await renderWithApp(CourseScreen, {
    params: { courseId: COURSE.id },
    api: {
      ...BASE_API,
      "GET /courses/course-1": { ...COURSE, isRetired: true, skills: [], alternatives },
    },
  });
  expect(await screen.findByText("Newer queries")).toBeOnTheScreen();
  expect(screen.queryByText("Open on Open School")).toBeNull();
});

test("leaving out a preferred provider stops preferring it", async () => {
  const preferences = { ...DEFAULT_COURSE_PREFERENCES, preferredProviderIds: ["open"] };
  const { api } = await renderWithApp(CoursePreferencesScreen, {
    api: { ...BASE_API, "GET /courses/preferences": preferences },
  });
  const [, leaveOutChip] = await screen.findAllByText("Open School");
  fireEvent.press(leaveOutChip);
  await waitFor(() =>
    expect(api.getRequests("PUT /courses/preferences")).toMatchObject([
      { body: { preferredProviderIds: [], excludedProviderIds: ["open"] } },
    ]),
  );
});
