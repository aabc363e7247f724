import { ACHIEVEMENTS } from "@stepwell/rules/achievements.js";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import Toast from "react-native-toast-message";
import { ICONS_BY_CODE } from "../../src/screens/achievements/badgeIcons";
import { useBadgeNotices } from "../../src/screens/achievements/useBadgeNotices";
import { showUndoToast } from "../../src/services/toasts";
import { failWithNetworkError } from "../support/fakeApi";
import { TEST_USER } from "../support/fakeServices";
import { renderWithApp } from "../support/renderWithApp";

function BadgeNotices() {
  useBadgeNotices();
  return null;
}

test("every achievement has an icon", () => {
  expect(Object.keys(ICONS_BY_CODE)).toEqual(ACHIEVEMENTS.map(({ code }) => code));
});

test("a badge is announced once, even when the server couldn't be told", async () => {
  const { api, queryClient } = await renderWithApp(BadgeNotices, {
    api: { "POST /achievements/seen": failWithNetworkError },
    user: { newBadgeCodes: ["step-1"] },
  });
  await screen.findByText("New badge: “First step”");
  act(() => Toast.hide());
  api.handlers["GET /me"] = { ...TEST_USER, newBadgeCodes: ["step-1", "xp-100"] };
  await act(() => queryClient.invalidateQueries());
  expect(await screen.findByText("New badge: “Off the mark”")).toBeOnTheScreen();
});

test("a badge notice waits for an Undo", async () => {
  const { api, queryClient } = await renderWithApp(BadgeNotices, {
    api: { "POST /achievements/seen": {} },
  });
  act(() => showUndoToast("Excel removed", jest.fn()));
  api.handlers["GET /me"] = { ...TEST_USER, newBadgeCodes: ["step-1"] };
  await act(() => queryClient.invalidateQueries());
  await waitFor(() => expect(api.getRequests("POST /achievements/seen")).toHaveLength(1));

  fireEvent.press(screen.getByRole("button", { name: "Undo" }));

  expect(await screen.findByText("New badge: “First step”")).toBeOnTheScreen();
});
