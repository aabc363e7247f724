import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { CertificationFormScreen } from "../../src/screens/certifications/CertificationFormScreen";
import { CertificationScreen } from "../../src/screens/certifications/CertificationScreen";
import { renderWithApp } from "../support/renderWithApp";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));

const SUGGESTION = {
  name: "BLS",
  issuer: "Example Association",
  issuedOn: "2024-05-20",
  expiresOn: null,
  skills: [{ id: "cpr", name: "CPR" }],
};

async function renderFormFromResume() {
  const { api } = await renderWithApp(CertificationFormScreen, {
    api: {
      "GET /certifications": { items: [], suggestions: [SUGGESTION] },
      "POST /certifications": {},
    },
    params: { suggestionName: "BLS" },
  });
  return { api, saveButton: await screen.findByRole("button", { name: "Save certification" }) };
}

test("a certification from the resume is saved with its details and skills", async () => {
  const { api, saveButton } = await renderFormFromResume();
  fireEvent.press(saveButton);
  const { skills, ...fields } = SUGGESTION;
  await waitFor(() =>
    expect(api.getRequests("POST /certifications")).toMatchObject([
      { body: { ...fields, skillIds: ["cpr"] } },
    ]),
  );
});

test("choosing a known name adds its skills to those already linked", async () => {
  const { api } = await renderFormFromResume();
  api.handlers["GET /certifications/known"] = {
    items: [{ name: "First aid certificate", skills: [{ id: "first-aid", name: "First aid" }] }],
  };
  fireEvent.changeText(screen.getByLabelText("Name"), "first");
  fireEvent.press(await screen.findByRole("button", { name: "First aid certificate" }));
  expect(await screen.findAllByRole("button", { name: /^Remove (CPR|First aid)$/ })).toHaveLength(
    2,
  );
});

test("a certification from the catalog starts with its skills linked", async () => {
  await renderWithApp(CertificationFormScreen, {
    api: { "GET /courses/course-1": { skills: SUGGESTION.skills } },
    params: { courseId: "course-1", name: "BLS", issuer: "Example Association" },
  });
  expect(await screen.findByRole("button", { name: "Remove CPR" })).toBeOnTheScreen();
});

test("discarding typed changes asks first", async () => {
  await renderFormFromResume();
  fireEvent.changeText(screen.getByLabelText("Issued by"), "Example Board");
  fireEvent.press(await screen.findByText("Discard changes"));
  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("an expiry before the issue date is refused", async () => {
  const { saveButton } = await renderFormFromResume();
  fireEvent.changeText(screen.getByLabelText("Expiry date (optional)"), "20 May 2023");
  fireEvent.press(saveButton);
  expect(await screen.findByText("It can't expire before it was issued")).toBeOnTheScreen();
});

test("an issue date in the future is refused", async () => {
  const { saveButton } = await renderFormFromResume();
  fireEvent.changeText(screen.getByLabelText("Issue date"), "20 May 2099");
  fireEvent.press(saveButton);
  expect(await screen.findByText("The issue date can't be in the future")).toBeOnTheScreen();
});

test("the verification link opens in the in-app browser", async () => {
  const certification = {
    ...SUGGESTION,
    id: "certification-1",
    verifyUrl: "https://example.com/1",
  };
  await renderWithApp(CertificationScreen, {
    api: { "GET /certifications": { items: [certification], suggestions: [] } },
    params: { certificationId: certification.id },
  });
  fireEvent.press(await screen.findByRole("link", { name: /Verify online/ }));
  expect(openBrowserAsync).toHaveBeenCalledWith(certification.verifyUrl, expect.anything());
});
