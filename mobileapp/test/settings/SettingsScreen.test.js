import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Button, Text } from "../../src/components";
import { useQueuedEdit, useUnsyncedEditCount } from "../../src/hooks/useQueuedEdits";
import { SettingsScreen } from "../../src/screens/settings/SettingsScreen";
import { SignOutButton } from "../../src/screens/settings/SignOutButton";
import { SupportScreen } from "../../src/screens/settings/SupportScreen";
import { deviceStore } from "../../src/services/localStores";
import { defineQueuedEdit } from "../../src/services/queuedEdits";
import { failWithNetworkError } from "../support/fakeApi";
import { renderWithApp, setOffline } from "../support/renderWithApp";

const planExpiresAt = "2027-03-05T12:00:00";

function renderSettings({ resumes = [], api, ...options } = {}) {
  const handlers = { "GET /resumes": { items: resumes }, ...api };
  return renderWithApp(SettingsScreen, { api: handlers, ...options });
}

const pressText = async (text) => fireEvent.press(await screen.findByText(text));

test.each([
  [{ plan: "free" }, /^1 resume, 5 coach messages a month/],
  [{ plan: "free", planExpiresAt }, /^Premium ended on Mar 5, 2027/],
  [{ plan: "free", planExpiresAt, planRenews: true }, /^We're waiting for your app store/],
  [{ plan: "trial", planExpiresAt, planRenews: true }, /^Your first payment is on Mar 5, 2027/],
  [{ plan: "premium", planExpiresAt, planRenews: true }, /^Renews on Mar 5, 2027/],
  [{ plan: "premium", planExpiresAt, planRenews: false }, /^Ends on Mar 5, 2027/],
  [{ plan: "premium" }, /no end date/],
])("describes the plan %j", async (user, expectedText) => {
  await renderSettings({ user });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("the toggle turns reminders off", async () => {
  await renderSettings();
  await pressText("Renewal reminders");
  expect(deviceStore.get("remindersEnabled")).toBe(false);
});

describe("delete resume", () => {
  test("deletes an only resume after asking", async () => {
    const resumes = [{ id: "first", fileName: "resume.pdf" }];
    await renderSettings({ resumes, api: { "DELETE /resumes/first": "" } });
    await pressText("resume.pdf");
    fireEvent.press(screen.getAllByText("Delete resume").at(-1));
    expect(await screen.findByText("Resume deleted")).toBeOnTheScreen();
  });

  test("opens the list when there are several", async () => {
    const { onNavigate } = await renderSettings({ resumes: [{ id: "first" }, { id: "second" }] });
    await pressText("Choose which one");
    expect(onNavigate).toHaveBeenCalledWith("Resumes", undefined);
  });
});

describe("delete all data", () => {
  test("warns a subscriber that the store keeps charging", async () => {
    await renderSettings({ user: { plan: "premium", planExpiresAt, planRenews: true } });
    await pressText("Delete all data");
    expect(screen.getByText(/doesn't cancel your subscription/)).toBeOnTheScreen();
  });

  test("leaves the user signed in when it fails", async () => {
    const { session } = await renderSettings({ api: { "DELETE /me": failWithNetworkError } });
    await pressText("Delete all data");
    await pressText("Delete everything");
    await screen.findByText(/Couldn't reach Stepwell/);
    expect(session.getIsSignedIn()).toBe(true);
  });
});

describe("sign out", () => {
  const noteEdit = defineQueuedEdit({ name: "noteEdit", send: async () => {}, updates: [] });

  function EditAndSignOut() {
    const queueEdit = useQueuedEdit(noteEdit);
    return (
      <>
        <Button label="Edit" onPress={queueEdit} />
        <Text>{useUnsyncedEditCount()} unsynced</Text>
        <SignOutButton />
      </>
    );
  }

  test("is immediate when everything has synced", async () => {
    const { session } = await renderWithApp(<EditAndSignOut />);
    await pressText("Sign out");
    await waitFor(() => expect(session.getIsSignedIn()).toBe(false));
  });

  test("asks first when an edit has not synced", async () => {
    const { session } = await renderWithApp(<EditAndSignOut />);
    await setOffline(true);
    await pressText("Edit");
    await screen.findByText("1 unsynced");

    await pressText("Sign out");

    expect(screen.getByText(/You'll lose 1 change/)).toBeOnTheScreen();
    expect(session.getIsSignedIn()).toBe(true);
  });
});

test("a support message that fails to send stays in its field", async () => {
  await renderWithApp(SupportScreen, { api: { "POST /support": failWithNetworkError } });
  fireEvent.changeText(screen.getByLabelText("Your message"), "A link is broken.");
  await pressText("Send message");
  await screen.findByText(/Couldn't reach Stepwell/);
  expect(screen.getByLabelText("Your message")).toHaveDisplayValue("A link is broken.");
});
